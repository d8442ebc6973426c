import type { UnitKind } from '@dispatch/common/domain/incident-type';
import type { Generated, Selectable } from 'kysely';

export interface UnitTables {
  stations: {
    id: Generated<string>;
    name: string;
    lat: number;
    lng: number;
  };
  units: {
    id: Generated<string>;
    name: string;
    kind: UnitKind;
    plate: string;
    /** Null once the unit is retired. */
    stationId: string | null;
    isOnDuty: Generated<boolean>;
    retiredAt: Date | null;
  };
  crewMembers: {
    userId: string;
    unitId: string;
  };
  unitPositions: {
    unitId: string;
    reportingUserId: string | null;
    lat: number;
    lng: number;
    headingDeg: number | null;
    speedKph: number | null;
    recordedAt: Date;
    receivedAt: Date;
  };
  trailPositions: {
    unitId: string;
    lat: number;
    lng: number;
    /** The time that the phone gave, which identifies a repeated fix. */
    reportedAt: Date;
    /** `reportedAt`, clamped to `receivedAt`. */
    recordedAt: Date;
    receivedAt: Date;
  };
}

export type UnitRow = Selectable<UnitTables['units']>;
export type UnitPositionRow = UnitTables['unitPositions'];
