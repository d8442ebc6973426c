import type { Incident } from '@dispatch/common/api/incidents';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Image from 'lucide-react-native/icons/image';
import Link from 'lucide-react-native/icons/link';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../ui/badge';
import { Row } from '../../ui/layout';
import { Pulse } from '../../ui/pulse';
import { useIsLargeText } from '../../ui/use-is-large-text';
import { UNIT_APPEARANCES } from '../incident/incident-appearance';
import { formatEtaMinutes } from '../incident/incident-text';
import { AssignmentWarning, FlagBadges } from './incident-badges';
import { HandlerBadge } from './incident-handler';
import { getQueueSection } from './queue-sections';

export function QueueRowBadges({
  incident,
  reportCount,
  isOverdue,
}: {
  incident: Incident;
  reportCount: number;
  isOverdue: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  if (!incident.triage) return null;
  const { attentionReason, primaryIncident, mediaCount } = incident.triage;
  const section = getQueueSection(incident);
  return (
    <Row gap={6} isWrapping>
      {incident.status === 'submitted' && (
        <Pulse>
          <Badge tone="danger" icon={BellRing} isFilled={isOverdue} label={t('queue.notSeen')} />
        </Pulse>
      )}
      {attentionReason && (
        <Pulse>
          <Badge
            tone="danger"
            icon={BellRing}
            isFilled={isOverdue}
            label={t(`queue.attention.${attentionReason}`)}
          />
        </Pulse>
      )}
      {section === 'waiting' && !primaryIncident && !incident.triage.isUrgent && (
        <Badge tone="warning" label={t('queue.needsUnit')} />
      )}
      {primaryIncident && (
        <Badge
          tone={primaryIncident.isClosed ? 'warning' : 'neutral'}
          label={t(primaryIncident.isClosed ? 'queue.primaryClosed' : 'queue.linkedTo', {
            number: primaryIncident.number,
          })}
        />
      )}
      {incident.assignments.map((assignment) => {
        const { id, unitName, unitKind, estimate, status } = assignment;
        const detail =
          estimate && status === 'en_route'
            ? t('common.minutes', { minutes: formatEtaMinutes(estimate) })
            : t(`incident.assignmentStatus.${status}`);
        return (
          <Fragment key={id}>
            <Badge
              tone="progress"
              icon={UNIT_APPEARANCES[unitKind].icon}
              label={`${unitName} · ${detail}`}
            />
            <AssignmentWarning assignment={assignment} />
          </Fragment>
        );
      })}
      <FlagBadges incident={incident} />
      {reportCount > 1 && <Badge icon={Link} label={t('queue.reportCount', { reportCount })} />}
      {mediaCount > 0 && <Badge icon={Image} label={t('queue.mediaCount', { mediaCount })} />}
      {isLargeText && <HandlerBadge incident={incident} />}
    </Row>
  );
}
