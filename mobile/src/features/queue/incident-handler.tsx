import type { Incident } from '@dispatch/common/api/incidents';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useUser } from '../../app-context';
import { Badge } from '../../ui/badge';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { getInitials } from '../profile/avatar';

export function HandlerBadge({ incident: { triage } }: { incident: Incident }): ReactNode {
  const { t } = useTranslation();
  const isHandling = useUser()?.id === triage?.handlerId;
  if (!triage?.handlerName) return null;
  return (
    <Badge
      icon={UserRound}
      label={isHandling ? t('queue.you') : t('queue.handledBy', { name: triage.handlerName })}
    />
  );
}

/** Lies under a row's icon, where it adds no line to the row. */
export function HandlerInitials({ incident: { triage } }: { incident: Incident }): ReactNode {
  const { t } = useTranslation();
  const isHandling = useUser()?.id === triage?.handlerId;
  const name = triage?.handlerName;
  if (!name) return null;
  const color = isHandling ? 'text' : 'textSecondary';
  return (
    <Row gap={2} justify="center" style={styles.initials}>
      <Icon icon={UserRound} color={color} size={12} />
      <Text
        aria-label={t('queue.handledBy', { name })}
        variant="caption"
        color={color}
        allowFontScaling={false}
      >
        {isHandling ? t('queue.you') : getInitials(name)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  initials: { position: 'absolute', left: 10, bottom: 17, width: 52 },
});
