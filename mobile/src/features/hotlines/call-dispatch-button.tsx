import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useOfficeNumbers } from '../../queries/hotline-queries';
import { Button, type ButtonProps } from '../../ui/button';
import { useCallNumber } from './use-call-number';

export function CallDispatchButton(props: Omit<ButtonProps, 'onPress' | 'icon'>): ReactNode {
  const callNumber = useCallNumber();
  const { dispatchNumber } = useOfficeNumbers();
  return <Button {...props} icon={Phone} onPress={() => callNumber(dispatchNumber)} />;
}
