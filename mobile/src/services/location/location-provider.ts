import type { PositionReport } from '@dispatch/common/api/units';
import type { Coordinates } from '@dispatch/common/domain/coordinates';
import type { PermissionState, Unsubscribe } from '../device';

export interface Fix extends PositionReport {
  accuracyM: number | null;
  isMocked: boolean;
}

export interface LocationSettings {
  /** The phone's own location switch. */
  isEnabled: boolean;
  /** False for an approximate permission, which also counts as granted. */
  isPrecise: boolean;
  /** True where battery saving may delay background fixes unless the user exempts the app. */
  hasBatteryOptimization: boolean;
}

export interface LocationProvider {
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
  getSettings(): Promise<LocationSettings>;
  /** Asks the user to turn on the phone's location switch. */
  requestServices(): Promise<void>;
  getLastKnownFix(maxAgeMs: number): Promise<Fix | null>;
  /** Foreground only. May never call `listener`. */
  watchPosition(listener: (fix: Fix) => void): Unsubscribe;
  /**
   * Must be called synchronously at launch, before the root component is registered. Calls of
   * `handleFixes` may overlap, and `fixes` may be empty or out of order.
   */
  defineBackgroundTask(handleFixes: (fixes: Fix[]) => Promise<void>): void;
  /** Android and iOS reject this while the app is in the background. */
  startBackgroundUpdates(notification: { title: string; body: string }): Promise<void>;
  stopBackgroundUpdates(): Promise<void>;
  /** The URL that opens the phone's maps app at `destination`. */
  getNavigationUrl(destination: Coordinates): string;
}
