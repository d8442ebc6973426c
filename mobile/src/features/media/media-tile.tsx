import { SECOND_MS } from '@dispatch/common/domain/durations';
import type { TFunction } from 'i18next';
import Clock from 'lucide-react-native/icons/clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import ImageIcon from 'lucide-react-native/icons/image';
import Play from 'lucide-react-native/icons/play';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatTimer } from '../../i18n/format';
import { Icon } from '../../ui/icon';
import { MaxFontScaleContext, Text } from '../../ui/text';
import { RADII, THEMES } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { useTheme } from '../../ui/use-theme';
import type { GalleryItem } from './gallery-item';
import { PrivateImage } from './private-image';

/** Dark enough for white text over a white photo. */
const OVERLAY_COLOR = 'rgba(6, 9, 15, 0.62)';

/** A tile has a fixed size. */
const TILE_MAX_FONT_SCALE = 1.3;

const STATE_ICONS = {
  waiting: Clock,
  uploading: CloudUpload,
  failed: TriangleAlert,
  arriving: CloudUpload,
};

interface MediaTileProps {
  item: GalleryItem;
  name: string;
  onOpen: () => void;
  onRemove?: () => void;
}

function formatState(t: TFunction, { state, percent }: GalleryItem): string | undefined {
  return state === 'ready' ? undefined : t(`media.state.${state}`, { replace: { percent } });
}

function TileContent({ item }: { item: GalleryItem }): ReactNode {
  const { t } = useTranslation();
  const { kind, state, durationMs, percent = 0, thumbnail } = item;
  const image = thumbnail && <PrivateImage source={thumbnail} />;
  if (state !== 'ready') {
    return (
      <>
        {image}
        <View style={[styles.centered, styles.overlay]}>
          <Icon icon={STATE_ICONS[state]} color="white" />
          <Text variant="caption" color="white" align="center" isTabular>
            {formatState(t, item)}
          </Text>
        </View>
        {state === 'uploading' && <View style={[styles.progress, { width: `${percent}%` }]} />}
      </>
    );
  }
  if (kind === 'video') {
    return (
      <View style={styles.centered}>
        <View style={styles.playBadge}>
          <Icon icon={Play} color="white" size={20} />
        </View>
        <Text variant="caption" color="white" isTabular>
          {durationMs ? formatTimer(Math.max(durationMs, SECOND_MS)) : t('media.kind.video')}
        </Text>
      </View>
    );
  }
  return (
    <View style={styles.centered}>
      <Icon icon={ImageIcon} color="white" />
      {image}
    </View>
  );
}

export function MediaTile({ item, name, onOpen, onRemove }: MediaTileProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.cell}>
      <Touchable
        aria-label={[name, formatState(t, item)].filter(Boolean).join(', ')}
        disabled={!item.source}
        onPress={onOpen}
        style={[
          styles.tile,
          item.state === 'failed' && { borderWidth: 3, borderColor: colors.danger },
        ]}
      >
        <MaxFontScaleContext value={TILE_MAX_FONT_SCALE}>
          <TileContent item={item} />
        </MaxFontScaleContext>
      </Touchable>
      {onRemove && (
        <Touchable
          aria-label={t('media.removeItem', { name })}
          onPress={onRemove}
          style={styles.removeButton}
        >
          <View style={styles.removeBadge}>
            <Icon icon={X} color="white" size={16} />
          </View>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { width: '33.33%', maxWidth: 148, padding: 4 },
  tile: {
    aspectRatio: 1,
    borderRadius: RADII.tile,
    overflow: 'hidden',
    backgroundColor: THEMES.dark.tints.neutral,
  },
  centered: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 4, padding: 4 },
  overlay: { backgroundColor: OVERLAY_COLOR },
  playBadge: { padding: 10, borderRadius: RADII.pill, backgroundColor: OVERLAY_COLOR },
  progress: {
    position: 'absolute',
    bottom: 0,
    height: 6,
    backgroundColor: THEMES.dark.colors.progress,
  },
  removeButton: { position: 'absolute', top: 0, right: 0, alignItems: 'flex-end', padding: 10 },
  removeBadge: { padding: 5, borderRadius: RADII.pill, backgroundColor: OVERLAY_COLOR },
});
