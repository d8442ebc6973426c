import { countCharacters, MAX_NAME_LENGTH } from '@dispatch/common/api/fields';
import {
  MAX_DESCRIPTION_LENGTH,
  MAX_PEOPLE_AFFECTED,
} from '@dispatch/common/api/incident-requests';
import type { Coordinates } from '@dispatch/common/domain/coordinates';
import type { ReportType } from '@dispatch/common/domain/incident-type';
import type { ReactNode } from 'react';
import { Controller, useController, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../ui/segmented-control';
import { Stepper } from '../../ui/stepper';
import { FormTextField, TextField } from '../../ui/text-field';
import { OwnSceneLocation, RemoteSceneLocation } from './scene-location';
import type { ReportForm } from './use-report-form';

function ContactFields({ form }: { form: ReportForm }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <FormTextField
        control={form.control}
        name="contactName"
        label={t('report.contactName')}
        placeholder={t('report.optional')}
        invalidMessage={t('report.tooLong', { maxLength: MAX_NAME_LENGTH })}
        autoCapitalize="words"
        autoComplete="off"
      />
      <FormTextField
        control={form.control}
        name="contactPhone"
        label={t('report.contactPhone')}
        placeholder={t('report.optional')}
        hint={t('report.contactPhoneHint')}
        invalidMessage={t('report.contactPhoneInvalid')}
        keyboardType="phone-pad"
        autoComplete="off"
      />
    </>
  );
}

/** It has no `maxLength`, which would cut pasted text without telling the user. */
function DescriptionField({ form, type }: { form: ReportForm; type: ReportType }): ReactNode {
  const { t } = useTranslation();
  const { field } = useController({ control: form.control, name: 'description' });
  const length = countCharacters(field.value ?? '');
  const maxLength = MAX_DESCRIPTION_LENGTH.toLocaleString('en');
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      multiline
      label={t('report.description')}
      placeholder={t(`report.descriptionHint.${type}`)}
      counter={`${length.toLocaleString('en')} / ${maxLength}`}
      error={length > MAX_DESCRIPTION_LENGTH ? t('report.tooLong', { maxLength }) : undefined}
    />
  );
}

export function ReportFields({ form, type }: { form: ReportForm; type: ReportType }): ReactNode {
  const { t } = useTranslation();
  const { control } = form;
  const [isReporterAtScene, pin] = useWatch({ control, name: ['isReporterAtScene', 'pin'] });
  const { errors } = useFormState({ control, name: 'pin' });
  const SceneLocation = isReporterAtScene ? OwnSceneLocation : RemoteSceneLocation;

  function setPin(newPin: Coordinates | null): void {
    form.setValue('pin', newPin);
    form.clearErrors('pin');
  }

  function setIsReporterAtScene(isAtScene: boolean): void {
    if (isAtScene === isReporterAtScene) return;
    form.setValue('isReporterAtScene', isAtScene);
    // The pin of one answer marks the wrong place for the other.
    setPin(null);
  }

  return (
    <>
      <SegmentedControl
        options={[
          { value: true, label: t('report.atScene') },
          { value: false, label: t('report.elsewhere') },
        ]}
        value={isReporterAtScene}
        onChange={setIsReporterAtScene}
      />
      <SceneLocation type={type} pin={pin} isInvalid={Boolean(errors.pin)} onChange={setPin} />
      {!isReporterAtScene && <ContactFields form={form} />}
      <DescriptionField form={form} type={type} />
      <Controller
        control={control}
        name="peopleAffected"
        render={({ field }) => (
          <Stepper
            label={t('report.peopleAffected')}
            max={MAX_PEOPLE_AFFECTED}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
    </>
  );
}
