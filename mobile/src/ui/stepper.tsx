import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, useWindowDimensions, View } from 'react-native';
import { IconButton } from './icon-button';
import { Row } from './layout';
import { Text } from './text';
import { TARGET_SIZES, TEXT_STYLES } from './tokens';
import { useTheme } from './use-theme';

const INPUT_WIDTH = 68;

interface StepperProps {
  label: string;
  /** Null for no answer. */
  value: number | null;
  max: number;
  onChange: (value: number | null) => void;
}

/** A count that can be stepped or typed. Stepping below one clears it. */
export function Stepper({ label, value, max, onChange }: StepperProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const count = value ?? 0;
  const setCount = (newCount: number): void =>
    onChange(newCount > 0 ? Math.min(newCount, max) : null);
  return (
    <Row gap={8} justify="space-between" isWrapping>
      <Text variant="secondaryStrong">{label}</Text>
      <Row>
        <IconButton
          icon={Minus}
          accessibilityLabel={t('common.decrease', { label })}
          isDisabled={count === 0}
          onPress={() => setCount(count - 1)}
        />
        <View style={{ width: INPUT_WIDTH * fontScale }}>
          <TextInput
            aria-label={label}
            value={String(value ?? '')}
            placeholder="?"
            placeholderTextColor={colors.textSecondary}
            keyboardType="number-pad"
            selectTextOnFocus
            onChangeText={(text) => setCount(Number(text.replace(/\D/g, '')))}
            style={[styles.input, { color: colors.text }]}
          />
        </View>
        <IconButton
          icon={Plus}
          accessibilityLabel={t('common.increase', { label })}
          isDisabled={count === max}
          onPress={() => setCount(count + 1)}
        />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  input: {
    ...TEXT_STYLES.heading,
    width: '100%',
    minHeight: TARGET_SIZES.small,
    padding: 0,
    textAlign: 'center',
  },
});
