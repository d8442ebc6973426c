import type { LngLat } from '@dispatch/common/domain/coordinates';

export type OsmTags = Record<string, string | undefined>;

export interface OsmNode {
  point: LngLat;
  tags?: OsmTags;
}

/** Ways connect where they hold the same node object. */
export interface OsmWay {
  nodes: OsmNode[];
  tags: OsmTags;
}

export interface OsmData {
  namedNodes: OsmNode[];
  ways: OsmWay[];
}
