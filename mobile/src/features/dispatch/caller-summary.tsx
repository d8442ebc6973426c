import BadgeCheck from 'lucide-react-native/icons/badge-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { CallRow } from '../incident/caller-card';
import type { IncidentProps } from './incident-props';

function ReporterStatus({ incident: { reporter, isReporterAtScene } }: IncidentProps): ReactNode {
  const { t } = useTranslation();
  const isVerified = reporter?.verification === 'verified';
  const count = reporter?.falseAlarmCount ?? 0;
  const tone = isVerified && count === 0 ? 'success' : 'warning';
  const parts = [
    t(isVerified ? 'dispatch.verified' : 'dispatch.notVerified'),
    t(isReporterAtScene ? 'dispatch.atScene' : 'dispatch.notAtScene'),
    count > 0 && t('dispatch.falseAlarmCount', { count }),
  ];
  return (
    <Row gap={4}>
      <Icon icon={tone === 'success' ? BadgeCheck : TriangleAlert} color={tone} size={16} />
      <Text variant="secondary" color={tone}>
        {parts.filter(Boolean).join(' · ')}
      </Text>
    </Row>
  );
}

/** The person at the scene or on the hotline first, then the reporter. */
export function CallerSummary({ incident }: IncidentProps): ReactNode {
  const { t } = useTranslation();
  const { reporter, contactName, contactPhone } = incident;
  const channel = incident.triage?.channel ?? 'app';
  const hasContact = channel !== 'app' || contactName !== null || contactPhone !== null;
  const contactRole =
    channel === 'app' ? t('incident.sceneContact') : t(`calls.loggedFrom.${channel}`);
  const title = contactName ?? t('dispatch.unnamedCaller');
  return (
    <CardList>
      {contactPhone !== null && (
        <CallRow title={title} phone={contactPhone}>
          <Text variant="secondary">{contactRole}</Text>
        </CallRow>
      )}
      {hasContact && contactPhone === null && <ListRow title={title} subtitle={contactRole} />}
      {reporter && (
        <CallRow
          title={reporter.fullName ?? t('dispatch.unnamedCaller')}
          age={reporter.age}
          phone={reporter.phone}
        >
          <ReporterStatus incident={incident} />
        </CallRow>
      )}
      {!reporter && !hasContact && <ListRow title={t('dispatch.deletedAccount')} />}
    </CardList>
  );
}
