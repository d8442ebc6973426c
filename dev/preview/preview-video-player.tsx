import type { VideoPlayerProps } from '@dispatch/mobile/src/features/media/gallery-item';
import { type ReactNode, useEffect, useState } from 'react';

/** A video element cannot send headers, so this downloads the file first. */
export function PreviewVideoPlayer({ source, onError }: VideoPlayerProps): ReactNode {
  const { uri, headers } = source;
  const [objectUrl, setObjectUrl] = useState<string>();
  useEffect(() => {
    fetch(uri, { headers })
      .then(async (response) => setObjectUrl(URL.createObjectURL(await response.blob())))
      .catch(onError);
  }, [uri, headers, onError]);
  return (
    <video
      src={objectUrl}
      controls
      autoPlay
      muted
      onError={onError}
      style={{ flex: 1, minHeight: 0 }}
    />
  );
}
