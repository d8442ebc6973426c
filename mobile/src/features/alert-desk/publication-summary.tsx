import type { AlertRequest } from '@dispatch/common/api/alerts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../ui/card';
import { IconTile } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { SEVERITY_APPEARANCES } from '../alerts/alert-appearance';
import { useAlertTimeFormat } from '../alerts/use-alert-time-format';
import { ReachRow } from './reach-row';

export function PublicationSummary({ request }: { request: AlertRequest }): ReactNode {
  const { t } = useTranslation();
  const formatAlertTime = useAlertTimeFormat();
  const { severity, centerLat, centerLng, radiusKm, polygons } = request;
  const expiryText = t('alerts.until', { time: formatAlertTime(request.expiresAt) });
  return (
    <CardList>
      <ListRow
        leading={<IconTile {...SEVERITY_APPEARANCES[severity]} />}
        title={request.title}
        subtitle={`${t(`alerts.severity.${severity}`)} · ${expiryText}`}
      />
      <ReachRow area={{ centerLat, centerLng, radiusKm, polygons }} />
    </CardList>
  );
}
