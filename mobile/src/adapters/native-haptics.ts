import * as Haptics from 'expo-haptics';
import type { HapticEffect } from '../services/device';

const EFFECTS: Record<HapticEffect, () => Promise<void>> = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export function playHaptic(effect: HapticEffect): void {
  EFFECTS[effect]().catch((error: Error) => console.warn(`Haptic effect ${effect} failed`, error));
}
