import type { ReactNode } from 'react';
import { Switch, View } from 'react-native';
import { ListRow } from './list-row';
import { Touchable } from './touchable';
import { useTheme } from './use-theme';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({ value, onChange, isDisabled, ...row }: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
    >
      <ListRow
        {...row}
        trailing={
          // The row is the control: the switch alone is smaller than a touch target.
          <View aria-hidden style={{ pointerEvents: 'none' }}>
            <Switch
              value={value}
              disabled={isDisabled}
              thumbColor={colors.white}
              trackColor={{ false: colors.textSecondary, true: colors.success }}
              ios_backgroundColor={colors.textSecondary}
            />
          </View>
        }
      />
    </Touchable>
  );
}
