import { type ReactNode, type Ref, useState } from 'react';
import { type Control, type FieldValues, type Path, useController } from 'react-hook-form';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { FieldError } from './field-error';
import { Column, Row } from './layout';
import { Text } from './text';
import { FONTS, RADII, TARGET_SIZES } from './tokens';
import { useTheme } from './use-theme';

interface TextFieldProps extends TextInputProps {
  label: string;
  /** For a search field, whose placeholder says what it is. A screen reader still reads `label`. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  /** For one of several fields that share an error message. */
  isInvalid?: boolean;
  /** Shown inside the frame, under the text. */
  counter?: string;
  leading?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  isInvalid = Boolean(error),
  counter,
  leading,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactNode {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.progress : colors.border;
  return (
    <Column gap={6}>
      {!isLabelHidden && <Text variant="secondaryStrong">{label}</Text>}
      <Column
        style={[
          styles.frame,
          {
            backgroundColor: colors.surface,
            borderColor: isInvalid ? colors.danger : validBorderColor,
          },
        ]}
      >
        <Row>
          {leading && <View style={styles.leading}>{leading}</View>}
          <TextInput
            {...props}
            aria-label={label}
            placeholderTextColor={colors.textSecondary}
            onFocus={(event) => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            style={[
              styles.input,
              props.multiline && styles.multiline,
              { color: colors.text },
              style,
            ]}
          />
        </Row>
        {counter ? (
          <Text variant="secondary" align="right" isTabular style={styles.counter}>
            {counter}
          </Text>
        ) : null}
      </Column>
      <FieldError message={error} />
      {hint && !error ? <Text variant="secondary">{hint}</Text> : null}
    </Column>
  );
}

interface FormTextFieldProps<Values extends FieldValues> extends Omit<TextFieldProps, 'error'> {
  control: Control<Values>;
  name: Path<Values>;
  /** Shown in place of the validator's message, which is not in the user's words. */
  invalidMessage: string;
}

export function FormTextField<Values extends FieldValues>({
  control,
  name,
  invalidMessage,
  ...props
}: FormTextFieldProps<Values>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      {...props}
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.invalid ? invalidMessage : undefined}
    />
  );
}

const styles = StyleSheet.create({
  frame: { borderWidth: 1.5, borderRadius: RADII.button },
  leading: { marginLeft: 16, marginRight: -8 },
  // The input holds the padding, so that a tap anywhere in the frame focuses it.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TARGET_SIZES.medium - 3,
    paddingHorizontal: 16,
    paddingVertical: 0,
    fontFamily: FONTS.regular,
    fontSize: 17,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  counter: { paddingHorizontal: 16, paddingBottom: 8, fontSize: 12 },
  multiline: { minHeight: 96, paddingVertical: 12, textAlignVertical: 'top' },
});
