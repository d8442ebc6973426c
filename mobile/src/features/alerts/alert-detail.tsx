import type { Alert } from '@dispatch/common/api/alerts';
import type { Coordinates } from '@dispatch/common/domain/coordinates';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, CardList } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { AlertAreaMap } from './alert-area-map';
import { SeverityRow } from './alert-summary';
import { useAlertTimeFormat } from './use-alert-time-format';

interface AlertDetailProps {
  alert: Alert;
  note?: string;
  hasEnded?: boolean;
  position?: Coordinates | null;
}

export function AlertDetail({ alert, note, hasEnded, position }: AlertDetailProps): ReactNode {
  const { t } = useTranslation();
  const formatAlertTime = useAlertTimeFormat();
  return (
    <>
      <Card style={{ gap: 12 }}>
        <SeverityRow alert={alert} note={note} hasEnded={hasEnded} />
        <Text role="heading" variant="heading">
          {alert.title}
        </Text>
        <Text selectable>{alert.body}</Text>
      </Card>
      <CardList>
        <AlertAreaMap alert={alert} position={position} />
        <ListRow
          leading={<Icon icon={MapPin} color="textSecondary" />}
          title={t('alerts.villageCount', { count: alert.villageCount })}
        />
        {!hasEnded && (
          <ListRow
            leading={<Icon icon={Clock} color="textSecondary" />}
            title={t('alerts.until', { time: formatAlertTime(alert.expiresAt) })}
          />
        )}
        <ListRow
          leading={<Icon icon={Megaphone} color="textSecondary" />}
          title={alert.sourceName ?? t('alerts.office')}
          subtitle={
            alert.publishedAt
              ? t('alerts.posted', { time: formatAlertTime(alert.publishedAt) })
              : undefined
          }
        />
      </CardList>
    </>
  );
}
