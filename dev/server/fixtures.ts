import type { Role } from '@dispatch/common/api/users';
import type { Coordinates } from '@dispatch/common/domain/coordinates';
import type { UnitKind } from '@dispatch/common/domain/incident-type';
import type { UserRow } from '@dispatch/server/database/tables/account-tables';
import type { UnitRow } from '@dispatch/server/database/tables/unit-tables';
import { createSession } from '@dispatch/server/features/auth/session-service';
import type { ServerContext } from '@dispatch/server/server-context';

export type FixtureContext = Pick<ServerContext, 'database' | 'province' | 'clock'>;

export interface Account extends UserRow {
  token: string;
}

const DEFAULT_NAMES: Record<Role, string> = {
  citizen: 'Demo Citizen',
  dispatcher: 'Demo Dispatcher',
  responder: 'Demo Responder',
};

/** Fixed demo and test numbers end in 0000 to 0999. */
const FIRST_PHONE_SUFFIX = 1000;
const PHONE_SUFFIX_COUNT = 9000;
let phoneCount = 0;

/** Counts from 0917 000 1000 to 0917 000 9999 and then wraps. No test keeps that many accounts. */
export function createFictionalPhone(): string {
  return `+63917000${FIRST_PHONE_SUFFIX + (phoneCount++ % PHONE_SUFFIX_COUNT)}`;
}

export async function signInUser(
  { database, clock }: FixtureContext,
  user: UserRow,
): Promise<Account> {
  return { ...user, token: await createSession(database, user.id, clock.now()) };
}

/** Inserts a verified, signed-in user with a complete profile. */
export async function insertAccount(
  context: FixtureContext,
  role: Role,
  overrides: Partial<UserRow> = {},
): Promise<Account> {
  const { database, province, clock } = context;
  const user = await database
    .insertInto('users')
    .values({
      role,
      phone: createFictionalPhone(),
      fullName: DEFAULT_NAMES[role],
      birthdate: '1985-06-15',
      villageCode: province.villages[0]?.code,
      emergencyContactPhone: '+639170000099',
      verification: 'verified',
      createdAt: clock.now(),
      ...overrides,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  return signInUser(context, user);
}

export interface UnitFixture {
  name: string;
  kind: UnitKind;
  plate: string;
  isOnDuty: boolean;
  station: Coordinates & { name: string };
}

export const DEFAULT_UNIT: Omit<UnitFixture, 'station'> = {
  name: 'Ambulance 2',
  kind: 'ambulance',
  plate: 'DEMO 102',
  isOnDuty: true,
};

/** Inserts a unit at a new station, with `crewUserId` as its crew. */
export async function insertUnit(
  { database }: FixtureContext,
  { station, ...values }: UnitFixture,
  crewUserId: string,
): Promise<UnitRow> {
  const { id: stationId } = await database
    .insertInto('stations')
    .values({ name: station.name, lat: station.lat, lng: station.lng })
    .returning('id')
    .executeTakeFirstOrThrow();
  const unit = await database
    .insertInto('units')
    .values({ ...values, stationId })
    .returningAll()
    .executeTakeFirstOrThrow();
  await database
    .insertInto('crewMembers')
    .values({ unitId: unit.id, userId: crewUserId })
    .execute();
  return unit;
}
