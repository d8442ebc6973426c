import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';
import { Icon } from './icon';
import { ListRow } from './list-row';
import { Touchable } from './touchable';
import { useTheme } from './use-theme';

const ICONS = {
  radio: { selected: CircleCheck, unselected: Circle },
  checkbox: { selected: SquareCheck, unselected: Square },
};

interface ChoiceRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  role?: keyof typeof ICONS;
  isSelected: boolean;
  onPress: () => void;
}

/** One option of a CardList. */
export function ChoiceRow({
  role = 'radio',
  isSelected,
  onPress,
  ...row
}: ChoiceRowProps): ReactNode {
  const { tints } = useTheme();
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={isSelected && { backgroundColor: tints.progress }}
    >
      <ListRow
        {...row}
        trailing={
          <Icon
            icon={ICONS[role][isSelected ? 'selected' : 'unselected']}
            color={isSelected ? 'progress' : 'textSecondary'}
          />
        }
      />
    </Touchable>
  );
}
