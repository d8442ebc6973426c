import { CODE_RESEND_INTERVAL_MS } from '@dispatch/common/api/auth';
import { SECOND_MS } from '@dispatch/common/domain/durations';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useServices } from '../../app-context';
import { useLanguage } from '../../i18n/use-language';
import { requestCode } from '../../services/api/account-endpoints';
import { RequestError } from '../../services/api/request-error';
import { useNowMs } from '../../ui/use-now';

interface CodeRequestState {
  codeRequest: UseMutationResult<unknown, Error, string>;
  /** Zero when another code may be requested. */
  resendDelayMs: number;
}

export function useCodeRequest(initialDelayMs = 0): CodeRequestState {
  const { api, clock } = useServices();
  const language = useLanguage();
  const nowMs = useNowMs();
  const [resendAtMs, setResendAtMs] = useState(initialDelayMs && nowMs + initialDelayMs);
  const codeRequest = useMutation({
    mutationFn: (phone: string) => requestCode(api, { phone, language }),
    onSuccess: () => setResendAtMs(clock.getTimeMs() + CODE_RESEND_INTERVAL_MS),
    onError(error) {
      const retryAfterSeconds = error instanceof RequestError && error.details.retryAfterSeconds;
      if (retryAfterSeconds)
        setResendAtMs(clock.getTimeMs() + Number(retryAfterSeconds) * SECOND_MS);
    },
  });
  return { codeRequest, resendDelayMs: Math.max(0, resendAtMs - nowMs) };
}
