import type { ReportType } from '@dispatch/common/domain/incident-type';
import { useRef } from 'react';
import { useServices } from '../../app-context';
import type { MediaFile } from '../../services/media/media-device';
import type { ReportDetails } from '../../services/report/report-draft';
import { sendReport } from '../../services/report/report-request';

interface ReportSubmission {
  /** Returns the `requestId`. A second call, as from a double tap, sends nothing. */
  submitReport(details: ReportDetails): string;
  /** A video that finishes compressing after the submission follows the report. */
  addFiles(files: MediaFile[]): void;
}

export function useReportSubmission(type: ReportType): ReportSubmission {
  const services = useServices();
  const { reportDraft, uploadQueue } = services;
  const requestIdRef = useRef<string>(null);
  return {
    submitReport(details) {
      requestIdRef.current ??= sendReport(services, type, details);
      return requestIdRef.current;
    },
    addFiles(files) {
      const requestId = requestIdRef.current;
      if (requestId) return uploadQueue.enqueue({ requestId }, files);
      reportDraft.updateDraft({ type, files: [...reportDraft.store.getState().files, ...files] });
    },
  };
}
