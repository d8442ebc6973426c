import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useOpenIncidents } from '../../queries/incident-queries';
import { useUnits } from '../../queries/unit-queries';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { LiveDataBanner, QueryFallback } from '../../ui/query-state';
import { Screen } from '../../ui/screen';
import { LargeHeader } from '../../ui/screen-header';
import { ListSkeleton, SkeletonBlock } from '../../ui/skeleton';
import { Text } from '../../ui/text';
import { RADII, SCREEN_MARGIN } from '../../ui/tokens';
import { useIsTablet } from '../../ui/use-is-tablet';
import { useTheme } from '../../ui/use-theme';
import { AddUnitButton, NoUnitsState } from '../fleet/no-units-state';
import { ProvinceMap } from '../map/province-map';
import { AvailabilityFilter, filterUnits, type UnitFilter } from './availability-filter';
import { UnitList } from './unit-list';
import { UnitPanel } from './unit-panel';
import { UnitsMap } from './units-map';

/** The map is above `children` on a phone, and beside them on a tablet. */
function UnitsLayout({ map, children }: { map: ReactNode; children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  const isTablet = useIsTablet();
  if (!isTablet) {
    return (
      <Screen header={<UnitsHeader />} isScrollable={false}>
        <Card isPadded={false} style={styles.phoneMap}>
          {map}
        </Card>
        <Column flex={3}>{children}</Column>
      </Screen>
    );
  }
  return (
    <Row flex={1} gap={1} align="stretch" style={{ backgroundColor: colors.border }}>
      <Column style={styles.sidebar}>
        <Screen header={<UnitsHeader />} isScrollable={false}>
          {children}
        </Screen>
      </Column>
      {map}
    </Row>
  );
}

function UnitsHeader(): ReactNode {
  const { t } = useTranslation();
  return (
    <LargeHeader
      title={t('units.title')}
      trailing={
        <Button
          label={t('units.closures')}
          accessibilityLabel={t('roadClosures.title')}
          icon={CircleMinus}
          variant="outline"
          size="small"
          onPress={() => router.navigate('/road-closures')}
          style={styles.headerButton}
        />
      }
    />
  );
}

/** The loading, error and empty states. A tablet keeps its two panes, so nothing moves on load. */
function UnitsFallback({ query }: { query: UseQueryResult }): ReactNode {
  const isTablet = useIsTablet();
  const skeleton = (
    <ListSkeleton rowCount={3}>{!isTablet && <SkeletonBlock height={220} />}</ListSkeleton>
  );
  const content = query.data ? (
    <NoUnitsState>
      <AddUnitButton />
    </NoUnitsState>
  ) : (
    <QueryFallback query={query} skeleton={skeleton} />
  );
  return isTablet ? (
    <UnitsLayout map={<ProvinceMap />}>
      <Column flex={1} style={styles.fallback}>
        {content}
      </Column>
    </UnitsLayout>
  ) : (
    <Screen header={<UnitsHeader />} onRefresh={query.refetch}>
      {content}
    </Screen>
  );
}

export function UnitsScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useUnits();
  const { data: incidents = [] } = useOpenIncidents();
  const [filter, setFilter] = useState<UnitFilter>('all');
  const [selectedId, setSelectedId] = useState<string>();
  const clearSelection = useCallback(() => setSelectedId(undefined), []);
  if (!query.data?.length) return <UnitsFallback query={query} />;

  const units = filterUnits(query.data, filter);
  const selectedUnit = query.data.find(({ id }) => id === selectedId);
  const incident = incidents.find(({ id }) => id === selectedUnit?.activeIncidentId);
  return (
    <UnitsLayout
      map={
        <UnitsMap
          units={units}
          selectedUnit={selectedUnit}
          incident={incident}
          onSelect={setSelectedId}
        />
      }
    >
      {selectedUnit ? (
        <UnitPanel
          key={selectedId}
          unit={selectedUnit}
          incident={incident}
          onClose={clearSelection}
        />
      ) : (
        <UnitList
          units={units}
          incidents={incidents}
          header={
            <Column gap={8} style={styles.listHeader}>
              <LiveDataBanner query={query} />
              <AvailabilityFilter units={query.data} value={filter} onChange={setFilter} />
            </Column>
          }
          emptyState={
            <Card>
              <Text color="textSecondary" align="center">
                {t('units.noMatch')}
              </Text>
            </Card>
          }
          onSelect={setSelectedId}
          onRefresh={query.refetch}
        />
      )}
    </UnitsLayout>
  );
}

const styles = StyleSheet.create({
  phoneMap: { flex: 2, marginHorizontal: SCREEN_MARGIN },
  sidebar: { width: 480 },
  headerButton: { maxWidth: '55%', borderRadius: RADII.pill },
  fallback: { paddingHorizontal: SCREEN_MARGIN },
  listHeader: { paddingVertical: 8 },
});
