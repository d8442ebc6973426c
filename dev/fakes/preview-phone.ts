import type { Session } from '@dispatch/common/api/auth';
import type { Services } from '@dispatch/mobile/src/services/create-services';
import type { DEMO_LOCATIONS } from '../demo-province/demo-locations';
import type { PhoneState, PhoneStore } from './phone-state';

/** The JSON in a preview window's `name`, which survives navigation and reloads. */
export interface PreviewPhoneConfig {
  name: string;
  apiUrl: string;
  /** Signs the phone in on its first launch. */
  session?: Session;
  state?: Partial<PhoneState>;
}

export interface ScreenInspector {
  setTextScale(scale: number): void;
  /** Clipped, overlapping, raw and low-contrast texts; small, unlabelled and unreachable actions. */
  findProblems(): string[];
}

export interface PreviewPhone {
  store: PhoneStore;
  services: Services;
  inspector: ScreenInspector;
}

export interface WorkbenchConfig {
  phones: (PreviewPhoneConfig & { number: string })[];
  locations: typeof DEMO_LOCATIONS;
}

declare global {
  interface Window {
    /** How the workbench and browser tests control a preview phone from outside. */
    previewPhone: PreviewPhone;
  }
}
