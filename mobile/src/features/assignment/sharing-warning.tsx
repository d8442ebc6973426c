import { STALE_POSITION_AGE_MS } from '@dispatch/common/api/units';
import { MINUTE_MS } from '@dispatch/common/domain/durations';
import { router } from 'expo-router';
import LocateOff from 'lucide-react-native/icons/locate-off';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useServices } from '../../app-context';
import { formatAge } from '../../i18n/format';
import { getSharingPhase, MAX_SHARING_DURATION_MS } from '../../services/location/crew-sharing';
import { Banner } from '../../ui/banner';
import { useNowMs } from '../../ui/use-now';

/** Renders nothing while the crew's position is being shared, or is not meant to be. */
export function SharingWarning(): ReactNode {
  const { t } = useTranslation();
  const { crew, backgroundUpdates } = useServices().locationReporter;
  const sharing = useStore(crew.store);
  const { hasStartFailed } = useStore(backgroundUpdates.store);
  const nowMs = useNowMs();
  if (!sharing) return null;

  const elapsedMs = nowMs - sharing.startedAtMs;
  const phase = getSharingPhase(elapsedMs);
  if (phase !== 'active') {
    const minutes = Math.ceil((MAX_SHARING_DURATION_MS - elapsedMs) / MINUTE_MS);
    return (
      <Banner
        tone={phase === 'expired' ? 'danger' : 'warning'}
        icon={Timer}
        title={t(`sharing.${phase}`, { minutes })}
        message={t('sharing.tapToRenew')}
        onPress={crew.renewSharing}
      />
    );
  }

  const fixAgeMs = nowMs - sharing.lastFixAtMs;
  if (!hasStartFailed && fixAgeMs <= STALE_POSITION_AGE_MS) return null;
  return (
    <Banner
      tone="danger"
      icon={LocateOff}
      title={
        hasStartFailed
          ? t('sharing.notShared')
          : t('sharing.noFix', { age: formatAge(t, fixAgeMs) })
      }
      message={t('sharing.tapToCheck')}
      onPress={() => router.navigate('/duty-check')}
    />
  );
}
