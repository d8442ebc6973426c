import type { User } from '@dispatch/common/api/users';
import type { UserSummary } from '@dispatch/common/api/verification';
import type { UserRow } from '../../database/tables/account-tables';

export function serializeUserSummary(user: UserRow): UserSummary {
  return {
    id: user.id,
    phone: user.phone,
    fullName: user.fullName,
    villageCode: user.villageCode,
    verification: user.verification,
    reviewReason: user.reviewReason,
    reviewRequestedAt: user.reviewRequestedAt?.toISOString() ?? null,
  };
}

export function serializeUser(user: UserRow): User {
  return {
    id: user.id,
    phone: user.phone,
    fullName: user.fullName,
    birthdate: user.birthdate,
    villageCode: user.villageCode,
    emergencyContactPhone: user.emergencyContactPhone,
    role: user.role,
    verification: user.verification,
    reviewReason: user.reviewReason,
    rejectReason: user.rejectReason,
    language: user.language,
    isIncidentPushEnabled: user.isIncidentPushEnabled,
    isAlertPushEnabled: user.isAlertPushEnabled,
    consentedAt: user.consentedAt?.toISOString() ?? null,
    deletionRequestedAt: user.deletionRequestedAt?.toISOString() ?? null,
    createdAt: user.createdAt.toISOString(),
  };
}
