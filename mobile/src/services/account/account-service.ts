import type { Preferences } from '@dispatch/common/api/users';
import type { AccountDependencies } from './account-dependencies';
import { type ExpiredSession, trackExpiredSession } from './expired-session';
import { createPreferenceUpdater } from './preferences';
import { createSignOut } from './sign-out';
import { createVerificationDraft, type VerificationDraft } from './verification-draft';

type OnboardingStep = 'permissions' | 'verification';

export interface AccountService {
  /** Screens to show after a sign-in. Not stored, so that none stands before SOS at a launch. */
  onboardingSteps: Set<OnboardingStep>;
  verificationDraft: VerificationDraft;
  getExpiredSession(): ExpiredSession | null;
  updatePreferences(changes: Partial<Preferences>): void;
  signOut(): Promise<void>;
}

export function createAccountService(dependencies: AccountDependencies): AccountService {
  return {
    onboardingSteps: new Set(),
    verificationDraft: createVerificationDraft(dependencies),
    getExpiredSession: trackExpiredSession(dependencies),
    updatePreferences: createPreferenceUpdater(dependencies),
    signOut: createSignOut(dependencies),
  };
}
