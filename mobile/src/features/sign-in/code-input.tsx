import { CODE_LENGTH } from '@dispatch/common/api/auth';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { type ColorName, RADII } from '../../ui/tokens';
import { useTheme } from '../../ui/use-theme';

interface CodeInputProps {
  code: string;
  isInvalid: boolean;
  onChange: (code: string) => void;
}

/** One invisible input covers the boxes, so autofill, paste and screen readers see one field. */
export function CodeInput({ code, isInvalid, onChange }: CodeInputProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();

  function getBorderColor(index: number): ColorName {
    if (isInvalid) return 'danger';
    return index === code.length ? 'progress' : 'border';
  }

  return (
    <View style={styles.container}>
      <Row aria-hidden gap={8} align="stretch">
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              { backgroundColor: colors.surface, borderColor: colors[getBorderColor(index)] },
            ]}
          >
            <Text variant="title">{code[index]}</Text>
          </View>
        ))}
      </Row>
      <TextInput
        aria-label={t('signIn.codeLabel')}
        value={code}
        // maxLength would cut a pasted "123 456" before its space is removed.
        onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
        keyboardType="number-pad"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        allowFontScaling={false}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { maxWidth: 420 },
  box: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 64,
    borderWidth: 2,
    borderRadius: RADII.tile,
  },
  // iOS sends no touches to a view whose opacity is under 0.01.
  input: { opacity: 0.02, color: 'transparent' },
});
