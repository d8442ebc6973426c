import { randomUUID } from 'node:crypto';
import type { Assignment } from '@dispatch/common/api/assignments';
import type { CreateIncidentRequest } from '@dispatch/common/api/incident-requests';
import type { Incident } from '@dispatch/common/api/incidents';
import type { Role } from '@dispatch/common/api/users';
import type { Coordinates } from '@dispatch/common/domain/coordinates';
import type { CrewStatus } from '@dispatch/common/domain/incident-status';
import type { UserRow } from '@dispatch/server/database/tables/account-tables';
import type { UnitRow } from '@dispatch/server/database/tables/unit-tables';
import { ofetch } from 'ofetch';
import { attachPhotos } from '../demo-media/attach-photos';
import type { SceneName } from '../demo-media/demo-pictures';
import type { DEMO_LOCATIONS } from '../demo-province/demo-locations';
import {
  type Account,
  DEFAULT_UNIT,
  type FixtureContext,
  insertAccount,
  insertUnit,
  type UnitFixture,
} from './fixtures';

export type Locations = Record<keyof typeof DEMO_LOCATIONS, Coordinates>;

export interface CrewedUnit extends UnitRow {
  crew: Account;
}

/** Creates sample data. Everything but accounts and units goes through the real API. */
export interface DemoData {
  locations: Locations;
  callApi<Result>(account: Account, method: string, path: string, body?: object): Promise<Result>;
  createAccount(role: Role, overrides?: Partial<UserRow>): Promise<Account>;
  createUnit(
    overrides?: Partial<UnitFixture>,
    crewOverrides?: Partial<UserRow>,
  ): Promise<CrewedUnit>;
  submitIncident(citizen: Account, overrides?: Partial<CreateIncidentRequest>): Promise<Incident>;
  attachPhotos(citizen: Account, incident: Incident, scenes: SceneName[]): Promise<void>;
  assignUnit(dispatcher: Account, incident: Incident, unit: CrewedUnit): Promise<Assignment>;
  reportStatus(unit: CrewedUnit, assignment: Assignment, status: CrewStatus): Promise<Assignment>;
  reportPosition(unit: CrewedUnit, position: Coordinates, recordedAt?: Date): Promise<unknown>;
}

export function createDemoData(
  { url, context }: { url: string; context: FixtureContext },
  locations: Locations,
): DemoData {
  const callApi: DemoData['callApi'] = (account, method, path, body) =>
    ofetch(url + path, { method, body, headers: { authorization: `Bearer ${account.token}` } });
  return {
    locations,
    callApi,
    createAccount: (role, overrides) => insertAccount(context, role, overrides),
    async createUnit(overrides, crewOverrides) {
      const crew = await insertAccount(context, 'responder', crewOverrides);
      const station = { name: 'Central Station', ...locations.hospital };
      const fixture = { ...DEFAULT_UNIT, station, ...overrides };
      return { ...(await insertUnit(context, fixture, crew.id)), crew };
    },
    submitIncident: (citizen, overrides) =>
      callApi(citizen, 'POST', '/incidents', {
        requestId: randomUUID(),
        type: 'unspecified',
        ...locations.townCenter,
        accuracyM: 8,
        ...overrides,
      }),
    attachPhotos: (citizen, incident, scenes) => attachPhotos(url, citizen, incident.id, scenes),
    assignUnit: (dispatcher, incident, unit) =>
      callApi(dispatcher, 'POST', `/incidents/${incident.id}/assignments`, { unitId: unit.id }),
    reportStatus: (unit, assignment, status) =>
      callApi(unit.crew, 'POST', `/assignments/${assignment.id}/status`, { status }),
    reportPosition: (unit, { lat, lng }, recordedAt = context.clock.now()) =>
      callApi(unit.crew, 'POST', `/units/${unit.id}/positions`, {
        positions: [{ lat, lng, recordedAt }],
      }),
  };
}
