import { type Coordinates, formatCoordinates } from '@dispatch/common/domain/coordinates';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type ComponentType, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppModal } from '../../ui/app-modal';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { IconButton } from '../../ui/icon-button';
import { Column, Row } from '../../ui/layout';
import { MaxFontScaleContext, Text } from '../../ui/text';
import {
  BAR_MAX_FONT_SCALES,
  FLOATING_SHADOW,
  MAX_CONTENT_WIDTH,
  RADII,
  SCREEN_MARGIN,
} from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { useTheme } from '../../ui/use-theme';
import { ProvinceMap } from '../map/province-map';
import { VillagePicker } from '../villages/village-picker';
import { CenterPin } from './center-pin';
import { OwnLocationButton } from './own-location-button';
import { useLocationName } from './use-location-name';
import { usePinCamera } from './use-pin-camera';

export interface PinSearchProps {
  onSelect: (coordinates: Coordinates) => void;
  onClose: () => void;
}

interface PinPickerProps {
  /** Null shows the whole province, and nothing can be confirmed until a point is chosen. */
  initialCoordinates: Coordinates | null;
  /** For a village's centroid: confirming it unmoved would give dispatch a guess as an exact pin. */
  isMoveRequired?: boolean;
  /** False when the user is not where the pin belongs. */
  canUseOwnLocation: boolean;
  /** Replaces the village search. */
  search?: { label: string; Sheet: ComponentType<PinSearchProps> };
  /** Followed by `onClose`. */
  onConfirm: (coordinates: Coordinates) => void;
  onClose: () => void;
}

/** A full-screen map for choosing a point. Open while it is mounted. */
export function PinPicker({
  initialCoordinates,
  isMoveRequired,
  canUseOwnLocation,
  search,
  onConfirm,
  onClose,
}: PinPickerProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const surfaceStyle = { backgroundColor: useTheme().colors.surface };
  const { pin, isDragging, hasMoved, zoomToPin, mapProps } = usePinCamera(initialCoordinates);
  const locationName = useLocationName(pin);
  const [isSearching, setIsSearching] = useState(false);
  const isAwaitingMove = !hasMoved && (!pin || isMoveRequired);
  const SearchSheet = search?.Sheet ?? VillagePicker;

  function confirmPin({ lat, lng }: Coordinates): void {
    onConfirm({ lat, lng });
    onClose();
  }

  function selectSearchResult(coordinates: Coordinates): void {
    zoomToPin(coordinates);
    setIsSearching(false);
  }

  return (
    <AppModal onRequestClose={onClose}>
      <Column flex={1} style={styles.map}>
        <ProvinceMap {...mapProps} topInset={RADII.sheet} bottomInset={RADII.sheet} />
        {(pin !== null || isDragging) && <CenterPin isDragging={isDragging} />}
        <Row gap={8} style={[styles.column, styles.header, { top: insets.top + 8 }]}>
          <IconButton
            icon={X}
            accessibilityLabel={t('common.close')}
            onPress={onClose}
            isFloating
          />
          <Touchable onPress={() => setIsSearching(true)} style={[styles.search, surfaceStyle]}>
            <Icon icon={Search} color="textSecondary" size={20} />
            <Text color="textSecondary" maxFontSizeMultiplier={BAR_MAX_FONT_SCALES.header}>
              {search?.label ?? t('location.searchVillage')}
            </Text>
          </Touchable>
        </Row>
      </Column>
      <Column gap={12} style={[styles.sheet, surfaceStyle, { paddingBottom: insets.bottom + 12 }]}>
        <MaxFontScaleContext value={BAR_MAX_FONT_SCALES.footer}>
          <ScrollView contentContainerStyle={[styles.column, styles.summary]}>
            <Text role="heading" aria-live="polite" variant="heading">
              {(pin && locationName) ?? t('location.pinTitle')}
            </Text>
            {pin && <Text isTabular>{formatCoordinates(pin)}</Text>}
            <Text variant="secondary" color={isAwaitingMove ? 'warning' : 'textSecondary'}>
              {t('location.pinHint')}
            </Text>
          </ScrollView>
          <Column gap={8} style={styles.column}>
            {canUseOwnLocation && <OwnLocationButton onSelect={zoomToPin} />}
            <Button
              label={t('location.confirmPin')}
              isDisabled={isAwaitingMove || isDragging}
              onPress={() => pin && confirmPin(pin)}
            />
          </Column>
        </MaxFontScaleContext>
      </Column>
      {isSearching && (
        <SearchSheet onSelect={selectSearchResult} onClose={() => setIsSearching(false)} />
      )}
    </AppModal>
  );
}

const styles = StyleSheet.create({
  map: { marginBottom: -RADII.sheet },
  column: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SCREEN_MARGIN,
  },
  header: { position: 'absolute' },
  search: {
    flex: 1,
    flexDirection: 'row',
    gap: 8,
    alignItems: 'center',
    paddingHorizontal: 16,
    borderRadius: RADII.sheet,
    boxShadow: FLOATING_SHADOW,
  },
  sheet: {
    maxHeight: '55%',
    paddingTop: 20,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    boxShadow: FLOATING_SHADOW,
  },
  summary: { gap: 2 },
});
