import type { Preferences, ProfileRequest } from '@dispatch/common/api/users';
import type { UserRow } from '../../database/tables/account-tables';
import { runWrite } from '../../database/write';
import { createInvalidFieldError } from '../../http/api-error';
import type { ServerContext } from '../../server-context';
import type { Caller } from '../auth/session-repository';
import { findVillageByCode } from '../province/village-repository';
import { reviewIdentityChange } from '../verification/review-requests';
import { changeUser } from './user-change';
import { lockUser } from './user-repository';

export function saveProfile(
  context: ServerContext,
  caller: Caller,
  profile: ProfileRequest,
): Promise<UserRow> {
  return runWrite(context, async (write) => {
    const user = await lockUser(write.transaction, caller.id);
    if (!(await findVillageByCode(write.transaction, profile.villageCode))) {
      throw createInvalidFieldError('villageCode', 'must be the code of a village');
    }
    if (profile.fullName !== user.fullName || profile.birthdate !== user.birthdate) {
      await reviewIdentityChange(write, user);
    }
    // A socket receives the alerts of the village that its user had at authentication.
    if (profile.villageCode !== user.villageCode) write.closeSockets({ userId: user.id });
    return changeUser(write, user.id, profile);
  });
}

export function savePreferences(
  context: ServerContext,
  caller: Caller,
  preferences: Partial<Preferences>,
): Promise<UserRow> {
  return runWrite(context, (write) => changeUser(write, caller.id, preferences));
}

export function recordConsent(
  context: ServerContext,
  caller: Caller,
  consentVersion: number,
): Promise<UserRow> {
  return runWrite(context, (write) =>
    changeUser(write, caller.id, { consentVersion, consentedAt: write.now }),
  );
}
