import type { Incident } from '@dispatch/common/api/incidents';
import type { Unit } from '@dispatch/common/api/units';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useFleetMutation, useUnitTrail } from '../../queries/unit-queries';
import { changeDuty } from '../../services/api/fleet-endpoints';
import { Button } from '../../ui/button';
import { CardList } from '../../ui/card';
import { ErrorBanner } from '../../ui/error-banner';
import { IconTile } from '../../ui/icon';
import { IconButton } from '../../ui/icon-button';
import { ListRow } from '../../ui/list-row';
import { SwitchRow } from '../../ui/switch-row';
import { Text } from '../../ui/text';
import { SCREEN_MARGIN } from '../../ui/tokens';
import { useBackPress } from '../../ui/use-back-press';
import { INCIDENT_APPEARANCES } from '../incident/incident-appearance';
import { formatIncidentReference, formatIncidentTitle } from '../incident/incident-text';
import { CrewContacts } from './crew-contacts';
import { UnitRow } from './unit-row';

function IncidentRow({ incident }: { incident: Incident }): ReactNode {
  const { t } = useTranslation();
  const { icon, tone } = INCIDENT_APPEARANCES[incident.type];
  return (
    <ListRow
      leading={<IconTile icon={icon} tone={tone} />}
      title={formatIncidentTitle(t, incident)}
      subtitle={formatIncidentReference(t, incident)}
      onPress={() => router.navigate(`/incidents/${incident.id}`)}
    />
  );
}

function TrailCaption({ unitId }: { unitId: string }): ReactNode {
  const { t } = useTranslation();
  const { data: trail, isError } = useUnitTrail(unitId);
  if (!trail)
    return (
      isError && (
        <Text variant="secondary" align="center">
          {t('units.trailError')}
        </Text>
      )
    );
  return (
    <Text variant="secondary" align="center">
      {t(trail.lines.length > 0 ? 'units.trail' : 'units.noTrail')}
    </Text>
  );
}

interface UnitPanelProps {
  unit: Unit;
  incident: Incident | undefined;
  onClose: () => void;
}

export function UnitPanel({ unit, incident, onClose }: UnitPanelProps): ReactNode {
  const { t } = useTranslation();
  const dutyChange = useFleetMutation((api, isOnDuty: boolean) =>
    changeDuty(api, unit.id, isOnDuty),
  );
  useBackPress(onClose);
  return (
    <ScrollView
      contentContainerStyle={{ gap: 12, paddingVertical: 12, paddingHorizontal: SCREEN_MARGIN }}
    >
      <ErrorBanner error={dutyChange.error} />
      <CardList>
        <UnitRow
          unit={unit}
          incident={incident}
          trailing={
            <IconButton
              icon={X}
              tone="neutral"
              accessibilityLabel={t('common.close')}
              onPress={onClose}
            />
          }
        />
        {incident && <IncidentRow incident={incident} />}
        {unit.availability !== 'assigned' && (
          <SwitchRow
            title={t('duty.idleTitle')}
            subtitle={t('units.dutyHint')}
            value={unit.availability === 'available'}
            isDisabled={dutyChange.isPending}
            onChange={dutyChange.mutate}
          />
        )}
      </CardList>
      <TrailCaption unitId={unit.id} />
      <CrewContacts unitId={unit.id} />
      <Button
        label={t('fleet.editUnit')}
        icon={Pencil}
        variant="outline"
        onPress={() => router.navigate(`/fleet/${unit.id}`)}
      />
    </ScrollView>
  );
}
