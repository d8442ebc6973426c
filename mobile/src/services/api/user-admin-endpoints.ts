import type { List } from '@dispatch/common/api/fields';
import type { AddStaffRequest, StaffMember } from '@dispatch/common/api/staff';
import type { Role, User, VerificationDecisionRequest } from '@dispatch/common/api/users';
import type {
  PhotoKind,
  PhotoLink,
  ReviewQueue,
  UserReview,
  UserSummary,
} from '@dispatch/common/api/verification';
import type { ApiClient } from './api-client';

export function getReviewQueue(api: ApiClient): Promise<ReviewQueue> {
  return api.request('GET', '/verification-requests');
}

export function searchCitizens(api: ApiClient, query: string): Promise<List<UserSummary>> {
  return api.request('GET', '/users', { query: { query } });
}

export function getUserReview(api: ApiClient, userId: string): Promise<UserReview> {
  return api.request('GET', `/users/${userId}`);
}

export function getPhotoLink(api: ApiClient, userId: string, kind: PhotoKind): Promise<PhotoLink> {
  return api.request('GET', `/users/${userId}/verification-photos/${kind}/link`);
}

export function decideVerification(
  api: ApiClient,
  userId: string,
  body: VerificationDecisionRequest,
): Promise<User> {
  return api.request('POST', `/users/${userId}/verification-decision`, { body });
}

export function listStaff(api: ApiClient): Promise<List<StaffMember>> {
  return api.request('GET', '/staff');
}

export function addStaffMember(api: ApiClient, body: AddStaffRequest): Promise<User> {
  return api.request('POST', '/staff', { body });
}

export function changeRole(api: ApiClient, userId: string, role: Role): Promise<User> {
  return api.request('PUT', `/users/${userId}/role`, { body: { role } });
}
