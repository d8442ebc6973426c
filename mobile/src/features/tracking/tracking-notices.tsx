import type { Timestamp } from '@dispatch/common/api/fields';
import type { IncidentDetail } from '@dispatch/common/api/incidents';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Headset from 'lucide-react-native/icons/headset';
import Info from 'lucide-react-native/icons/info';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useServices } from '../../app-context';
import { useDateFormat } from '../../i18n/use-date-format';
import { Banner } from '../../ui/banner';
import { useAnnouncement } from '../../ui/use-announcement';
import type { CancellationState } from './cancellation-state';
import { findCurrentMessage } from './current-message';
import { hasRequestAtOtherScene } from './other-scene';
import { useCancellationState } from './use-cancellation-state';

function CancellationNotice({ state }: { state: CancellationState }): ReactNode {
  const { t } = useTranslation();
  const title = t(`tracking.cancellation.${state}`);
  useAnnouncement(title);
  return (
    <Banner
      tone={state === 'queued' ? 'warning' : 'neutral'}
      icon={state === 'queued' ? CloudOff : Info}
      title={title}
      message={t(`tracking.cancellationDetail.${state}`)}
    />
  );
}

function OtherSceneNotice(): ReactNode {
  const { t } = useTranslation();
  const title = t('tracking.otherScene');
  useAnnouncement(title);
  return (
    <Banner tone="warning" icon={MapPin} title={title} message={t('tracking.otherSceneDetail')} />
  );
}

interface DispatcherMessageProps {
  text: string;
  createdAt: Timestamp;
}

function DispatcherMessage({ text, createdAt }: DispatcherMessageProps): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useDateFormat();
  const title = t('incident.timeline.dispatcher_message');
  useAnnouncement(`${title}. ${text}`);
  return (
    <Banner
      tone="progress"
      icon={Headset}
      title={`${title} · ${formatTime(createdAt)}`}
      message={text}
    />
  );
}

/** What the citizen must know about an open incident besides its headline. */
export function TrackingNotices({ incident }: { incident: IncidentDetail }): ReactNode {
  const { t } = useTranslation();
  const cancellationState = useCancellationState(incident.id);
  const hasQueuedNote = useStore(useServices().outbox.store, ({ entries }) =>
    entries.some((entry) => entry.kind === 'note' && entry.incidentId === incident.id),
  );
  const message = findCurrentMessage(incident.updates);
  return (
    <>
      {message?.text ? (
        <DispatcherMessage text={message.text} createdAt={message.createdAt} />
      ) : null}
      {hasRequestAtOtherScene(incident) && <OtherSceneNotice />}
      {cancellationState && <CancellationNotice state={cancellationState} />}
      {hasQueuedNote && <Banner tone="warning" icon={CloudOff} title={t('tracking.note.queued')} />}
    </>
  );
}
