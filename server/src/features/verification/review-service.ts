import {
  MAX_USER_SEARCH_RESULTS,
  PHOTO_KINDS,
  type ReviewQueue,
  type UserReview,
  type UserSummary,
} from '@dispatch/common/api/verification';
import { parseMobileNumber } from '@dispatch/common/domain/phone-number';
import type { Database } from '../../database/database';
import type { ServerContext } from '../../server-context';
import { findUserByPhone, getUser } from '../users/user-repository';
import { serializeUserSummary } from '../users/user-serializer';
import { countFalseAlarms } from './false-alarms';
import { PHOTO_COLUMNS } from './photo-storage';
import { countUsersInReview, listUsersInReview, searchCitizensByName } from './review-repository';

const REVIEW_QUEUE_SIZE = 100;

export async function getReviewQueue(database: Database): Promise<ReviewQueue> {
  const users = await listUsersInReview(database, REVIEW_QUEUE_SIZE);
  return { items: users.map(serializeUserSummary), totalCount: await countUsersInReview(database) };
}

export async function searchCitizens(database: Database, query: string): Promise<UserSummary[]> {
  const phone = parseMobileNumber(query);
  if (phone) {
    const user = await findUserByPhone(database, phone);
    return user?.role === 'citizen' ? [serializeUserSummary(user)] : [];
  }
  const users = await searchCitizensByName(database, query, MAX_USER_SEARCH_RESULTS);
  return users
    .map(serializeUserSummary)
    .sort((first, second) => String(first.fullName).localeCompare(String(second.fullName)));
}

export async function getUserReview(
  { database, settings, clock }: ServerContext,
  userId: string,
): Promise<UserReview> {
  const user = await getUser(database, userId);
  return {
    ...serializeUserSummary(user),
    birthdate: user.birthdate,
    language: user.language,
    rejectReason: user.rejectReason,
    previousIdentity: user.previousIdentity,
    photoKinds: PHOTO_KINDS.filter((kind) => user[PHOTO_COLUMNS[kind]] !== null),
    falseAlarmCount: await countFalseAlarms(
      database,
      settings.SERVER_SECRET,
      user.phone,
      clock.now(),
    ),
  };
}
