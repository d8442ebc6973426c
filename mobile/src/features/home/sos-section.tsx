import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsDisconnected } from '../../ui/connection-state';
import { Text } from '../../ui/text';
import { SosButton } from '../sos/sos-button';

interface SosSectionProps {
  isVerified: boolean;
  onPress: () => void;
}

/** The button, and what tapping it will do. */
export function SosSection({ isVerified, onPress }: SosSectionProps): ReactNode {
  const { t } = useTranslation();
  const isDisconnected = useIsDisconnected();
  return (
    <SosButton variant={isVerified ? 'active' : 'locked'} onPress={onPress}>
      {isVerified && isDisconnected ? (
        <Text aria-live="polite" variant="secondaryStrong" color="warning" align="center">
          {t('home.offlineHint')}
        </Text>
      ) : (
        <Text variant="secondary" align="center">
          {t(isVerified ? 'home.sosHint' : 'home.unverifiedHint')}
        </Text>
      )}
    </SosButton>
  );
}
