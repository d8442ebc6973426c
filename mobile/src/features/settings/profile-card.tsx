import type { User } from '@dispatch/common/api/users';
import { formatPhoneNumber } from '@dispatch/common/domain/phone-number';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../ui/badge';
import { Card } from '../../ui/card';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { useIsLargeText } from '../../ui/use-is-large-text';
import { Avatar } from '../profile/avatar';
import { VerificationBadge } from '../verification/verification-badge';

export function ProfileCard({ user }: { user: User }): ReactNode {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <Card isPadded={false}>
      <ListRow
        leading={!isLargeText && <Avatar fullName={user.fullName} size={56} />}
        title={user.fullName ?? t('profile.noName')}
        subtitle={formatPhoneNumber(user.phone)}
        trailing={
          <Text variant="secondaryStrong" color="progress">
            {t('settings.edit')}
          </Text>
        }
        onPress={() => router.navigate('/profile')}
      >
        <Row style={{ marginTop: 6 }}>
          {user.role === 'citizen' ? (
            <VerificationBadge user={user} />
          ) : (
            <Badge label={t(`admin.role.${user.role}.name`)} tone="progress" />
          )}
        </Row>
      </ListRow>
    </Card>
  );
}
