import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { FieldError } from './field-error';
import { Icon } from './icon';
import { Column } from './layout';
import { Text } from './text';
import { RADII, TARGET_SIZES } from './tokens';
import { Touchable } from './touchable';
import { useTheme } from './use-theme';

interface SelectFieldProps {
  label: string;
  isLabelHidden?: boolean;
  value: string | undefined;
  placeholder: string;
  error?: string;
  isInvalid?: boolean;
  onPress: () => void;
}

/** Looks like a TextField, and opens a picker. */
export function SelectField({
  label,
  isLabelHidden,
  value,
  placeholder,
  error,
  isInvalid = Boolean(error),
  onPress,
}: SelectFieldProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Column gap={6}>
      {!isLabelHidden && <Text variant="secondaryStrong">{label}</Text>}
      <Touchable
        aria-label={value ? `${label}: ${value}` : label}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        style={[
          styles.frame,
          {
            backgroundColor: colors.surface,
            borderColor: isInvalid ? colors.danger : colors.border,
          },
        ]}
      >
        <Text color={value ? 'text' : 'textSecondary'} style={styles.value}>
          {value ?? placeholder}
        </Text>
        <Icon icon={ChevronDown} color="textSecondary" size={20} />
      </Touchable>
      <FieldError message={error} />
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TARGET_SIZES.medium,
    paddingLeft: 16,
    paddingRight: 10,
    borderWidth: 1.5,
    borderRadius: RADII.button,
  },
  value: { flex: 1, fontSize: 17 },
});
