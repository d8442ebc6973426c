import { useState } from 'react';
import { useServices, useUser } from '../../app-context';
import type { MediaFile, PickRequest } from '../../services/media/media-device';
import { type MediaProblem, pickAllowedMedia } from '../../services/media/pick-media';

interface MediaPickerControl {
  pickMedia(request: PickRequest): Promise<void>;
  /** True while the picker is open, and while a video is compressed. */
  isPicking: boolean;
  problem: MediaProblem | undefined;
}

/** `onPick` receives at least one file, and then owns the files. */
export function useMediaPicker(onPick: (files: MediaFile[]) => void): MediaPickerControl {
  const { device } = useServices();
  const user = useUser();
  const [isPicking, setIsPicking] = useState(false);
  const [problem, setProblem] = useState<MediaProblem>();

  async function pickMedia(request: PickRequest): Promise<void> {
    if (!user || isPicking) return;
    setProblem(undefined);
    setIsPicking(true);
    const selection = await pickAllowedMedia(device, user.id, request).finally(() =>
      setIsPicking(false),
    );
    setProblem(selection.problem);
    if (selection.files.length > 0) onPick(selection.files);
  }

  return { pickMedia, isPicking, problem };
}
