import type { Bounds, LngLat } from '@dispatch/common/domain/coordinates';
import type { StyleSpecification } from '@maplibre/maplibre-react-native';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useNativeViews } from '../../app-context';
import { useMapStyle, useProvince } from '../../queries/province-queries';
import { useRoadClosures } from '../../queries/road-closure-queries';
import { IconButton } from '../../ui/icon-button';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/use-theme';
import { createClosureOverlay } from './closure-overlay';
import { MAP_IMAGES } from './map-images';
import { createMarkerOverlay, createRouteOverlay, type MapMarker } from './map-overlays';
import type { MapCamera, MapOverlay, MapViewProps } from './map-view-props';
import { useMapCamera } from './use-map-camera';

const CAMERA_MARGIN = 32;

type MapListeners = Partial<Pick<MapViewProps, 'onPress' | 'onUserMove' | 'onMoveEnd'>>;

interface ProvinceMapProps extends MapListeners {
  /** What the camera keeps in view. Defaults to the province. */
  bounds?: Bounds;
  /** For a screen that moves the map itself. It replaces `bounds` and the recenter button. */
  camera?: MapCamera;
  markers?: MapMarker[];
  route?: LngLat[];
  /** Drawn under the route and the markers. */
  overlays?: MapOverlay[];
  /** The heights that a header and a sheet cover. */
  topInset?: number;
  bottomInset?: number;
  /** False for a map inside a scrolling screen. */
  isInteractive?: boolean;
}

/** The one map of the app. It fills its parent. */
export function ProvinceMap({
  bounds,
  camera: controlledCamera,
  markers = [],
  route = [],
  overlays = [],
  topInset = 0,
  bottomInset = 0,
  isInteractive = true,
  onPress,
  onUserMove,
  onMoveEnd,
}: ProvinceMapProps): ReactNode {
  const { t } = useTranslation();
  const { MapView } = useNativeViews();
  const theme = useTheme();
  const { data: province } = useProvince();
  const { closures } = useRoadClosures();
  const { data: mapStyle } = useMapStyle(theme.scheme);
  const {
    camera: followingCamera,
    isFollowing,
    stopFollowing,
    resumeFollowing,
  } = useMapCamera(bounds ?? province?.bounds, {
    top: topInset + CAMERA_MARGIN,
    right: CAMERA_MARGIN,
    bottom: bottomInset + CAMERA_MARGIN,
    left: CAMERA_MARGIN,
  });
  const camera = controlledCamera ?? followingCamera;
  // MapLibre draws no overlay without a style, so a phone that has never loaded one gets this.
  const blankStyle = useMemo(
    (): StyleSpecification => ({
      version: 8,
      sources: {},
      layers: [
        { id: 'blank', type: 'background', paint: { 'background-color': theme.tints.neutral } },
      ],
    }),
    [theme],
  );

  return (
    <View
      style={[
        styles.container,
        { backgroundColor: theme.tints.neutral },
        !isInteractive && styles.inert,
      ]}
    >
      {camera && (
        <MapView
          mapStyle={mapStyle ?? blankStyle}
          images={MAP_IMAGES}
          overlays={[
            createClosureOverlay(closures, theme),
            ...overlays,
            createRouteOverlay(route, theme),
            createMarkerOverlay('markers', markers, theme),
          ]}
          camera={camera}
          onPress={(coordinates, features) => onPress?.(coordinates, features)}
          onUserMove={() => {
            stopFollowing();
            onUserMove?.();
          }}
          onMoveEnd={onMoveEnd}
        />
      )}
      {province && (
        <Text
          variant="secondary"
          allowFontScaling={false}
          numberOfLines={1}
          style={[
            styles.attribution,
            styles.inert,
            { bottom: bottomInset + 4, backgroundColor: theme.colors.background },
          ]}
        >
          {province.attribution}
        </Text>
      )}
      {!isFollowing && !controlledCamera && (
        <View style={[styles.recenter, { bottom: bottomInset + 16 }]}>
          <IconButton
            icon={LocateFixed}
            accessibilityLabel={t('common.recenterMap')}
            onPress={resumeFollowing}
            isFloating
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  inert: { pointerEvents: 'none' },
  attribution: {
    position: 'absolute',
    left: 12,
    maxWidth: '92%',
    paddingHorizontal: 4,
    borderRadius: 4,
    fontSize: 10,
    lineHeight: 14,
  },
  recenter: { position: 'absolute', right: 16 },
});
