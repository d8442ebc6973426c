import { getLegLengthM, isLegClosed } from './legs';
import type { Link, RoadGraph } from './road-graph';

/**
 * The open incoming links of every junction, in compressed sparse row form. A search over typed
 * arrays is several times faster than one over the graph's objects, which miss the CPU cache.
 */
export interface LinkTable {
  junctionCount: number;
  /** The links into junction `i` have the indexes from `rowStarts[i]` up to `rowStarts[i + 1]`. */
  rowStarts: Int32Array;
  links: Link[];
  fromJunctions: Int32Array;
  toJunctions: Int32Array;
  durationsSeconds: Float64Array;
  lengthsM: Float64Array;
}

export function buildLinkTable({ junctions }: RoadGraph): LinkTable {
  const rowStarts = [0];
  const links: Link[] = [];
  const toJunctions: number[] = [];
  for (const { index, incoming } of junctions) {
    for (const link of incoming) {
      if (isLegClosed(link)) continue;
      links.push(link);
      toJunctions.push(index);
    }
    rowStarts.push(links.length);
  }
  return {
    junctionCount: junctions.length,
    rowStarts: new Int32Array(rowStarts),
    links,
    fromJunctions: new Int32Array(links.map((link) => link.junction.index)),
    toJunctions: new Int32Array(toJunctions),
    durationsSeconds: new Float64Array(links.map((link) => link.durationSeconds)),
    lengthsM: new Float64Array(links.map(getLegLengthM)),
  };
}
