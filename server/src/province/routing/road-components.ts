import type { Edge, Junction, RoadGraph } from './road-graph';

type LinkDirection = 'incoming' | 'outgoing';

function collectReachable(
  source: Junction,
  direction: LinkDirection,
  allowedJunctions?: Set<Junction>,
): Set<Junction> {
  const reached = new Set([source]);
  // Iteration over a Set includes the items that are added meanwhile.
  for (const current of reached) {
    for (const { junction } of current[direction]) {
      if (!allowedJunctions || allowedJunctions.has(junction)) reached.add(junction);
    }
  }
  return reached;
}

export interface RoadComponent {
  junction: Junction;
  edges: Edge[];
  lengthM: number;
}

/** Lists the edges that lead to `component` ('incoming') or from it ('outgoing'), and its own. */
export function listConnectedEdges(component: RoadComponent, direction: LinkDirection): Edge[] {
  return [...collectReachable(component.junction, direction)].flatMap((junction) =>
    junction[direction].map((link) => link.edge),
  );
}

/** Lists the strongly connected components, longest first. A one-way dead end is in none. */
export function listRoadComponents(graph: RoadGraph): RoadComponent[] {
  const unassigned = new Set(graph.junctions);
  const components: RoadComponent[] = [];
  for (const source of unassigned) {
    const descendants = collectReachable(source, 'outgoing', unassigned);
    const members = collectReachable(source, 'incoming', descendants);
    const edgeSet = new Set<Edge>();
    for (const member of members) {
      unassigned.delete(member);
      for (const link of member.outgoing) if (members.has(link.junction)) edgeSet.add(link.edge);
    }
    const edges = [...edgeSet];
    const lengthM = edges.reduce((sum, edge) => sum + edge.lengthM, 0);
    if (edges.length > 0) components.push({ junction: source, edges, lengthM });
  }
  return components.sort((first, second) => second.lengthM - first.lengthM);
}
