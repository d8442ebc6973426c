import type { LocationProvider } from './location/location-provider';
import type { MediaFiles, MediaPicker } from './media/media-device';
import type { NotificationProvider } from './notifications/notification-provider';

export type Unsubscribe = () => void;

/** `blocked` means that the system no longer shows its prompt, so only Settings can grant it. */
export type PermissionState = 'undetermined' | 'granted' | 'denied' | 'blocked';

/** Synchronous: a value is stored when `set` returns. `set` throws when the disk is full. */
export interface KeyValueStorage {
  getString(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): void;
  getAllKeys(): string[];
}

export interface TokenStorage {
  readToken(): string | null;
  writeToken(token: string): void;
  deleteToken(): Promise<void>;
}

interface SocketListeners {
  onOpen(): void;
  onMessage(data: string): void;
  onClose(code?: number): void;
}

export interface Network {
  fetch: typeof fetch;
  openSocket(url: string, listeners: SocketListeners): { send(data: string): void; close(): void };
  /** Also called for a switch of network, and when data resumes. The server may still be unreachable. */
  onConnectionChange(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface AppLifecycle {
  isForeground(): boolean;
  onForegroundChange(listener: (isForeground: boolean) => void): Unsubscribe;
  /** Android's Back button calls `listener` instead of navigating. */
  interceptBackPress(listener?: () => void): Unsubscribe;
}

/** Opens other apps. Each method rejects when the phone has no app for it. */
export interface AppLauncher {
  openUrl(url: string): Promise<void>;
  openSettings(): Promise<void>;
  /** Opens a prefilled message. Resolving does not mean that the user sent it. */
  composeSms(phone: string, text: string): Promise<void>;
  /** Downloads a file and opens the system's share sheet for it. */
  shareCsv(file: { url: string; headers: Record<string, string>; fileName: string }): Promise<void>;
}

export type HapticEffect = 'selection' | 'impact' | 'success' | 'error';

/** Everything that the app needs from the phone. */
export interface Device {
  createId(): string;
  /** Encrypted. */
  privateStorage: KeyValueStorage;
  /** For data that is not personal. It outlives a sign-out. */
  publicStorage: KeyValueStorage;
  tokenStorage: TokenStorage;
  network: Network;
  lifecycle: AppLifecycle;
  location: LocationProvider;
  mediaPicker: MediaPicker;
  mediaFiles: MediaFiles;
  launcher: AppLauncher;
  notifications: NotificationProvider;
  /** Android pauses these timers in the background. Services use the Scheduler instead. */
  startTimer(callback: () => void, delayMs: number): Unsubscribe;
  /** The screen stays on until every caller has called the returned function. */
  keepScreenAwake(): Unsubscribe;
  /** Sounds and vibrates, also in silent mode, until every caller has called the returned function. */
  startAlarm(): Unsubscribe;
  playHaptic(effect: HapticEffect): void;
}
