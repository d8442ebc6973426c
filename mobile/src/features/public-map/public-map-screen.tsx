import { type Bounds, type Coordinates, isInsideBounds } from '@dispatch/common/domain/coordinates';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useProvince } from '../../queries/province-queries';
import { Button } from '../../ui/button';
import { Chip } from '../../ui/chip';
import { IconButton } from '../../ui/icon-button';
import { Column } from '../../ui/layout';
import { MaxFontScaleContext } from '../../ui/text';
import { BAR_MAX_FONT_SCALES, MAX_CONTENT_WIDTH, SCREEN_MARGIN } from '../../ui/tokens';
import { useBackPress } from '../../ui/use-back-press';
import { useIsLargeText } from '../../ui/use-is-large-text';
import { usePosition } from '../location/use-position';
import { MAP_PANEL_OVERLAP, MapPanel } from '../map/map-panel';
import { useFocusCamera } from '../map/use-focus-camera';
import { useHomeVillage } from '../villages/use-home-village';
import {
  getBoundsAround,
  isContentEmpty,
  MAP_FILTERS,
  type MapFilter,
  selectContent,
} from './map-content';
import { MapStatus } from './map-status';
import { MapSummary } from './map-summary';
import { PublicMap } from './public-map';
import { useMapContent } from './use-map-content';

/** About 4 km. */
const SURROUNDINGS_MARGIN_DEG = 0.035;
/** About 1 km. A closer view would make a grid cell's center look like an address. */
const ITEM_MARGIN_DEG = 0.01;

/** The reader's surroundings; for one who is elsewhere or has no position, their village's. */
function useDefaultBounds(position: Coordinates | null): Bounds | undefined {
  const homeVillage = useHomeVillage();
  const { data: province } = useProvince();
  if (!province) return undefined;
  const center = position && isInsideBounds(position, province.bounds) ? position : homeVillage;
  return center ? getBoundsAround([center], SURROUNDINGS_MARGIN_DEG) : province.bounds;
}

export function PublicMapScreen(): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const { fix } = usePosition();
  const { camera, focusBounds, holdCamera } = useFocusCamera(useDefaultBounds(fix));
  const [filter, setFilter] = useState<MapFilter>('all');
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const { content, queries } = useMapContent(filter);
  const selection = selectContent(content, selectedIds);
  const summary = selection ?? (filter === 'all' ? { ...content, hospitals: [] } : content);
  const clearSelection = (): void => setSelectedIds([]);
  useBackPress(selection ? clearSelection : undefined);

  function changeFilter(newFilter: MapFilter): void {
    setFilter(newFilter);
    clearSelection();
  }

  return (
    <Column flex={1}>
      <Column flex={1}>
        <PublicMap
          content={content}
          position={fix}
          camera={camera}
          selectedIds={selectedIds}
          onSelect={setSelectedIds}
          onUserMove={holdCamera}
        />
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={[styles.filters, { top: insets.top }]}
          contentContainerStyle={styles.filterContent}
        >
          <MaxFontScaleContext value={BAR_MAX_FONT_SCALES.header}>
            {MAP_FILTERS.map((name) => (
              <Chip
                key={name}
                label={t(`publicMap.filter.${name}`)}
                isSelected={name === filter}
                onPress={() => changeFilter(name)}
                isFloating
              />
            ))}
          </MaxFontScaleContext>
        </ScrollView>
        <View style={styles.recenter}>
          <IconButton
            icon={LocateFixed}
            accessibilityLabel={t('common.recenterMap')}
            onPress={focusBounds}
            isFloating
          />
        </View>
      </Column>
      <MapPanel style={{ maxHeight: isLargeText ? '55%' : '36%' }}>
        {/* The key scrolls a new summary to its top. */}
        <ScrollView key={`${filter}/${selectedIds[0]}`} contentContainerStyle={styles.summary}>
          <MapStatus filter={filter} queries={queries} isEmpty={isContentEmpty(summary)} />
          <MapSummary
            content={summary}
            position={fix}
            onFocus={(point) => focusBounds(getBoundsAround([point], ITEM_MARGIN_DEG))}
          />
          {selection && (
            <Button
              label={t('publicMap.showAll')}
              variant="link"
              size="small"
              onPress={clearSelection}
            />
          )}
        </ScrollView>
      </MapPanel>
    </Column>
  );
}

const styles = StyleSheet.create({
  filters: { position: 'absolute', left: 0, right: 0 },
  filterContent: { gap: 6, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 8 },
  recenter: { position: 'absolute', right: SCREEN_MARGIN, bottom: MAP_PANEL_OVERLAP + 20 },
  summary: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
});
