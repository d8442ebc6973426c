import CloudOff from 'lucide-react-native/icons/cloud-off';
import Radio from 'lucide-react-native/icons/radio';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from '../app-context';
import type { ConnectionState } from '../services/realtime-client';
import { Badge, type BadgeProps } from './badge';
import { Banner } from './banner';

const APPEARANCES: Record<ConnectionState, Omit<BadgeProps, 'label'>> = {
  connecting: { tone: 'neutral', icon: RefreshCw },
  connected: { tone: 'success', icon: Radio },
  disconnected: { tone: 'warning', icon: CloudOff },
};

export function useIsDisconnected(): boolean {
  return useStore(useServices().realtime.store) === 'disconnected';
}

/** Always visible: for a staff header, where silence must not look like a quiet night. */
export function ConnectionBadge(): ReactNode {
  const { t } = useTranslation();
  const state = useStore(useServices().realtime.store);
  return (
    <View aria-live="polite">
      <Badge {...APPEARANCES[state]} label={t(`delivery.connection.${state}`)} />
    </View>
  );
}

/** Visible only while live updates are down. */
export function ConnectionBanner(): ReactNode {
  const { t } = useTranslation();
  if (!useIsDisconnected()) return null;
  return (
    <View aria-live="polite">
      <Banner tone="warning" icon={CloudOff} title={t('delivery.reconnecting')} />
    </View>
  );
}
