import type { PhotoKind } from '@dispatch/common/api/verification';
import Camera from 'lucide-react-native/icons/camera';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import IdCard from 'lucide-react-native/icons/id-card';
import Images from 'lucide-react-native/icons/images';
import ScanFace from 'lucide-react-native/icons/scan-face';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from '../../app-context';
import type { PickRequest } from '../../services/media/media-device';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { IconButton } from '../../ui/icon-button';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { RADII } from '../../ui/tokens';
import { useIsLargeText } from '../../ui/use-is-large-text';
import { useTheme } from '../../ui/use-theme';
import { MediaProblemBanner } from '../media/media-problem-banner';
import { PrivateImage } from '../media/private-image';
import { useMediaPicker } from '../media/use-media-picker';

const PLACEHOLDER_ICONS = { id_photo: IdCard, selfie: ScanFace };

/** A selfie comes from the camera only, so that it shows who holds the phone. */
export function PhotoSlot({
  kind,
  isDisabled,
}: {
  kind: PhotoKind;
  isDisabled: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { tints } = useTheme();
  const isLargeText = useIsLargeText();
  const { account, device } = useServices();
  const draft = account.verificationDraft;
  const photo = useStore(draft.store, (state) => state.photos[kind]);
  const picker = useMediaPicker(([file]) => draft.setPhoto(kind, file));

  async function pickPhoto(request: PickRequest): Promise<void> {
    draft.store.setState({ isCameraOpen: true });
    await picker.pickMedia(request);
    draft.store.setState({ isCameraOpen: false });
  }

  return (
    <Card style={{ gap: 12 }}>
      <Row gap={12} isWrapping={isLargeText}>
        <Column
          align="center"
          justify="center"
          style={[styles.preview, { backgroundColor: tints.progress }]}
        >
          {photo ? (
            <PrivateImage
              source={{ uri: device.mediaFiles.getUri(photo.key), isConfidential: true }}
            />
          ) : (
            <Icon icon={PLACEHOLDER_ICONS[kind]} color="progress" size={40} />
          )}
        </Column>
        <Column style={isLargeText ? styles.textBelow : styles.textBeside}>
          <Row gap={6}>
            <Text variant="label">{t(`verification.${kind}.title`)}</Text>
            {photo && <Icon icon={CircleCheck} color="success" size={18} />}
          </Row>
          <Text variant="secondary">{t(`verification.${kind}.hint`)}</Text>
        </Column>
      </Row>
      <Row gap={8}>
        <Button
          label={t(`verification.${kind}.${photo ? 'retake' : 'take'}`)}
          icon={Camera}
          variant={photo ? 'outline' : 'progress'}
          size="small"
          onPress={() =>
            pickPhoto({ source: 'camera', kind: 'photo', isFrontCamera: kind === 'selfie' })
          }
          isLoading={picker.isPicking}
          isDisabled={isDisabled}
          style={{ flex: 1 }}
        />
        {kind === 'id_photo' && !photo && (
          <IconButton
            icon={Images}
            accessibilityLabel={t('verification.chooseFromLibrary')}
            onPress={() => pickPhoto({ source: 'library', kind: 'photo' })}
          />
        )}
        {photo && (
          <IconButton
            icon={Trash}
            accessibilityLabel={t(`verification.${kind}.remove`)}
            onPress={() => draft.setPhoto(kind, undefined)}
            isDisabled={isDisabled}
          />
        )}
      </Row>
      <MediaProblemBanner problem={picker.problem} />
    </Card>
  );
}

const styles = StyleSheet.create({
  textBeside: { flex: 1 },
  textBelow: { width: '100%' },
  preview: { width: 96, height: 76, borderRadius: RADII.tile, overflow: 'hidden' },
});
