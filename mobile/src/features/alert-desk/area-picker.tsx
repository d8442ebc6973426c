import type { AlertSeverity } from '@dispatch/common/api/alerts';
import { type AlertArea, createCircleArea } from '@dispatch/common/domain/alert-area';
import { type Coordinates, toCoordinates } from '@dispatch/common/domain/coordinates';
import Search from 'lucide-react-native/icons/search';
import Pointer from 'lucide-react-native/icons/pointer';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppModal } from '../../ui/app-modal';
import { Button } from '../../ui/button';
import { DiscardSheet } from '../../ui/discard-sheet';
import { IconTile } from '../../ui/icon';
import { IconButton } from '../../ui/icon-button';
import { Column, Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { SegmentedControl } from '../../ui/segmented-control';
import { MaxFontScaleContext } from '../../ui/text';
import { BAR_MAX_FONT_SCALES, MAX_CONTENT_WIDTH, SCREEN_MARGIN } from '../../ui/tokens';
import { useTheme } from '../../ui/use-theme';
import {
  createAlertOverlay,
  getAreaBounds,
  SEVERITY_APPEARANCES,
} from '../alerts/alert-appearance';
import { MAP_PANEL_OVERLAP, MapPanel } from '../map/map-panel';
import { ProvinceMap } from '../map/province-map';
import { useFocusCamera } from '../map/use-focus-camera';
import { VillagePicker } from '../villages/village-picker';
import { addPoint, type AreaDrawing, createDrawing, getDrawnArea } from './area-drawing';
import { CircleControls, PolygonControls } from './drawing-controls';
import { ReachRow } from './reach-row';

const MODES = ['circle', 'polygons'] as const;

interface AreaPickerProps {
  initialArea: AlertArea | null;
  severity: AlertSeverity;
  /** Followed by `onClose`. */
  onConfirm: (area: AlertArea) => void;
  onClose: () => void;
}

/** A full-screen map for drawing an area. Open while it is mounted. */
export function AreaPicker({
  initialArea,
  severity,
  onConfirm,
  onClose,
}: AreaPickerProps): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const [initialDrawing] = useState(() => createDrawing(initialArea));
  const [drawing, setDrawing] = useState(initialDrawing);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const [isSearching, setIsSearching] = useState(false);
  const { camera, focusBounds, holdCamera } = useFocusCamera(
    getAreaBounds(initialArea ? [initialArea] : []),
  );
  const area = getDrawnArea(drawing);
  const isCircle = drawing.mode === 'circle';
  const vertexMarkers = drawing.vertices.map((vertex, index) => ({
    ...toCoordinates(vertex),
    id: `vertex-${index}`,
    tone: SEVERITY_APPEARANCES[severity].tone,
  }));

  function resizeCircle(resized: AreaDrawing): void {
    setDrawing(resized);
    if (resized.center)
      focusBounds(getAreaBounds([createCircleArea(resized.center, resized.radiusKm)]));
  }

  function selectVillage(village: Coordinates): void {
    if (isCircle) setDrawing(addPoint(drawing, village));
    focusBounds(getAreaBounds([createCircleArea(village, drawing.radiusKm)]));
    setIsSearching(false);
  }

  function confirmArea(): void {
    if (area) onConfirm(area);
    onClose();
  }

  function requestClose(): void {
    if (area && drawing !== initialDrawing) setIsConfirmingDiscard(true);
    else onClose();
  }

  if (isConfirmingDiscard)
    return <DiscardSheet onConfirm={onClose} onClose={() => setIsConfirmingDiscard(false)} />;
  return (
    <AppModal onRequestClose={requestClose}>
      <ProvinceMap
        camera={camera}
        bottomInset={MAP_PANEL_OVERLAP}
        overlays={[createAlertOverlay(area ? [{ ...area, severity }] : [], theme)]}
        markers={isCircle ? [] : vertexMarkers}
        onPress={(point) => setDrawing((previous) => addPoint(previous, point))}
        onUserMove={holdCamera}
      />
      <Row gap={8} style={[styles.column, styles.padded, styles.header, { top: insets.top + 8 }]}>
        <IconButton
          icon={X}
          accessibilityLabel={t('common.close')}
          onPress={requestClose}
          isFloating
        />
        <Column flex={1}>
          <SegmentedControl
            options={MODES.map((value) => ({ value, label: t(`alertDesk.area.${value}.label`) }))}
            value={drawing.mode}
            onChange={(mode) => setDrawing({ ...drawing, mode })}
          />
        </Column>
        <IconButton
          icon={Search}
          accessibilityLabel={t('location.searchVillage')}
          onPress={() => setIsSearching(true)}
          isFloating
        />
      </Row>
      <MapPanel style={[styles.panel, { paddingBottom: insets.bottom + 12 }]}>
        <MaxFontScaleContext value={BAR_MAX_FONT_SCALES.footer}>
          <ScrollView contentContainerStyle={styles.column}>
            {area ? (
              <ReachRow area={area} />
            ) : (
              <ListRow
                leading={<IconTile icon={Pointer} tone="neutral" />}
                title={t(`alertDesk.area.${drawing.mode}.instruction`)}
                subtitle={t(`alertDesk.area.${drawing.mode}.hint`)}
              />
            )}
            <View style={styles.padded}>
              {isCircle ? (
                <CircleControls drawing={drawing} onChange={resizeCircle} />
              ) : (
                <PolygonControls drawing={drawing} onChange={setDrawing} />
              )}
            </View>
          </ScrollView>
          <View style={[styles.column, styles.padded]}>
            <Button label={t('alertDesk.area.confirm')} isDisabled={!area} onPress={confirmArea} />
          </View>
        </MaxFontScaleContext>
      </MapPanel>
      {isSearching && (
        <VillagePicker onSelect={selectVillage} onClose={() => setIsSearching(false)} />
      )}
    </AppModal>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  padded: { paddingHorizontal: SCREEN_MARGIN },
  header: { position: 'absolute' },
  panel: { maxHeight: '50%', gap: 12 },
});
