import { toCoordinates } from '@dispatch/common/domain/coordinates';
import {
  Camera,
  type CameraRef,
  GeoJSONSource,
  Images,
  Layer,
  Map,
} from '@maplibre/maplibre-react-native';
import { type ReactNode, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { MapViewProps } from '../features/map/map-view-props';

function StyledMap(props: MapViewProps): ReactNode {
  const { mapStyle, images, overlays, camera, onPress, onUserMove, onMoveEnd } = props;
  const cameraRef = useRef<CameraRef>(null);
  const [initialViewState] = useState({ bounds: camera.bounds, padding: camera.padding });
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    if (!isLoaded) return;
    cameraRef.current?.fitBounds(camera.bounds, {
      padding: camera.padding,
      duration: camera.durationMs,
      easing: 'ease',
    });
  }, [camera, isLoaded]);

  return (
    <Map
      style={StyleSheet.absoluteFill}
      mapStyle={mapStyle}
      // A SurfaceView is not clipped to a card's rounded corners.
      androidView="texture"
      attribution={false}
      logo={false}
      compass={false}
      touchRotate={false}
      touchPitch={false}
      onDidFinishLoadingStyle={() => setIsLoaded(true)}
      onPress={({ nativeEvent }) =>
        onPress(
          toCoordinates(nativeEvent.lngLat),
          'features' in nativeEvent ? nativeEvent.features : [],
        )
      }
      onRegionWillChange={({ nativeEvent }) => nativeEvent.userInteraction && onUserMove()}
      onRegionDidChange={({ nativeEvent }) =>
        onMoveEnd?.({ center: toCoordinates(nativeEvent.center), bounds: nativeEvent.bounds })
      }
    >
      <Camera ref={cameraRef} initialViewState={initialViewState} />
      <Images images={images} />
      {overlays.map(({ id, data, layers, isPressable }) => (
        // A source with a listener adds its features to the press, which bubbles to the map.
        <GeoJSONSource
          key={id}
          id={id}
          data={data}
          onPress={isPressable ? () => undefined : undefined}
        >
          {layers.map((layer) => (
            <Layer key={layer.id} {...layer} />
          ))}
        </GeoJSONSource>
      ))}
    </Map>
  );
}

/**
 * After a change of `mapStyle`, Android adds the sources again in hash order, which can draw the
 * route over the markers. Each style therefore gets a new map.
 */
export function NativeMapView(props: MapViewProps): ReactNode {
  const styleKey = useMemo(() => JSON.stringify(props.mapStyle), [props.mapStyle]);
  return <StyledMap key={styleKey} {...props} />;
}
