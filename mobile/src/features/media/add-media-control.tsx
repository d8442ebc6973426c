import { MAX_MEDIA_COUNT } from '@dispatch/common/domain/media-limits';
import type { LucideIcon } from 'lucide-react-native';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Video from 'lucide-react-native/icons/video';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { MediaFile, PickRequest } from '../../services/media/media-device';
import { Button } from '../../ui/button';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/use-theme';
import { MediaProblemBanner } from './media-problem-banner';
import { useMediaPicker } from './use-media-picker';

interface AddMediaControlProps {
  itemCount: number;
  onAdd: (files: MediaFile[]) => void;
  onPickerOpenChange?: (isOpen: boolean) => void;
}

export function AddMediaControl({
  itemCount,
  onAdd,
  onPickerOpenChange,
}: AddMediaControlProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { pickMedia, isPicking, problem } = useMediaPicker(onAdd);
  const [wasPressedWhileFull, setWasPressedWhileFull] = useState(false);
  const isFull = itemCount >= MAX_MEDIA_COUNT;
  const latestProblem = wasPressedWhileFull ? 'media_limit_reached' : problem;
  const isProblemSolved = latestProblem === 'media_limit_reached' && !isFull;

  async function addMedia(request: PickRequest): Promise<void> {
    setWasPressedWhileFull(isFull);
    if (isFull) return;
    onPickerOpenChange?.(true);
    await pickMedia(request);
    onPickerOpenChange?.(false);
  }

  function renderButton(label: string, icon: LucideIcon, request: PickRequest): ReactNode {
    return (
      <Button
        label={label}
        icon={icon}
        variant="outline"
        size="small"
        isDisabled={isPicking}
        style={styles.button}
        onPress={() => addMedia(request)}
      />
    );
  }

  const maxCount = MAX_MEDIA_COUNT - itemCount;
  return (
    <Column gap={8}>
      {!isProblemSolved && <MediaProblemBanner problem={latestProblem} />}
      {isPicking && (
        <Row gap={8} aria-live="polite">
          <ActivityIndicator color={colors.textSecondary} />
          <Text variant="secondary">{t('media.preparing')}</Text>
        </Row>
      )}
      <Row gap={8} isWrapping>
        {renderButton(t('media.camera'), Camera, { source: 'camera', kind: 'photo' })}
        {renderButton(t('media.kind.video'), Video, { source: 'camera', kind: 'video' })}
        {renderButton(t('media.library'), Images, { source: 'library', kind: 'any', maxCount })}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, minHeight: 56, paddingHorizontal: 8 } });
