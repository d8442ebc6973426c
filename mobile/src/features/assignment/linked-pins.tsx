import type { IncidentDetail, LinkedReport } from '@dispatch/common/api/incidents';
import { type Coordinates, getDistanceM } from '@dispatch/common/domain/coordinates';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDistance } from '../../i18n/format';
import { CardList, Section } from '../../ui/card';
import { IconButton } from '../../ui/icon-button';
import { Column, Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { useIsLargeText } from '../../ui/use-is-large-text';
import { useCallNumber } from '../hotlines/use-call-number';
import { formatIncidentTitle } from '../incident/incident-text';
import { useNavigationApp } from './use-navigation-app';

function LinkedPinRow({ report, pin }: { report: LinkedReport; pin: Coordinates }): ReactNode {
  const { t } = useTranslation();
  const callNumber = useCallNumber();
  const openNavigationApp = useNavigationApp();
  const ButtonLayout = useIsLargeText() ? Column : Row;
  const { callerPhone, description } = report;
  const name = report.callerName ?? `#${report.number}`;
  const distance = formatDistance(t, getDistanceM(pin, report));
  return (
    <ListRow
      title={name}
      subtitle={`${formatIncidentTitle(t, report)}\n${t('sharing.fromPin', { distance })}`}
      trailing={
        <ButtonLayout gap={8}>
          {callerPhone !== null && (
            <IconButton
              icon={Phone}
              tone="success"
              accessibilityLabel={t('common.callName', { name })}
              onPress={() => callNumber(callerPhone)}
            />
          )}
          <IconButton
            icon={Navigation}
            tone="progress"
            accessibilityLabel={t('assignment.navigateTo', { name })}
            onPress={() => openNavigationApp(report)}
          />
        </ButtonLayout>
      }
    >
      {description !== null && (
        <Text variant="secondary" color="text">
          {description}
        </Text>
      )}
    </ListRow>
  );
}

/** Linked reports of one event may be different houses, so each has its own pin and caller. */
export function LinkedPins({ incident }: { incident: IncidentDetail }): ReactNode {
  const { t } = useTranslation();
  const { linkedReports = [] } = incident;
  if (linkedReports.length === 0) return null;
  return (
    <Section title={t('assignment.linkedPins', { count: linkedReports.length })}>
      <CardList>
        {linkedReports.map((report) => (
          <LinkedPinRow key={report.id} report={report} pin={incident} />
        ))}
      </CardList>
    </Section>
  );
}
