import type { CodeRequest, Session, VerifyCodeRequest } from '@dispatch/common/api/auth';
import {
  type DeletionResult,
  type Preferences,
  PRIVACY_NOTICE_VERSION,
  type ProfileRequest,
  type User,
} from '@dispatch/common/api/users';
import type { ApiClient } from './api-client';

export function requestCode(api: ApiClient, body: CodeRequest): Promise<unknown> {
  return api.request('POST', '/auth/otp', { body });
}

export function verifyCode(api: ApiClient, body: VerifyCodeRequest): Promise<Session> {
  return api.request('POST', '/auth/verify', { body });
}

export function revokeToken(api: ApiClient, token: string): Promise<unknown> {
  return api.request('DELETE', '/auth/session', { token });
}

export function getCurrentUser(api: ApiClient): Promise<User> {
  return api.request('GET', '/me');
}

export function saveProfile(api: ApiClient, body: ProfileRequest): Promise<User> {
  return api.request('PUT', '/me/profile', { body });
}

export function savePreferences(api: ApiClient, body: Partial<Preferences>): Promise<User> {
  return api.request('PATCH', '/me/preferences', { body });
}

export function recordConsent(api: ApiClient): Promise<User> {
  return api.request('PUT', '/me/consent', { body: { version: PRIVACY_NOTICE_VERSION } });
}

export function submitVerification(api: ApiClient): Promise<User> {
  return api.request('POST', '/me/verification');
}

export function deleteAccount(api: ApiClient): Promise<DeletionResult> {
  return api.request('DELETE', '/me');
}

export function cancelDeletion(api: ApiClient): Promise<User> {
  return api.request('DELETE', '/me/deletion-request');
}
