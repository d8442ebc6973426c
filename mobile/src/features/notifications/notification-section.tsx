import type { InboxNotification } from '@dispatch/common/api/notifications';
import { getNotificationText } from '@dispatch/common/texts/notification-texts';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getLanguage } from '../../i18n/get-language';
import { useDateFormat } from '../../i18n/use-date-format';
import { CardList, Section } from '../../ui/card';
import { IconTile } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { getNotificationAppearance } from './notification-appearance';
import { getNotificationPath } from './notification-paths';

interface NotificationSectionProps {
  title: string;
  notifications: InboxNotification[];
  isRead?: boolean;
}

export function NotificationSection({
  title,
  notifications,
  isRead,
}: NotificationSectionProps): ReactNode {
  const { i18n } = useTranslation();
  const { formatListTime } = useDateFormat();
  if (notifications.length === 0) return null;

  function renderRow(notification: InboxNotification): ReactNode {
    const { id, status, createdAt } = notification;
    const text = getNotificationText(notification, getLanguage(i18n));
    const { icon, tone } = getNotificationAppearance(notification);
    return (
      <ListRow
        key={id}
        leading={<IconTile icon={icon} tone={isRead ? 'neutral' : tone} />}
        title={text.title}
        // Every status has the same body, which a list of them would only repeat.
        subtitle={status ? undefined : text.body}
        onPress={() => router.navigate(getNotificationPath(notification))}
      >
        <Text variant="secondary">{formatListTime(createdAt)}</Text>
      </ListRow>
    );
  }

  return (
    <Section title={title}>
      <CardList>{notifications.map(renderRow)}</CardList>
    </Section>
  );
}
