import { Image, type ImageProps } from 'expo-image';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import type { MediaSource } from './gallery-item';

interface PrivateImageProps extends Omit<ImageProps, 'source' | 'style' | 'cachePolicy'> {
  source: MediaSource;
}

/** Fills its parent. It is never cached on disk, where it would outlive a sign-out. */
export function PrivateImage({
  source: { uri, headers, isConfidential },
  ...props
}: PrivateImageProps): ReactNode {
  const source = useMemo(() => ({ uri, headers }), [uri, headers]);
  return (
    <Image
      {...props}
      source={source}
      cachePolicy={isConfidential ? 'none' : 'memory'}
      style={StyleSheet.absoluteFill}
    />
  );
}
