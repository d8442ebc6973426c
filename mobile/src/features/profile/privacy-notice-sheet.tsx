import Eye from 'lucide-react-native/icons/eye';
import IdCard from 'lucide-react-native/icons/id-card';
import MapPin from 'lucide-react-native/icons/map-pin';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { ModalSheet } from '../../ui/modal-sheet';
import { Text } from '../../ui/text';

const TOPICS = [
  { name: 'profile', icon: UserRound },
  { name: 'location', icon: MapPin },
  { name: 'photos', icon: IdCard },
  { name: 'audience', icon: Eye },
  { name: 'deletion', icon: Trash },
] as const;

/** Increase PRIVACY_NOTICE_VERSION when the meaning of these texts changes. */
export function PrivacyNoticeSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <ModalSheet title={t('privacy.title')} onClose={onClose}>
      {TOPICS.map(({ name, icon }) => (
        <Row key={name} gap={12} align="flex-start" style={{ paddingVertical: 2 }}>
          <IconTile icon={icon} tone="progress" size={40} />
          <Column flex={1}>
            <Text variant="label">{t(`privacy.${name}.title`)}</Text>
            <Text variant="secondary">{t(`privacy.${name}.message`)}</Text>
          </Column>
        </Row>
      ))}
    </ModalSheet>
  );
}
