import { MAX_NAME_LENGTH } from '@dispatch/common/api/fields';
import {
  MAX_DESCRIPTION_LENGTH,
  MAX_PEOPLE_AFFECTED,
} from '@dispatch/common/api/incident-requests';
import { REPORT_TYPES } from '@dispatch/common/domain/incident-type';
import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceTiles } from '../../ui/choice-tiles';
import { Column, Row } from '../../ui/layout';
import { FormTextField } from '../../ui/text-field';
import { useIsLargeText } from '../../ui/use-is-large-text';
import { useIsTablet } from '../../ui/use-is-tablet';
import { INCIDENT_APPEARANCES } from '../incident/incident-appearance';
import type { CallFormValues } from './use-call-form';

interface ControlProps {
  control: Control<CallFormValues>;
}

/** With no tile selected, the call is logged as an SOS of unspecified type. */
function TypeTiles({ control }: ControlProps): ReactNode {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'type' });
  return (
    <ChoiceTiles
      accessibilityLabel={t('queue.filter.type')}
      options={REPORT_TYPES.map((type) => ({
        ...INCIDENT_APPEARANCES[type],
        value: type,
        label: t(`incident.type.${type}`),
      }))}
      value={field.value}
      onSelect={(type) => field.onChange(type === field.value ? 'unspecified' : type)}
    />
  );
}

export function CallDetailFields({ control }: ControlProps): ReactNode {
  const { t } = useTranslation();
  const isTablet = useIsTablet();
  const isLargeText = useIsLargeText();
  return (
    <Column gap={12}>
      <TypeTiles control={control} />
      <Row gap={8} align="flex-start" isWrapping={isLargeText}>
        <Column flex={2} style={isLargeText && { minWidth: '100%' }}>
          <FormTextField
            control={control}
            name="contactPhone"
            label={t('calls.phone')}
            invalidMessage={t('calls.phoneInvalid')}
            keyboardType="phone-pad"
            autoComplete="off"
          />
        </Column>
        <Column flex={1}>
          <FormTextField
            control={control}
            name="peopleAffected"
            label={t('calls.people')}
            invalidMessage={t('calls.peopleInvalid', { max: MAX_PEOPLE_AFFECTED })}
            keyboardType="number-pad"
          />
        </Column>
      </Row>
      <FormTextField
        control={control}
        name="contactName"
        label={t('calls.name')}
        invalidMessage={t('dispatch.textTooLong', { max: MAX_NAME_LENGTH })}
        autoCapitalize="words"
        autoComplete="off"
      />
      <FormTextField
        control={control}
        name="description"
        label={t('calls.description')}
        invalidMessage={t('dispatch.textTooLong', { max: MAX_DESCRIPTION_LENGTH })}
        multiline
        style={isTablet && { minHeight: 280 }}
      />
    </Column>
  );
}
