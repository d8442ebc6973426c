import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PinPicker } from '../location/pin-picker';
import { PlaceSearchSheet } from './place-search-sheet';

/** The pin picker with a search for landmarks and pasted coordinates. */
export function StaffPinPicker(
  props: Omit<ComponentProps<typeof PinPicker>, 'search' | 'canUseOwnLocation'>,
): ReactNode {
  const { t } = useTranslation();
  return (
    <PinPicker
      {...props}
      canUseOwnLocation={false}
      search={{ label: t('calls.findPlace'), Sheet: PlaceSearchSheet }}
    />
  );
}
