import type { Coordinates } from '@dispatch/common/domain/coordinates';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../app-context';
import { Button } from '../../ui/button';
import { usePosition } from './use-position';

export function OwnLocationButton({
  onSelect,
}: {
  onSelect: (coordinates: Coordinates) => void;
}): ReactNode {
  const { t } = useTranslation();
  const { positionWatcher } = useServices();
  const { permission, fix } = usePosition();
  const isGranted = permission === 'granted';
  const unavailableKey = isGranted ? 'location.locating' : 'location.allow';
  return (
    <Button
      label={t(fix ? 'location.useOwn' : unavailableKey)}
      icon={LocateFixed}
      variant="outline"
      size="small"
      isDisabled={isGranted && !fix}
      onPress={() => (fix ? onSelect(fix) : positionWatcher.requestPermission())}
    />
  );
}
