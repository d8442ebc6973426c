import type { Bounds, Coordinates } from '@dispatch/common/domain/coordinates';
import type { LayerSpecification, StyleSpecification } from '@maplibre/maplibre-react-native';
import type { Feature, FeatureCollection } from 'geojson';

/** A GeoJSON source and the layers that draw it. Each layer's `source` is `id`. */
export interface MapOverlay {
  id: string;
  data: FeatureCollection;
  layers: LayerSpecification[];
  /** Its features are passed to `onPress`. */
  isPressable?: boolean;
}

export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface MapCamera {
  bounds: Bounds;
  padding: MapPadding;
  durationMs: number;
}

export interface MapViewport {
  center: Coordinates;
  bounds: Bounds;
}

/** A map adapter only renders these props. It decides nothing about what is drawn. */
export interface MapViewProps {
  mapStyle: StyleSpecification;
  /** Asset ids by image name. */
  images: Record<string, number>;
  /** Bottom to top. The list of ids must not change while the map is mounted. */
  overlays: MapOverlay[];
  /** The map moves whenever this object changes. */
  camera: MapCamera;
  /** `features` are those of the topmost pressable overlay under the finger. */
  onPress(coordinates: Coordinates, features: Feature[]): void;
  onUserMove(): void;
  onMoveEnd?(viewport: MapViewport): void;
}
