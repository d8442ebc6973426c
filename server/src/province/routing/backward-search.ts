import FlatQueue from 'flatqueue';
import { getLegLengthM } from './legs';
import type { LinkTable } from './link-table';
import type { Link } from './road-graph';

/** Marks a junction whose fastest path is its arrival link alone. */
export const NO_LINK = -1;

/** The fastest path to the destination, by junction index. Unreached junctions take Infinity. */
export interface PathTree {
  durationsSeconds: Float64Array;
  distancesM: Float64Array;
  firstLinks: Int32Array;
}

/**
 * Dijkstra's algorithm, backwards from the destination of `arrivalLinks`. It stops once the paths
 * from all of `targetJunctions` are final.
 */
export function searchBackwards(
  table: LinkTable,
  arrivalLinks: Link[],
  targetJunctions: number[],
): PathTree {
  const durationsSeconds = new Float64Array(table.junctionCount).fill(Infinity);
  const distancesM = new Float64Array(table.junctionCount);
  const firstLinks = new Int32Array(table.junctionCount);
  const isTarget = new Uint8Array(table.junctionCount);
  for (const junction of targetJunctions) isTarget[junction] = 1;
  let pendingTargetCount = new Set(targetJunctions).size;
  const queue = new FlatQueue<number>();

  for (const link of arrivalLinks) {
    const { index } = link.junction;
    durationsSeconds[index] = link.durationSeconds;
    distancesM[index] = getLegLengthM(link);
    firstLinks[index] = NO_LINK;
    queue.push(index, link.durationSeconds);
  }

  // Every index is in range; `?? 0` only satisfies noUncheckedIndexedAccess.
  while (queue.length > 0 && pendingTargetCount > 0) {
    const settledSeconds = queue.peekValue() ?? 0;
    const junction = queue.pop() ?? 0;
    if (settledSeconds !== durationsSeconds[junction]) continue;
    if (isTarget[junction]) pendingTargetCount--;

    const rowEnd = table.rowStarts[junction + 1] ?? 0;
    for (let link = table.rowStarts[junction] ?? 0; link < rowEnd; link++) {
      const neighbor = table.fromJunctions[link] ?? 0;
      const durationSeconds = settledSeconds + (table.durationsSeconds[link] ?? 0);
      if (durationSeconds >= (durationsSeconds[neighbor] ?? 0)) continue;
      durationsSeconds[neighbor] = durationSeconds;
      distancesM[neighbor] = (distancesM[junction] ?? 0) + (table.lengthsM[link] ?? 0);
      firstLinks[neighbor] = link;
      queue.push(neighbor, durationSeconds);
    }
  }
  return { durationsSeconds, distancesM, firstLinks };
}
