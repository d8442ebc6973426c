import { NativeVideoPlayer } from '@dispatch/mobile/src/adapters/native-video-player';
import { render } from '@testing-library/react-native';
import { EventEmitter } from 'expo';
import { useVideoPlayer } from 'expo-video';

jest.mock('expo-video', () => ({ useVideoPlayer: jest.fn(), VideoView: () => null }));

const source = { uri: 'https://office.example/media/1', headers: { Authorization: 'Bearer t' } };

function renderPlayer() {
  const player = new EventEmitter();
  const onError = jest.fn();
  useVideoPlayer.mockReturnValue(player);
  render(<NativeVideoPlayer source={source} onError={onError} />);
  return { player, onError };
}

test('gives the player the authorization header', () => {
  renderPlayer();

  expect(useVideoPlayer).toHaveBeenCalledWith(source, expect.any(Function));
});

test.each([
  ['error', 1],
  ['loading', 0],
])('for the status %s calls onError %d times', (status, callCount) => {
  const { player, onError } = renderPlayer();

  player.emit('statusChange', { status });

  expect(onError).toHaveBeenCalledTimes(callCount);
});
