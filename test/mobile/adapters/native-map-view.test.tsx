import { fireEvent, render, screen } from '@testing-library/react-native';
import { NativeMapView } from '../../../mobile/src/adapters/native-map-view';

jest.mock('@maplibre/maplibre-react-native', () => ({
  Camera: 'Camera',
  GeoJSONSource: 'GeoJSONSource',
  Images: 'Images',
  Layer: 'Layer',
  Map: 'Map',
}));

const camera = { bounds: [125, 9, 126, 10], padding: { top: 8 }, durationMs: 200 };
const fitBounds = jest.fn();
const onPress = jest.fn();
const onUserMove = jest.fn();

function emitMapEvent(name, nativeEvent?) {
  fireEvent(screen.root, name, { nativeEvent });
}

beforeEach(() => {
  render(
    <NativeMapView overlays={[]} camera={camera} onPress={onPress} onUserMove={onUserMove} />,
    {
      createNodeMock: () => ({ fitBounds }),
    },
  );
});

test('moves the camera only once the style has loaded', () => {
  expect(fitBounds).not.toHaveBeenCalled();

  emitMapEvent('didFinishLoadingStyle');

  expect(fitBounds).toHaveBeenCalledWith(
    camera.bounds,
    expect.objectContaining({ padding: camera.padding }),
  );
});

test('reads a press as longitude first, with no features outside a source', () => {
  emitMapEvent('press', { lngLat: [125.5, 9.8] });

  expect(onPress).toHaveBeenCalledWith({ lat: 9.8, lng: 125.5 }, []);
});

test("reports the user's moves and not the camera's own", () => {
  emitMapEvent('regionWillChange', { userInteraction: false });
  emitMapEvent('regionWillChange', { userInteraction: true });

  expect(onUserMove).toHaveBeenCalledTimes(1);
});

test('creates a new map for a new style, which keeps the order of the layers', () => {
  const firstMap = screen.root;

  screen.rerender(<NativeMapView mapStyle={{ version: 8 }} overlays={[]} camera={camera} />);

  expect(screen.root === firstMap).toBe(false);
});
