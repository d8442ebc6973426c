import type { Incident } from '@dispatch/common/api/incidents';
import { STALE_POSITION_AGE_MS, type Unit } from '@dispatch/common/api/units';
import Clock from 'lucide-react-native/icons/clock';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatAge } from '../../i18n/format';
import { Badge } from '../../ui/badge';
import { IconTile } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { useIsLargeText } from '../../ui/use-is-large-text';
import { useAgeMs } from '../../ui/use-now';
import { UNIT_APPEARANCES } from '../incident/incident-appearance';
import { formatIncidentReference } from '../incident/incident-text';
import { AVAILABILITY_TONES } from './unit-markers';

function PositionAgeBadge({
  recordedAt,
  isOnDuty,
}: {
  recordedAt: string;
  isOnDuty: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const ageMs = useAgeMs(recordedAt);
  const age = formatAge(t, ageMs);
  return ageMs > STALE_POSITION_AGE_MS ? (
    <Badge
      tone={isOnDuty ? 'warning' : 'neutral'}
      icon={Clock}
      label={t('incident.lastSeen', { age })}
    />
  ) : (
    <Badge icon={LocateFixed} label={t('incident.live', { age })} />
  );
}

function PositionBadge({ unit }: { unit: Unit }): ReactNode {
  const { t } = useTranslation();
  const isOnDuty = unit.availability !== 'offline';
  if (unit.position)
    return <PositionAgeBadge recordedAt={unit.position.recordedAt} isOnDuty={isOnDuty} />;
  if (unit.crewUserIds.length === 0)
    return <Badge icon={RadioTower} label={t('units.radioOnly')} />;
  return isOnDuty && <Badge label={t('units.noPosition')} />;
}

interface UnitRowProps {
  unit: Unit;
  /** The incident that `unit` is assigned to. */
  incident: Incident | undefined;
  trailing?: ReactNode;
  onSelect?: (unitId: string) => void;
}

/** Memoized, because every position event replaces the list. */
export const UnitRow = memo(function UnitRow({
  unit,
  incident,
  trailing = null,
  onSelect,
}: UnitRowProps): ReactNode {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const tone = AVAILABILITY_TONES[unit.availability];
  const status = incident?.assignments.find(({ unitId }) => unitId === unit.id)?.status;
  return (
    <ListRow
      leading={!isLargeText && <IconTile icon={UNIT_APPEARANCES[unit.kind].icon} tone={tone} />}
      title={unit.name}
      subtitle={
        incident && onSelect
          ? formatIncidentReference(t, incident)
          : `${unit.plate} · ${unit.station.name}`
      }
      trailing={trailing}
      onPress={onSelect && (() => onSelect(unit.id))}
    >
      <Row gap={6} isWrapping style={{ paddingTop: 6 }}>
        <Badge
          tone={tone}
          label={t(
            status
              ? `incident.assignmentStatus.${status}`
              : `units.availability.${unit.availability}`,
          )}
        />
        <PositionBadge unit={unit} />
      </Row>
    </ListRow>
  );
});
