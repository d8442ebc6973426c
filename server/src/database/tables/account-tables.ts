import type { AuditAction, AuditDetails } from '@dispatch/common/api/audit';
import type { Village } from '@dispatch/common/api/province';
import type { Identity, ReviewReason, Role, Verification } from '@dispatch/common/api/users';
import type { Language } from '@dispatch/common/domain/language';
import type { Generated, Selectable } from 'kysely';

export interface AccountTables {
  villages: Village & { successorCode: string | null };
  users: {
    id: Generated<string>;
    phone: string;
    fullName: string | null;
    birthdate: string | null;
    villageCode: string | null;
    emergencyContactPhone: string | null;
    role: Generated<Role>;
    verification: Generated<Verification>;
    reviewReason: ReviewReason | null;
    reviewRequestedAt: Date | null;
    previousIdentity: Identity | null;
    rejectReason: string | null;
    idPhotoKey: string | null;
    selfieKey: string | null;
    /** Null without photos, and while they wait for review. */
    photosExpireAt: Date | null;
    language: Generated<Language>;
    isIncidentPushEnabled: Generated<boolean>;
    isAlertPushEnabled: Generated<boolean>;
    consentVersion: number | null;
    consentedAt: Date | null;
    deletionRequestedAt: Date | null;
    createdAt: Date;
  };
  sessions: {
    id: Generated<string>;
    tokenHash: Buffer;
    userId: string;
    pushToken: string | null;
    createdAt: Date;
    lastUsedAt: Date;
  };
  signInCodes: {
    id: Generated<string>;
    phone: string;
    codeHash: Buffer;
    failedAttemptCount: Generated<number>;
    isSent: boolean;
    usedAt: Date | null;
    createdAt: Date;
  };
  falseAlarms: {
    phoneHash: Buffer;
    userId: string | null;
    createdAt: Date;
  };
  auditEntries: {
    id: Generated<string>;
    actorId: string | null;
    action: AuditAction;
    subjectId: string | null;
    details: AuditDetails;
    createdAt: Date;
  };
}

export type UserRow = Selectable<AccountTables['users']>;
export type SignInCodeRow = Selectable<AccountTables['signInCodes']>;
