import {
  type AlertContent,
  type AlertRequest,
  alertRequestSchema,
} from '@dispatch/common/api/alerts';
import { HOUR_MS } from '@dispatch/common/domain/durations';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useServices } from '../../app-context';
import { createFormResolver } from '../../ui/form-resolver';

const DEFAULT_DURATION_MS = 6 * HOUR_MS;

const EMPTY_CONTENT: Omit<AlertContent, 'expiresAt'> = {
  title: '',
  body: '',
  severity: 'warning',
  centerLat: null,
  centerLng: null,
  radiusKm: null,
  polygons: null,
};

/** `template` supplies everything but the expiry. */
export function useAlertForm(
  alert?: AlertContent,
  template?: AlertContent,
): UseFormReturn<AlertRequest> {
  const { clock } = useServices();
  const schema = alertRequestSchema.fork('expiresAt', (expirySchema) =>
    expirySchema.custom((expiresAt: string, helpers) =>
      Date.parse(expiresAt) > clock.getTimeMs() ? expiresAt : helpers.error('any.invalid'),
    ),
  );
  const expiresAt = new Date(clock.getTimeMs() + DEFAULT_DURATION_MS).toISOString();
  return useForm<AlertRequest>({
    defaultValues: alert ?? { ...(template ?? EMPTY_CONTENT), expiresAt },
    resolver: createFormResolver(schema),
  });
}
