import LogIn from 'lucide-react-native/icons/log-in';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/banner';
import { Column } from '../../ui/layout';
import { CallDispatchButton } from '../hotlines/call-dispatch-button';

export function ExpiredSessionNotice({
  hasUnsentRequest,
}: {
  hasUnsentRequest: boolean;
}): ReactNode {
  const { t } = useTranslation();
  if (!hasUnsentRequest) return <Banner tone="warning" icon={LogIn} title={t('signIn.expired')} />;
  return (
    <Column role="alert" aria-live="assertive" gap={8}>
      <Banner
        tone="danger"
        icon={TriangleAlert}
        title={t('signIn.unsentTitle')}
        message={t('signIn.unsentMessage')}
      />
      <CallDispatchButton label={t('common.callHotline')} variant="danger" />
    </Column>
  );
}
