import type { User, Verification } from '@dispatch/common/api/users';
import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import IdCard from 'lucide-react-native/icons/id-card';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldX from 'lucide-react-native/icons/shield-x';
import type { Tone } from '../../ui/tokens';

/** `suspended` is a `pending` that false alarms caused. */
type VerificationState = Verification | 'suspended';

export function getVerificationState(
  user: Pick<User, 'verification' | 'reviewReason'>,
): VerificationState {
  return user.reviewReason === 'false_alarms' ? 'suspended' : user.verification;
}

export const VERIFICATION_APPEARANCES: Record<VerificationState, { tone: Tone; icon: LucideIcon }> =
  {
    unverified: { tone: 'warning', icon: IdCard },
    pending: { tone: 'warning', icon: Clock },
    suspended: { tone: 'warning', icon: ShieldAlert },
    rejected: { tone: 'danger', icon: ShieldX },
    verified: { tone: 'success', icon: ShieldCheck },
  };
