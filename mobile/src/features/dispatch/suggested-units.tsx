import { STALE_POSITION_AGE_MS, type SuggestedUnit } from '@dispatch/common/api/units';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatAge, formatDistance } from '../../i18n/format';
import { useSuggestedUnits } from '../../queries/assignment-queries';
import { Button } from '../../ui/button';
import { CardList } from '../../ui/card';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { QueryFallback } from '../../ui/query-state';
import { ListSkeleton } from '../../ui/skeleton';
import { Text } from '../../ui/text';
import { useIsLargeText } from '../../ui/use-is-large-text';
import { useAgeMs } from '../../ui/use-now';
import { formatEtaMinutes } from '../incident/incident-text';
import { useTouchHold } from '../queue/use-touch-hold';

const COLLAPSED_UNIT_COUNT = 3;

function PositionAge({ recordedAt }: { recordedAt: string }): ReactNode {
  const { t } = useTranslation();
  const ageMs = useAgeMs(recordedAt);
  return (
    <Text
      variant="secondary"
      color={ageMs > STALE_POSITION_AGE_MS ? 'warning' : undefined}
      isTabular
    >
      {t('dispatch.seen', { age: formatAge(t, ageMs) })}
    </Text>
  );
}

interface AssignProps {
  /** The unit whose assignment is being sent. */
  pendingUnitId: string | undefined;
  onAssign: (unitId: string) => void;
}

function SuggestedUnitRow({
  suggestion: { unit, estimate },
  isBest,
  pendingUnitId,
  onAssign,
}: AssignProps & { suggestion: SuggestedUnit; isBest: boolean }): ReactNode {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const color = isBest ? 'progress' : 'text';
  const distance = estimate.hasRoadRoute
    ? formatDistance(t, estimate.distanceM)
    : t('queue.flag.noRoad');
  const assignButton = (
    <Button
      label={t('dispatch.assign')}
      accessibilityLabel={t('dispatch.assignUnit', { unit: unit.name })}
      size="small"
      variant={isBest ? 'progress' : 'outline'}
      isLoading={pendingUnitId === unit.id}
      isDisabled={pendingUnitId !== undefined && pendingUnitId !== unit.id}
      onPress={() => onAssign(unit.id)}
    />
  );
  return (
    <ListRow
      title={unit.name}
      subtitle={`${t(`units.kind.${unit.kind}`)} · ${distance}`}
      leading={
        <Column align="center" style={{ minWidth: 44 }}>
          <Text variant="heading" color={color} isTabular>
            {formatEtaMinutes(estimate)}
          </Text>
          <Text variant="caption" color={color}>
            {t('common.minutesUnit')}
          </Text>
        </Column>
      }
      trailing={!isLargeText && assignButton}
    >
      {unit.position ? (
        <PositionAge recordedAt={unit.position.recordedAt} />
      ) : (
        <Text variant="secondary">{t('dispatch.fromStation')}</Text>
      )}
      {isLargeText && <View style={{ paddingTop: 8 }}>{assignButton}</View>}
    </ListRow>
  );
}

export function SuggestedUnits({
  incidentId,
  ...assignProps
}: AssignProps & { incidentId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useSuggestedUnits(incidentId);
  const { value: suggestions, startHold, endHold } = useTouchHold(query.data);
  const [isExpanded, setIsExpanded] = useState(false);
  if (!suggestions)
    return (
      <QueryFallback query={query} skeleton={<ListSkeleton rowCount={COLLAPSED_UNIT_COUNT} />} />
    );
  const shownSuggestions = isExpanded ? suggestions : suggestions.slice(0, COLLAPSED_UNIT_COUNT);
  return (
    <View onTouchStart={startHold} onTouchEnd={endHold} onTouchCancel={endHold}>
      <CardList>
        {suggestions.length === 0 && (
          <ListRow title={t('dispatch.noUnitsTitle')} subtitle={t('dispatch.noUnitsMessage')} />
        )}
        {shownSuggestions.map((suggestion, index) => (
          <SuggestedUnitRow
            key={suggestion.unit.id}
            {...assignProps}
            suggestion={suggestion}
            isBest={index === 0 && suggestion.isSuitableKind}
          />
        ))}
        {shownSuggestions.length < suggestions.length && (
          <Button
            label={t('dispatch.showAllUnits', { unitCount: suggestions.length })}
            variant="link"
            size="small"
            onPress={() => setIsExpanded(true)}
          />
        )}
      </CardList>
    </View>
  );
}
