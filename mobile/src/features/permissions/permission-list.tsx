import type { Role } from '@dispatch/common/api/users';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Check from 'lucide-react-native/icons/check';
import MapPin from 'lucide-react-native/icons/map-pin';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { CardList } from '../../ui/card';
import { IconTile } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { listPermissionNames, type PermissionName } from './permission-names';
import { usePermission } from './use-permission';

const ICONS = { location: MapPin, notifications: BellRing };

interface PermissionListProps {
  role: Role;
  /** False on a screen whose main action requests every permission. */
  hasButtons?: boolean;
}

function PermissionRow({
  name,
  role,
  hasButtons = true,
}: PermissionListProps & { name: PermissionName }): ReactNode {
  const { t } = useTranslation();
  const { state, requestPermission } = usePermission(name);
  const isGranted = state === 'granted';
  const isMissing = hasButtons && state !== undefined && !isGranted;
  return (
    <Row gap={12} align="flex-start" style={{ padding: 16 }}>
      <IconTile icon={ICONS[name]} tone={isGranted ? 'success' : 'progress'} size={40} />
      <Column flex={1} gap={4}>
        <Row gap={8} justify="space-between" isWrapping>
          <Text variant="label">{t(`permissions.${name}.title`)}</Text>
          {isGranted && <Badge label={t('permissions.granted')} tone="success" icon={Check} />}
          {isMissing && (
            <Badge label={t('permissions.missing')} tone="warning" icon={TriangleAlert} />
          )}
        </Row>
        <Text variant="secondary">
          {t(`permissions.${name}.${role === 'citizen' ? role : 'staff'}`)}
        </Text>
        {isMissing && (
          <Button
            label={t(
              state === 'blocked' ? 'permissions.openSettings' : `permissions.${name}.allow`,
            )}
            variant="progress"
            size="small"
            onPress={requestPermission}
            style={{ marginTop: 8 }}
          />
        )}
      </Column>
    </Row>
  );
}

/** Explains each permission that `role` needs, and shows its state. */
export function PermissionList(props: PermissionListProps): ReactNode {
  return (
    <CardList>
      {listPermissionNames(props.role).map((name) => (
        <PermissionRow key={name} name={name} {...props} />
      ))}
    </CardList>
  );
}
