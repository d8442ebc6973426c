import { formatCoordinates } from '@dispatch/common/domain/coordinates';
import Hospital from 'lucide-react-native/icons/hospital';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDateFormat } from '../../i18n/use-date-format';
import { Button } from '../../ui/button';
import { Card, CardList, Section } from '../../ui/card';
import { IconButton } from '../../ui/icon-button';
import { Column, Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { AccountButtons } from '../duty/account-buttons';
import { CallDispatchButton } from '../hotlines/call-dispatch-button';
import { CallerCard } from '../incident/caller-card';
import { formatIncidentVillage, formatLocationSource } from '../incident/incident-text';
import { Timeline } from '../incident/timeline';
import { IncidentMedia } from '../media/incident-media';
import { Text } from '../../ui/text';
import type { SheetName } from './assignment-view';
import { LinkedPins } from './linked-pins';
import type { ActiveAssignment } from './use-active-assignment';
import { useNavigationApp } from './use-navigation-app';

interface AssignmentDetailsProps extends ActiveAssignment {
  onOpenSheet: (name: SheetName) => void;
}

export function AssignmentDetails({
  assignment,
  incident,
  onOpenSheet,
}: AssignmentDetailsProps): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useDateFormat();
  const openNavigationApp = useNavigationApp();
  const { status } = assignment;
  const villageName = formatIncidentVillage(t, incident);
  return (
    <>
      {incident.description !== null && (
        <Section title={t('assignment.description')}>
          <Card>
            <Text selectable>{incident.description}</Text>
          </Card>
        </Section>
      )}
      <CardList>
        <ListRow
          title={formatLocationSource(t, incident)}
          subtitle={villageName}
          trailing={
            <IconButton
              icon={Navigation}
              tone="progress"
              accessibilityLabel={t('assignment.navigateTo', { name: villageName })}
              onPress={() => openNavigationApp(incident)}
            />
          }
        >
          <Text variant="secondary" selectable>
            {formatCoordinates(incident)} · {formatTime(incident.locatedAt)}
          </Text>
        </ListRow>
      </CardList>
      <CallerCard incident={incident} />
      <IncidentMedia incident={incident} />
      <Section title={t('assignment.timeline')}>
        <Card>
          <Timeline updates={incident.updates} />
        </Card>
      </Section>
      <LinkedPins incident={incident} />
      {status === 'transporting' && (
        <Button
          label={t('assignment.hospital.change')}
          icon={Hospital}
          variant="outline"
          onPress={() => onOpenSheet('hospital')}
        />
      )}
      {status !== 'dispatched' && (
        <Button
          label={t('assignment.decline.title')}
          variant="dangerOutline"
          onPress={() => onOpenSheet('decline')}
        />
      )}
      <Row gap={8}>
        <Column flex={1}>
          <CallDispatchButton label={t('duty.callDispatch')} variant="outline" />
        </Column>
        <AccountButtons />
      </Row>
    </>
  );
}
