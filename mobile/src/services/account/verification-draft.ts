import { PHOTO_KINDS, type PhotoKind } from '@dispatch/common/api/verification';
import type { StoreApi } from 'zustand/vanilla';
import { submitVerification } from '../api/account-endpoints';
import { uploadFile } from '../api/upload-file';
import type { MediaFile } from '../media/media-device';
import type { AccountDependencies } from './account-dependencies';

interface VerificationDraftState {
  photos: Partial<Record<PhotoKind, MediaFile>>;
  /** Still true at a launch when Android terminated the app behind the camera. */
  isCameraOpen: boolean;
}

const EMPTY_DRAFT: VerificationDraftState = { photos: {}, isCameraOpen: false };

export interface VerificationDraft {
  store: StoreApi<VerificationDraftState>;
  /** Deletes the file that `file` replaces. */
  setPhoto(kind: PhotoKind, file: MediaFile | undefined): void;
  /** `fraction` runs from 0 to 1. On success the photos are deleted from the phone. */
  submitPhotos(onProgress?: (fraction: number) => void): Promise<void>;
}

export function createVerificationDraft(dependencies: AccountDependencies): VerificationDraft {
  const { api, device, session } = dependencies;
  const store = session.createAccountStore('verification-draft', EMPTY_DRAFT);

  function setPhoto(kind: PhotoKind, file: MediaFile | undefined): void {
    const { photos } = store.getState();
    const replacedFile = photos[kind];
    store.setState({ photos: { ...photos, [kind]: file } });
    if (replacedFile) device.mediaFiles.deleteFile(replacedFile.key);
  }

  function deletePhotos(): void {
    for (const kind of PHOTO_KINDS) if (store.getState().photos[kind]) setPhoto(kind, undefined);
  }

  // This also covers a submission whose response was lost, and a verification in person.
  session.store.subscribe((current) => {
    const user = current?.user;
    if (user?.verification === 'verified' || user?.reviewReason === 'photos') deletePhotos();
  });
  session.onExpiry(deletePhotos);

  return {
    store,
    setPhoto,
    async submitPhotos(onProgress) {
      for (const [index, kind] of PHOTO_KINDS.entries()) {
        const file = store.getState().photos[kind];
        if (!file) continue;
        await uploadFile(dependencies, `/me/verification-photos/${kind}`, file, {
          onProgress: (fraction) => onProgress?.((index + fraction) / PHOTO_KINDS.length),
        });
      }
      session.updateUser(await submitVerification(api));
    },
  };
}
