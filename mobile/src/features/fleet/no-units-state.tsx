import { router } from 'expo-router';
import Ambulance from 'lucide-react-native/icons/ambulance';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { MessageState } from '../../ui/message-state';

export function AddUnitButton(): ReactNode {
  const { t } = useTranslation();
  return (
    <Button label={t('fleet.addUnit')} icon={Plus} onPress={() => router.navigate('/fleet/new')} />
  );
}

export function NoUnitsState({ children }: { children?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  return (
    <MessageState
      icon={Ambulance}
      title={t('fleet.noUnitsTitle')}
      message={t('fleet.noUnitsMessage')}
    >
      {children}
    </MessageState>
  );
}
