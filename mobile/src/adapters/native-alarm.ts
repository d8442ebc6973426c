import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Vibration } from 'react-native';
import alarmSound from '../../assets/sounds/alarm.wav';
import type { Unsubscribe } from '../services/device';

const VIBRATION_PATTERN_MS = [0, 800, 1200];

let player: AudioPlayer | undefined;
let activeAlarmCount = 0;

async function playSound(): Promise<void> {
  await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' });
  if (activeAlarmCount === 0) return;
  player ??= createAudioPlayer(alarmSound);
  player.loop = true;
  player.play();
}

export function startAlarm(): Unsubscribe {
  if (++activeAlarmCount === 1) {
    Vibration.vibrate(VIBRATION_PATTERN_MS, true);
    playSound().catch((error: Error) => console.warn('Alarm playback failed', error));
  }
  return () => {
    if (--activeAlarmCount > 0) return;
    Vibration.cancel();
    // On a return to the foreground, expo-audio resumes a player that it paused in the background,
    // even after pause(). It does not resume one that was removed.
    player?.pause();
    player?.remove();
    player?.release();
    player = undefined;
  };
}
