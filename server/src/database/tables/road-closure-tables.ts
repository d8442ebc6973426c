import type { ClosureReason } from '@dispatch/common/api/road-closures';
import type { RouteGeometry } from '@dispatch/common/api/routes';
import type { Generated, Selectable } from 'kysely';

export interface RoadClosureTables {
  roadClosures: {
    id: Generated<string>;
    lat: number;
    lng: number;
    roadName: string | null;
    isOneWay: boolean;
    geometry: RouteGeometry;
    reason: ClosureReason;
    closedUntil: Date;
  };
}

export type RoadClosureRow = Selectable<RoadClosureTables['roadClosures']>;
