import {
  callDetailSchemas,
  type CallDetails,
  type CallLocation,
} from '@dispatch/common/api/dispatch';
import { formatVillageName } from '@dispatch/common/api/province';
import { findMobileNumber, formatPhoneNumber } from '@dispatch/common/domain/phone-number';
import { normalizePlaceName } from '@dispatch/common/domain/place-names';
import { parseSosMessage, type SosMessage } from '@dispatch/common/domain/sos-message';
import Joi from 'joi';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useVillages } from '../../queries/province-queries';
import { createFormResolver } from '../../ui/form-resolver';

/** Validation turns the text of `peopleAffected` into a number, and removes empty texts. */
export interface CallFormValues extends Omit<CallDetails, 'peopleAffected'> {
  peopleAffected?: string | number;
  location: CallLocation | null;
}

const callFormSchema = Joi.object<CallFormValues>({
  location: Joi.object().unknown(),
  ...callDetailSchemas,
});

interface CallForm {
  form: UseFormReturn<CallFormValues>;
  locationText: string;
  /** An SOS message fills the form. Any other text is a search. */
  changeLocationText(text: string): void;
  changeLocation(location: CallLocation | null, landmark?: string): void;
}

export function useCallForm(): CallForm {
  const { t } = useTranslation();
  const { data: villages = [] } = useVillages();
  const [locationText, setLocationText] = useState('');
  const [landmarkText, setLandmarkText] = useState('');
  const form = useForm<CallFormValues>({
    defaultValues: {
      location: null,
      channel: 'hotline',
      type: 'unspecified',
      isUrgent: false,
      description: '',
      peopleAffected: '',
      contactName: '',
      contactPhone: '',
    },
    resolver: createFormResolver(callFormSchema),
  });

  /** The incident stores only coordinates, so the description names the landmark for the crew. */
  function replaceLandmark(landmark: string | undefined): void {
    const text = landmark ? t('calls.nearLandmark', { landmark }) : '';
    const typedText = (form.getValues('description') ?? '').replace(landmarkText, '').trimStart();
    form.setValue('description', `${text} ${typedText}`.trimStart());
    setLandmarkText(text);
  }

  function changeLocation(location: CallLocation | null, landmark?: string): void {
    form.setValue('location', location, { shouldDirty: true });
    form.clearErrors('location');
    if (landmark || !location) replaceLandmark(landmark);
  }

  function findMessageLocation({ coordinates, villageName }: SosMessage): CallLocation | null {
    if (coordinates) return { ...coordinates, locationSource: 'manual' };
    const name = normalizePlaceName(villageName ?? '');
    const village = villages.find(
      (candidate) => normalizePlaceName(formatVillageName(candidate)) === name,
    );
    return village
      ? { lat: village.lat, lng: village.lng, locationSource: 'village_centroid' }
      : null;
  }

  function changeLocationText(text: string): void {
    const message = parseSosMessage(text);
    setLocationText(message ? (message.villageName ?? '') : text);
    form.clearErrors('location');
    if (!message) return;
    form.setValue('channel', 'sms', { shouldDirty: true });
    form.setValue('type', message.type);
    form.setValue('contactName', message.fullName);
    const phone = findMobileNumber(text);
    if (phone) form.setValue('contactPhone', formatPhoneNumber(phone), { shouldValidate: true });
    changeLocation(findMessageLocation(message));
  }

  return { form, locationText, changeLocationText, changeLocation };
}
