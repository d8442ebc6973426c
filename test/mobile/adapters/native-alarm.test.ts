import { setImmediate } from 'node:timers/promises';
import { setAudioModeAsync } from 'expo-audio';
import { Vibration } from 'react-native';
import { startAlarm } from '../../../mobile/src/adapters/native-alarm';
import { waitForWarning } from '../support/native-errors';

const mockPlayer = { play: jest.fn(), pause: jest.fn(), remove: jest.fn(), release: jest.fn() };
jest.mock('expo-audio', () => ({
  createAudioPlayer: () => mockPlayer,
  setAudioModeAsync: jest.fn(async () => undefined),
}));

test('loops its sound, also in silent mode', async () => {
  const stopAlarm = startAlarm();
  await setImmediate();
  stopAlarm();

  expect(setAudioModeAsync.mock.calls[0][0].playsInSilentMode).toBe(true);
  expect(mockPlayer.loop).toBe(true);
  expect(mockPlayer.play).toHaveBeenCalledTimes(1);
});

test('removes its player when stopped, so that a return to the foreground cannot resume it', async () => {
  const stopAlarm = startAlarm();
  await setImmediate();

  stopAlarm();

  expect(mockPlayer.remove).toHaveBeenCalledTimes(1);
});

test('stays silent when it is stopped before the audio session is ready', async () => {
  startAlarm()();
  await setImmediate();

  expect(mockPlayer.play).not.toHaveBeenCalled();
});

test('stops only when the last of two alarms is stopped', () => {
  const [stopFirstAlarm, stopSecondAlarm] = [startAlarm(), startAlarm()];

  stopFirstAlarm();
  expect(Vibration.cancel).not.toHaveBeenCalled();
  stopSecondAlarm();
  expect(Vibration.cancel).toHaveBeenCalledTimes(1);
});

test('vibrates when the audio session fails', async () => {
  setAudioModeAsync.mockRejectedValueOnce(new Error('Simulated audio session failure'));

  const stopAlarm = startAlarm();
  await waitForWarning();
  stopAlarm();

  expect(Vibration.vibrate).toHaveBeenCalledWith(expect.any(Array), true);
});
