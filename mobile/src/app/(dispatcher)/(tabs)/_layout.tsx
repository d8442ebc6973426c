import Ambulance from 'lucide-react-native/icons/ambulance';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import List from 'lucide-react-native/icons/list';
import Megaphone from 'lucide-react-native/icons/megaphone';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatcherBadges } from '../../../features/shell/use-dispatcher-badges';
import { TabNavigator } from '../../../ui/tab-navigator';

export default function DispatcherTabs(): ReactNode {
  const { t } = useTranslation();
  const badges = useDispatcherBadges();
  return (
    <TabNavigator
      tabs={[
        { name: 'queue', label: t('queue.title'), icon: List, badge: badges.queue },
        { name: 'units', label: t('units.title'), icon: Ambulance },
        { name: 'alert-desk', label: t('alerts.title'), icon: Megaphone, badge: badges.alerts },
        { name: 'reports', label: t('statistics.title'), icon: ChartColumn },
        { name: 'admin', label: t('admin.title'), icon: SlidersHorizontal, badge: badges.admin },
      ]}
    />
  );
}
