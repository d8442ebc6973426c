import type { ReportType } from '@dispatch/common/domain/incident-type';
import { useEffect } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useServices } from '../../app-context';
import type { ReportDetails } from '../../services/report/report-draft';
import { reportDetailsSchema } from '../../services/report/report-request';
import { createFormResolver } from '../../ui/form-resolver';

export type ReportForm = UseFormReturn<ReportDetails>;

/** Starts from the stored draft, and saves every change to it. */
export function useReportForm(type: ReportType): ReportForm {
  const { reportDraft } = useServices();
  const form = useForm<ReportDetails>({
    defaultValues: reportDraft.store.getState().values,
    resolver: createFormResolver(reportDetailsSchema),
  });
  const { subscribe } = form;
  useEffect(() => {
    reportDraft.updateDraft({ type, isPickerOpen: false });
    return subscribe({
      formState: { values: true },
      callback: ({ values }) => reportDraft.updateDraft({ type, values: { ...values } }),
    });
  }, [subscribe, reportDraft, type]);
  return form;
}
