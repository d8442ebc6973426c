import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { IconButton } from '../../ui/icon-button';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';

interface Step {
  accessibilityLabel: string;
  isDisabled: boolean;
  onPress: () => void;
}

interface SteppedValueRowProps {
  text: string;
  decrease: Step;
  increase: Step;
}

/** A value in words, for steps that are not counts: a time or a radius. */
export function SteppedValueRow({ text, decrease, increase }: SteppedValueRowProps): ReactNode {
  return (
    <Row gap={8}>
      <Text aria-live="polite" variant="label" style={{ flex: 1 }}>
        {text}
      </Text>
      <IconButton {...decrease} icon={Minus} />
      <IconButton {...increase} icon={Plus} />
    </Row>
  );
}
