import type { MediaKind } from '@dispatch/common/api/media';
import ImageOff from 'lucide-react-native/icons/image-off';
import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useNativeViews } from '../../app-context';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SCREEN_MARGIN, THEMES } from '../../ui/tokens';
import type { MediaSource } from './gallery-item';
import { PrivateImage } from './private-image';
import { ZoomableView } from './zoomable-view';

export interface ViewerItem {
  kind: MediaKind;
  source: MediaSource;
  /** Shown while a photo loads. */
  thumbnail?: MediaSource;
}

interface ViewerPageProps {
  item: ViewerItem;
  onSwipe: (step: number) => void;
}

export function ViewerPage({ item, onSwipe }: ViewerPageProps): ReactNode {
  const { t } = useTranslation();
  const { VideoPlayer } = useNativeViews();
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');
  const handleError = useCallback(() => setStatus('failed'), []);

  if (status === 'failed') {
    return (
      <Column flex={1} gap={16} align="center" justify="center" style={styles.failure}>
        <Icon icon={ImageOff} color="white" size={40} />
        <Text role="alert" color="white" align="center">
          {t('media.loadFailed')}
        </Text>
        <Button label={t('common.retry')} variant="outline" onPress={() => setStatus('loading')} />
      </Column>
    );
  }
  if (item.kind === 'video') return <VideoPlayer source={item.source} onError={handleError} />;
  return (
    <ZoomableView onSwipe={onSwipe}>
      {status === 'loading' && (
        <>
          {item.thumbnail && <PrivateImage source={item.thumbnail} contentFit="contain" />}
          <ActivityIndicator
            aria-label={t('common.loading')}
            size="large"
            color={THEMES.dark.colors.white}
            style={StyleSheet.absoluteFill}
          />
        </>
      )}
      <PrivateImage
        source={item.source}
        accessibilityLabel={t('media.kind.photo')}
        contentFit="contain"
        allowDownscaling={false}
        onLoad={() => setStatus('loaded')}
        onError={handleError}
      />
    </ZoomableView>
  );
}

const styles = StyleSheet.create({ failure: { padding: SCREEN_MARGIN } });
