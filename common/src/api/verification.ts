import Joi from 'joi';
import { createTextSchema, MAX_NAME_LENGTH, type Timestamp } from './fields';
import type { Identity, User } from './users';

export const PHOTO_KINDS = ['id_photo', 'selfie'] as const;
export type PhotoKind = (typeof PHOTO_KINDS)[number];

export const photoKindSchema = Joi.string().valid(...PHOTO_KINDS);

export const MIN_USER_QUERY_LENGTH = 2;
export const MAX_USER_SEARCH_RESULTS = 30;

export interface UserSearchQuery {
  /** A whole mobile number, or the beginnings of words of a name. */
  query: string;
}

export const userSearchSchema = Joi.object<UserSearchQuery, true>({
  query: createTextSchema(MAX_NAME_LENGTH).min(MIN_USER_QUERY_LENGTH),
});

/** A row of a dispatcher's list of users. */
export interface UserSummary extends Pick<
  User,
  'id' | 'phone' | 'fullName' | 'villageCode' | 'verification' | 'reviewReason'
> {
  reviewRequestedAt: Timestamp | null;
}

export interface ReviewQueue {
  /** The oldest requests. */
  items: UserSummary[];
  totalCount: number;
}

/** What a dispatcher needs for a verification decision. */
export interface UserReview
  extends UserSummary, Pick<User, 'birthdate' | 'language' | 'rejectReason'> {
  /** What was verified, when the user has changed it since. */
  previousIdentity: Identity | null;
  photoKinds: PhotoKind[];
  falseAlarmCount: number;
}

export interface PhotoLink {
  url: string;
}
