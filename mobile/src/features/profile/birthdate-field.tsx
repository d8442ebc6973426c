import type { ProfileRequest } from '@dispatch/common/api/users';
import { type ReactNode, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Button } from '../../ui/button';
import { FieldError } from '../../ui/field-error';
import { Column, Row } from '../../ui/layout';
import { ModalSheet } from '../../ui/modal-sheet';
import { SelectField } from '../../ui/select-field';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';

type DateParts = Record<'year' | 'month' | 'day', string>;

function splitDate(date: string): DateParts {
  const [year = '', month = '', day = ''] = date.split('-');
  return { year, month, day };
}

/** The month is chosen by name and the year has four digits, so no entry is ambiguous. */
export function BirthdateField({ control }: { control: Control<ProfileRequest> }): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const { field, fieldState } = useController({ control, name: 'birthdate' });
  const [parts, setParts] = useState(splitDate(field.value));
  const [isChoosingMonth, setIsChoosingMonth] = useState(false);
  const monthNames = t('common.months', { returnObjects: true });
  const monthIndex = Number(parts.month) - 1;

  function changePart(name: keyof DateParts, text: string): void {
    const newParts = { ...parts, [name]: text.replace(/\D/g, '') };
    setParts(newParts);
    field.onChange(
      `${newParts.year}-${newParts.month.padStart(2, '0')}-${newParts.day.padStart(2, '0')}`,
    );
  }

  function renderNumberField(name: 'day' | 'year', digitCount: number, width: number): ReactNode {
    return (
      <Column style={{ flexGrow: 1, width: width * fontScale }}>
        <TextField
          label={t(`profile.birthdate.${name}`)}
          isLabelHidden
          isInvalid={fieldState.invalid}
          placeholder={t(`profile.birthdate.${name}`)}
          value={parts[name]}
          onChangeText={(text) => changePart(name, text)}
          keyboardType="number-pad"
          maxLength={digitCount}
        />
      </Column>
    );
  }

  return (
    <Column gap={6}>
      <Text variant="secondaryStrong">{t('profile.birthdate.label')}</Text>
      <Row gap={6} isWrapping>
        <Column style={{ flexGrow: 3, width: 152 * fontScale }}>
          <SelectField
            label={t('profile.birthdate.month')}
            isLabelHidden
            placeholder={t('profile.birthdate.month')}
            value={monthNames[monthIndex]}
            isInvalid={fieldState.invalid}
            onPress={() => setIsChoosingMonth(true)}
          />
        </Column>
        {renderNumberField('day', 2, 84)}
        {renderNumberField('year', 4, 80)}
      </Row>
      {fieldState.invalid && <FieldError message={t('profile.birthdate.invalid')} />}
      {isChoosingMonth && (
        <ModalSheet
          title={t('profile.birthdate.monthTitle')}
          onClose={() => setIsChoosingMonth(false)}
        >
          <Row gap={8} isWrapping>
            {monthNames.map((monthName, index) => (
              <Button
                key={monthName}
                label={monthName}
                variant={index === monthIndex ? 'neutral' : 'outline'}
                onPress={() => {
                  changePart('month', String(index + 1));
                  setIsChoosingMonth(false);
                }}
                style={[styles.monthButton, { minWidth: 120 * fontScale }]}
              />
            ))}
          </Row>
        </ModalSheet>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ monthButton: { flexGrow: 1, width: '45%' } });
