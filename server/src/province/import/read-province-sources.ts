import { attributeErrorsTo } from '../file-errors';
import { createAreaIndex } from '../geometry/area-index';
import type { PolygonRings } from '../province-data';
import type { ProvinceSources } from './build-province-data';
import type { VillageBoundary } from './build-villages';
import type { OsmData } from './osm-data';
import { readOsmFile } from './read-osm-file';
import { readPolygonFile } from './read-polygon-file';
import { readVillagesFile, type VillagePropertyNames } from './read-villages-file';
import { getRoadClass } from './road-tags';

const OSM_ATTRIBUTION = '© OpenStreetMap contributors';

export interface SourceOptions extends VillagePropertyNames {
  name: string;
  osmFile: string;
  villagesFile: string;
  landFile?: string;
}

function hasRoadInside({ ways }: OsmData, boundaries: VillageBoundary[]): boolean {
  const boundaryIndex = createAreaIndex(boundaries);
  return ways.some(
    ({ tags, nodes }) =>
      getRoadClass(tags) &&
      nodes.some(({ point }) => boundaryIndex.listContaining(point).length > 0),
  );
}

/** Calls `onFileStart` before it reads each file. Every error names its file. */
export async function readProvinceSources(
  options: SourceOptions,
  onFileStart?: (path: string) => void,
): Promise<ProvinceSources> {
  const { name, osmFile, villagesFile, landFile } = options;

  function readSource<Content>(
    path: string,
    read: (path: string) => Promise<Content>,
  ): Promise<Content> {
    onFileStart?.(path);
    return attributeErrorsTo(path, () => read(path));
  }

  const boundaries = await readSource(villagesFile, (path) => readVillagesFile(path, options));
  const landFeatures = landFile ? await readSource(landFile, readPolygonFile) : [];
  const land: PolygonRings[] = landFeatures.flatMap((feature) => feature.polygons);
  const osm = await readSource(osmFile, readOsmFile);
  if (!hasRoadInside(osm, boundaries)) {
    throw new Error(
      `${osmFile}: no road lies inside the villages of ${villagesFile}; ` +
        'the extract is empty, truncated or of another area',
    );
  }
  return { name, attribution: OSM_ATTRIBUTION, osm, boundaries, land };
}
