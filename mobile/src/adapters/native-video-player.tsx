import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import type { ReactNode } from 'react';
import type { VideoPlayerProps } from '../features/media/gallery-item';

export function NativeVideoPlayer({ source, onError }: VideoPlayerProps): ReactNode {
  const player = useVideoPlayer(source, (createdPlayer) => createdPlayer.play());
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') onError();
  });
  return (
    <VideoView
      player={player}
      contentFit="contain"
      nativeControls
      // The viewer already fills the screen, and on iOS it can cover the system's own player.
      fullscreenOptions={{ enable: false }}
      style={{ flex: 1 }}
    />
  );
}
