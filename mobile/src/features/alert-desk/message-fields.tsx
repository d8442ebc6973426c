import {
  ALERT_SEVERITIES,
  type AlertRequest,
  MAX_ALERT_BODY_LENGTH,
  MAX_ALERT_TITLE_LENGTH,
} from '@dispatch/common/api/alerts';
import type { ReactNode } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceTiles } from '../../ui/choice-tiles';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { FormTextField } from '../../ui/text-field';
import { useIsTablet } from '../../ui/use-is-tablet';
import { SEVERITY_APPEARANCES } from '../alerts/alert-appearance';

export function MessageFields({ form }: { form: UseFormReturn<AlertRequest> }): ReactNode {
  const { t } = useTranslation();
  const isTablet = useIsTablet();
  const { control } = form;
  const { field: severityField } = useController({ control, name: 'severity' });
  return (
    <Column gap={12}>
      <Column gap={8}>
        <Text variant="secondaryStrong">{t('alertDesk.severityLabel')}</Text>
        <ChoiceTiles
          accessibilityLabel={t('alertDesk.severityLabel')}
          options={ALERT_SEVERITIES.map((value) => ({
            ...SEVERITY_APPEARANCES[value],
            value,
            label: t(`alerts.severity.${value}`),
          }))}
          value={severityField.value}
          onSelect={severityField.onChange}
        />
      </Column>
      <FormTextField
        control={control}
        name="title"
        label={t('alertDesk.titleLabel')}
        placeholder={t('alertDesk.titlePlaceholder')}
        invalidMessage={t('alertDesk.titleInvalid', { limit: MAX_ALERT_TITLE_LENGTH })}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('body')}
      />
      <FormTextField
        control={control}
        name="body"
        label={t('alertDesk.bodyLabel')}
        placeholder={t('alertDesk.bodyPlaceholder')}
        invalidMessage={t('alertDesk.bodyInvalid', { limit: MAX_ALERT_BODY_LENGTH })}
        multiline
        style={{ minHeight: isTablet ? 280 : 128 }}
      />
    </Column>
  );
}
