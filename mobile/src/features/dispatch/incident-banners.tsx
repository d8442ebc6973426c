import { getDistanceM } from '@dispatch/common/domain/coordinates';
import { isClosedStatus } from '@dispatch/common/domain/incident-status';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Link from 'lucide-react-native/icons/link';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDistance } from '../../i18n/format';
import { Banner } from '../../ui/banner';
import { PROGRESS_APPEARANCES } from '../incident/progress-appearance';
import type { IncidentNavigationProps, IncidentProps } from './incident-props';

/** Shows what raised the highlight, which would otherwise be at the end of the timeline. */
function AttentionBanner({ incident }: IncidentProps): ReactNode {
  const { t } = useTranslation();
  const reason = incident.triage?.attentionReason;
  if (!reason) return null;
  const kinds = reason === 'unit_lost' ? ['unit_released', 'unit_declined'] : [reason];
  const update = incident.updates.findLast(({ kind }) => kinds.includes(kind));
  const distance = update?.location && formatDistance(t, getDistanceM(incident, update.location));
  const details = [
    update?.unit?.name,
    update?.text,
    reason === 'no_longer_needed' && t('dispatch.withdrawalHint'),
    distance && t('dispatch.distanceFromPin', { distance }),
  ];
  return (
    <Banner
      tone="danger"
      icon={BellRing}
      title={t(`queue.attention.${reason}`)}
      message={details.filter(Boolean).join(' · ')}
    />
  );
}

export function IncidentBanners({ incident, onOpenIncident }: IncidentNavigationProps): ReactNode {
  const { t } = useTranslation();
  const { status, outcome } = incident;
  const primary = incident.triage?.primaryIncident;
  return (
    <>
      <AttentionBanner incident={incident} />
      {isClosedStatus(status) && (
        <Banner
          {...PROGRESS_APPEARANCES[status]}
          title={t(`incident.progress.${status}`)}
          message={outcome ? t(`dispatch.outcome.${outcome}`) : undefined}
        />
      )}
      {primary && (
        <Banner
          tone="progress"
          icon={Link}
          title={t(primary.isClosed ? 'links.linkedToClosed' : 'queue.linkedTo', {
            number: primary.number,
          })}
          onPress={() => onOpenIncident(primary.id)}
        />
      )}
    </>
  );
}
