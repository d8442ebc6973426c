import type { AlertArea } from '@dispatch/common/domain/alert-area';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAlertReach } from '../../queries/alert-queries';
import { IconTile } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';

const MAX_NAMED_MUNICIPALITIES = 3;

export function ReachRow({ area }: { area: AlertArea }): ReactNode {
  const { t } = useTranslation();
  const { data: reach, isError, refetch } = useAlertReach(area);
  const reachIcon = <IconTile icon={Users} tone="progress" />;
  const warningIcon = <IconTile icon={TriangleAlert} tone="warning" />;
  if (isError) {
    return (
      <ListRow
        leading={warningIcon}
        title={t('alertDesk.reach.failed')}
        subtitle={t('common.retry')}
        onPress={refetch}
      />
    );
  }
  if (!reach) return <ListRow leading={reachIcon} title={t('alertDesk.reach.counting')} />;
  const { villageCount, municipalities } = reach;
  if (villageCount === 0) {
    return (
      <ListRow
        leading={warningIcon}
        title={t('alertDesk.reach.none')}
        subtitle={t('alertDesk.reach.noneHint')}
      />
    );
  }
  return (
    <ListRow
      leading={reachIcon}
      title={t('alertDesk.reach.villages', { count: villageCount })}
      subtitle={
        municipalities.length > MAX_NAMED_MUNICIPALITIES
          ? t('alertDesk.reach.municipalities', { municipalityCount: municipalities.length })
          : municipalities.join(', ')
      }
    />
  );
}
