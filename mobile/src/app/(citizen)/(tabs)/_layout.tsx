import History from 'lucide-react-native/icons/history';
import House from 'lucide-react-native/icons/house';
import MapIcon from 'lucide-react-native/icons/map';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAlertBadge } from '../../../features/alerts/use-alert-badge';
import { TabNavigator } from '../../../ui/tab-navigator';

export default function CitizenTabs(): ReactNode {
  const { t } = useTranslation();
  // Also stores the alerts for offline use before their tab is first opened.
  const alertBadge = useAlertBadge();
  return (
    <TabNavigator
      tabs={[
        { name: 'home', label: t('home.tab'), icon: House },
        { name: 'map', label: t('publicMap.tab'), icon: MapIcon },
        { name: 'alerts', label: t('alerts.title'), icon: Megaphone, badge: alertBadge },
        { name: 'hotlines', label: t('hotlines.title'), icon: Phone },
        { name: 'history', label: t('history.tab'), icon: History },
      ]}
    />
  );
}
