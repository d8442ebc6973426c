import type { Coordinates } from '@dispatch/common/domain/coordinates';
import { HOUR_MS } from '@dispatch/common/domain/durations';
import type { ReportType } from '@dispatch/common/domain/incident-type';
import type { StoreApi } from 'zustand/vanilla';
import type { Device } from '../device';
import type { MediaFile } from '../media/media-device';
import type { SessionManager } from '../session-manager';

/** An older draft describes another emergency, and its pin would send help to the wrong place. */
export const MAX_DRAFT_AGE_MS = 12 * HOUR_MS;

/** Validation removes the texts that are empty. */
export interface ReportDetails {
  isReporterAtScene: boolean;
  /** Null until the reporter sets it. At the scene, null stands for the phone's position. */
  pin: Coordinates | null;
  contactName?: string;
  contactPhone?: string;
  description?: string;
  peopleAffected: number | null;
}

interface ReportDraftState {
  type: ReportType | null;
  values: ReportDetails;
  files: MediaFile[];
  /** Still true at a launch if Android terminated the app behind the camera. */
  isPickerOpen: boolean;
  updatedAtMs: number;
}

/** The one report that the user is writing. It is saved on every change. */
export interface ReportDraft {
  store: StoreApi<ReportDraftState>;
  updateDraft(changes: Partial<ReportDraftState>): void;
  removeFile(key: string): void;
  /** Leaves the files to their new owner. */
  clearDraft(): void;
  /** Also deletes the files. */
  discardDraft(): void;
}

const EMPTY_DRAFT: ReportDraftState = {
  type: null,
  values: {
    isReporterAtScene: true,
    pin: null,
    contactName: '',
    contactPhone: '',
    description: '',
    peopleAffected: null,
  },
  files: [],
  isPickerOpen: false,
  updatedAtMs: 0,
};

export function hasDraftContent({ values, files }: ReportDraftState): boolean {
  const { pin, contactName, contactPhone, description, peopleAffected } = values;
  return (
    files.length > 0 || [pin, contactName, contactPhone, description, peopleAffected].some(Boolean)
  );
}

export function createReportDraft(
  session: SessionManager,
  { mediaFiles, lifecycle }: Device,
): ReportDraft {
  const store = session.createAccountStore('report-draft', EMPTY_DRAFT);
  const clearDraft = (): void => store.setState(EMPTY_DRAFT);

  function discardDraft(): void {
    const { files } = store.getState();
    clearDraft();
    for (const { key } of files) mediaFiles.deleteFile(key);
  }

  function discardExpiredDraft(): void {
    const { type, updatedAtMs } = store.getState();
    if (type && Date.now() - updatedAtMs > MAX_DRAFT_AGE_MS) discardDraft();
  }

  lifecycle.onForegroundChange(discardExpiredDraft);
  session.onTokenChange(discardExpiredDraft);
  discardExpiredDraft();

  return {
    store,
    updateDraft: (changes) => store.setState({ ...changes, updatedAtMs: Date.now() }),
    removeFile(key) {
      store.setState(({ files }) => ({ files: files.filter((file) => file.key !== key) }));
      mediaFiles.deleteFile(key);
    },
    clearDraft,
    discardDraft,
  };
}
