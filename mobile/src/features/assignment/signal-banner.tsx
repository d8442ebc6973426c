import type { UseQueryResult } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from '../../app-context';
import { Banner } from '../../ui/banner';
import { LiveDataBanner } from '../../ui/query-state';

/** The most specific thing that is known about a lost connection. Renders nothing while connected. */
export function SignalBanner({ query }: { query: UseQueryResult }): ReactNode {
  const { t } = useTranslation();
  const count = useStore(useServices().outbox.store, ({ entries, nextAttemptAtMs }) =>
    nextAttemptAtMs === null ? 0 : entries.length,
  );
  if (count === 0) return <LiveDataBanner query={query} />;
  return (
    <View aria-live="polite">
      <Banner tone="warning" icon={CloudOff} title={t('assignment.queuedUpdates', { count })} />
    </View>
  );
}
