import { SECOND_MS } from '@dispatch/common/domain/durations';
import type { IncidentType } from '@dispatch/common/domain/incident-type';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Send from 'lucide-react-native/icons/send';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useServices } from '../../app-context';
import type { RequestErrorCode } from '../../services/api/request-error';
import { Badge } from '../../ui/badge';
import { Row } from '../../ui/layout';
import { ScreenIntro } from '../../ui/screen-intro';
import { useAnnouncement } from '../../ui/use-announcement';
import { useNowMs } from '../../ui/use-now';

function AnnouncedIntro(props: ComponentProps<typeof ScreenIntro>): ReactNode {
  useAnnouncement(props.title);
  return <ScreenIntro {...props} />;
}

function RetryBadge({ nextAttemptAtMs }: { nextAttemptAtMs: number }): ReactNode {
  const { t } = useTranslation();
  const seconds = Math.ceil((nextAttemptAtMs - useNowMs()) / SECOND_MS);
  const label = seconds > 0 ? t('sos.retryingIn', { seconds }) : t('sos.retryingNow');
  return (
    <Row>
      <Badge tone="warning" icon={RefreshCw} label={label} />
    </Row>
  );
}

interface DeliveryStatusProps {
  type: IncidentType;
  /** Set when the server refused the request. */
  errorCode: RequestErrorCode | undefined;
}

/** Says why a request has not reached a dispatcher. */
export function DeliveryStatus({ type, errorCode }: DeliveryStatusProps): ReactNode {
  const { t } = useTranslation();
  const nextAttemptAtMs = useStore(useServices().outbox.store, (state) => state.nextAttemptAtMs);
  if (errorCode) {
    return (
      <AnnouncedIntro
        icon={TriangleAlert}
        tone="danger"
        title={t('sos.notSent')}
        message={`${t('sos.notSentMessage')} ${t(`errors.${errorCode}`)}`}
      />
    );
  }
  if (nextAttemptAtMs === null) {
    return (
      <AnnouncedIntro
        icon={Send}
        tone="progress"
        title={t('sos.sendingTitle')}
        message={t('sos.sendingMessage')}
      />
    );
  }
  return (
    <>
      <AnnouncedIntro
        icon={CloudOff}
        tone="warning"
        title={t(type === 'unspecified' ? 'sos.queuedTitle' : 'sos.queuedReportTitle')}
        message={t('sos.queuedMessage')}
      />
      <RetryBadge nextAttemptAtMs={nextAttemptAtMs} />
    </>
  );
}
