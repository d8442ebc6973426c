import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import { ListRow } from './list-row';
import { Touchable } from './touchable';
import { useTheme } from './use-theme';

const MARK_SIZE = 24;
const MARK_RADII = { radio: MARK_SIZE / 2, checkbox: 7 };

interface ChoiceRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  role?: keyof typeof MARK_RADII;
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
  const { colors, tints } = useTheme();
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
          <View
            style={[
              styles.mark,
              { borderRadius: MARK_RADII[role] },
              isSelected
                ? { backgroundColor: colors.progress, borderColor: colors.progress }
                : { borderColor: colors.textSecondary },
            ]}
          >
            {isSelected && <Icon icon={Check} color="onFill" size={18} />}
          </View>
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  mark: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
  },
});
