import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatError } from '../i18n/format';
import { Banner } from './banner';
import { useAnnouncement } from './use-announcement';

/** A failed request in the user's words. Renders nothing without `error`. */
export function ErrorBanner({ error }: { error: unknown }): ReactNode {
  const { t } = useTranslation();
  const message = error ? formatError(t, error) : undefined;
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View role="alert">
      <Banner tone="danger" icon={TriangleAlert} title={message} />
    </View>
  );
}
