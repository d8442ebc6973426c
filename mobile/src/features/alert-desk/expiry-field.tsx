import { type AlertRequest, MAX_ALERT_DURATION_MS } from '@dispatch/common/api/alerts';
import { HOUR_MS, MINUTE_MS } from '@dispatch/common/domain/durations';
import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../ui/card';
import { Chip } from '../../ui/chip';
import { FieldError } from '../../ui/field-error';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useNowMs } from '../../ui/use-now';
import { useAlertTimeFormat } from '../alerts/use-alert-time-format';
import { SteppedValueRow } from './stepped-value-row';

const DURATIONS_HOURS = [1, 6, 12, 24, 72];
/** How long a duration stays selected while the time that remains runs down. */
const DURATION_TOLERANCE_MS = 10 * MINUTE_MS;

export function ExpiryField({ control }: { control: Control<AlertRequest> }): ReactNode {
  const { t } = useTranslation();
  const formatAlertTime = useAlertTimeFormat();
  const nowMs = useNowMs();
  const { field, fieldState } = useController({ control, name: 'expiresAt' });
  const expiresAtMs = Date.parse(field.value);
  const previousHourMs = (Math.ceil(expiresAtMs / HOUR_MS) - 1) * HOUR_MS;
  const nextHourMs = (Math.floor(expiresAtMs / HOUR_MS) + 1) * HOUR_MS;
  const setExpiry = (timeMs: number): void => field.onChange(new Date(timeMs).toISOString());
  return (
    <Column gap={8}>
      <Text variant="secondaryStrong">{t('alertDesk.expiry.label')}</Text>
      <Card style={{ gap: 8 }}>
        <SteppedValueRow
          text={t('alerts.until', { time: formatAlertTime(field.value) })}
          decrease={{
            accessibilityLabel: t('alertDesk.expiry.earlier'),
            isDisabled: previousHourMs <= nowMs,
            onPress: () => setExpiry(previousHourMs),
          }}
          increase={{
            accessibilityLabel: t('alertDesk.expiry.later'),
            isDisabled: nextHourMs >= nowMs + MAX_ALERT_DURATION_MS,
            onPress: () => setExpiry(nextHourMs),
          }}
        />
        <Row isWrapping style={{ columnGap: 4 }}>
          {DURATIONS_HOURS.map((hours) => (
            <Chip
              key={hours}
              label={t('alertDesk.expiry.hours', { hours })}
              isSelected={Math.abs(nowMs + hours * HOUR_MS - expiresAtMs) < DURATION_TOLERANCE_MS}
              onPress={() => setExpiry(nowMs + hours * HOUR_MS)}
            />
          ))}
        </Row>
      </Card>
      <FieldError message={fieldState.error && t('alertDesk.expiry.invalid')} />
    </Column>
  );
}
