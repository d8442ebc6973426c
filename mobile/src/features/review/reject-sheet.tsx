import {
  type VerificationDecisionRequest,
  verificationDecisionSchema,
} from '@dispatch/common/api/users';
import type { Language } from '@dispatch/common/domain/language';
import type { ReactNode } from 'react';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { createFormResolver } from '../../ui/form-resolver';
import { TemplateChips } from '../../ui/template-chips';
import { FormTextField } from '../../ui/text-field';

const COMMON_REASONS = ['unreadable', 'faceMismatch', 'detailsMismatch', 'invalidId'] as const;

/** It outlives the sheet, so that closing the sheet loses no typed reason. */
export function useRejectForm(): UseFormReturn<VerificationDecisionRequest> {
  return useForm<VerificationDecisionRequest>({
    defaultValues: { decision: 'rejected', rejectReason: '' },
    resolver: createFormResolver(verificationDecisionSchema),
  });
}

interface RejectSheetProps {
  form: UseFormReturn<VerificationDecisionRequest>;
  /** The citizen's language, in which a common reason is filled in. */
  language: Language;
  onReject: (rejectReason: string | undefined) => void;
  onClose: () => void;
  isLoading: boolean;
  error: unknown;
}

export function RejectSheet({ form, language, onReject, ...sheet }: RejectSheetProps): ReactNode {
  const { t } = useTranslation();
  const currentReason = useWatch({ control: form.control, name: 'rejectReason' });
  return (
    <ConfirmSheet
      {...sheet}
      title={t('admin.reject.title')}
      message={t('admin.reject.message')}
      confirmLabel={t('admin.reject.label')}
      onConfirm={form.handleSubmit(({ rejectReason }) => onReject(rejectReason))}
    >
      <TemplateChips
        templates={COMMON_REASONS.map((name) => ({
          label: t(`admin.reject.${name}.label`),
          text: t(`admin.reject.${name}.text`, { lng: language }),
        }))}
        value={currentReason ?? ''}
        onChange={(reason) => form.setValue('rejectReason', reason, { shouldValidate: true })}
      />
      <FormTextField
        control={form.control}
        name="rejectReason"
        label={t('admin.reject.reasonLabel')}
        invalidMessage={t('admin.reject.reasonInvalid')}
        multiline
      />
    </ConfirmSheet>
  );
}
