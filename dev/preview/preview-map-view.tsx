import type { MapOverlay, MapViewProps } from '@dispatch/mobile/src/features/map/map-view-props';
import { Asset } from 'expo-asset';
import { Map as MapLibreMap, type MapMouseEvent, setWorkerUrl } from 'maplibre-gl';
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';

setWorkerUrl('/maplibre/maplibre-gl-worker.mjs');

/** Half of the 44 dp hit box that MapLibre Native gives a pressable source. */
const HIT_RADIUS_PX = 22;

function serializeStyle({ mapStyle, overlays }: MapViewProps): string {
  const sources = overlays.map(({ id, data }) => [id, { type: 'geojson', data }]);
  return JSON.stringify({
    ...mapStyle,
    sources: { ...mapStyle.sources, ...Object.fromEntries(sources) },
    layers: [...mapStyle.layers, ...overlays.flatMap((overlay) => overlay.layers)],
  });
}

function findPressedFeatures(
  { target: map, point: { x, y } }: MapMouseEvent,
  overlays: MapOverlay[],
): GeoJSON.Feature[] {
  const layers = overlays
    .filter((overlay) => overlay.isPressable)
    .flatMap((overlay) => overlay.layers.map((layer) => layer.id));
  const features = map.queryRenderedFeatures(
    [
      [x - HIT_RADIUS_PX, y - HIT_RADIUS_PX],
      [x + HIT_RADIUS_PX, y + HIT_RADIUS_PX],
    ],
    { layers },
  );
  return features.filter((feature) => feature.source === features[0]?.source);
}

/** Renders the app's map props with maplibre-gl. Its data attributes are for browser tests. */
export function PreviewMapView(props: MapViewProps): ReactNode {
  const { camera, overlays } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<MapLibreMap>();
  const getProps = useEffectEvent(() => props);
  const styleJson = serializeStyle(props);

  useEffect(() => {
    const container = containerRef.current;
    if (!container) return;
    const instance = new MapLibreMap({
      container,
      style: JSON.parse(serializeStyle(getProps())),
      bounds: getProps().camera.bounds,
      attributionControl: false,
      dragRotate: false,
      fadeDuration: 0,
    });
    instance.setMissingStyleImageResolver(async (name) => {
      const assetId = getProps().images[name];
      if (!assetId) return;
      const { data } = await instance.loadImage(Asset.fromModule(assetId).uri);
      if (container.isConnected && !instance.hasImage(name)) instance.addImage(name, data);
    });
    instance.on('style.load', () => setMap(instance));
    instance.on('render', () => (container.dataset.mapState = 'busy'));
    instance.on('idle', () => (container.dataset.mapState = 'idle'));
    instance.on('click', (event) =>
      getProps().onPress(
        { lat: event.lngLat.lat, lng: event.lngLat.lng },
        findPressedFeatures(event, getProps().overlays),
      ),
    );
    instance.on('movestart', (event) => event.originalEvent && getProps().onUserMove());
    instance.on('moveend', () => {
      const { lat, lng } = instance.getCenter();
      const [southWest, northEast] = instance.getBounds().toArray();
      getProps().onMoveEnd?.({ center: { lat, lng }, bounds: [...southWest, ...northEast] });
    });
    return () => instance.remove();
  }, []);

  useEffect(() => void map?.setStyle(JSON.parse(styleJson)), [map, styleJson]);

  useEffect(() => {
    const fitCamera = (): void =>
      void map?.fitBounds(camera.bounds, {
        padding: camera.padding,
        duration: camera.durationMs,
        linear: true,
      });
    fitCamera();
    return map?.on('resize', fitCamera).unsubscribe;
  }, [map, camera]);

  return (
    <div
      ref={containerRef}
      data-testid="map"
      data-map-state="busy"
      data-overlays={JSON.stringify(
        Object.fromEntries(overlays.map(({ id, data }) => [id, data.features])),
      )}
      style={{ position: 'absolute', inset: 0 }}
    />
  );
}
