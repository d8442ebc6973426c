import type { Alert } from '@dispatch/common/api/alerts';
import { isInsideArea } from '@dispatch/common/domain/alert-area';
import type { Coordinates } from '@dispatch/common/domain/coordinates';
import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../ui/badge';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import { SEVERITY_APPEARANCES } from './alert-appearance';
import { useAlertTimeFormat } from './use-alert-time-format';

/** Never says that the reader is outside: a position can be wrong, and the danger can spread. */
export function formatRelevance(
  t: TFunction,
  alert: Alert,
  position: Coordinates | null,
): string | undefined {
  if (position && isInsideArea(alert, position)) return t('alerts.insideArea');
  return alert.isHomeAffected ? t('alerts.homeAffected') : undefined;
}

interface SeverityRowProps {
  alert: Alert;
  note?: string;
  hasEnded?: boolean;
}

export function SeverityRow({ alert, note, hasEnded }: SeverityRowProps): ReactNode {
  const { t } = useTranslation();
  const { icon, tone } = SEVERITY_APPEARANCES[alert.severity];
  return (
    <Row gap={8} isWrapping style={{ flexShrink: 1 }}>
      <Badge
        icon={icon}
        tone={hasEnded ? 'neutral' : tone}
        label={t(`alerts.severity.${alert.severity}`)}
        isFilled={alert.severity === 'critical' && !hasEnded}
      />
      {note ? (
        <Text variant="secondaryStrong" color={hasEnded ? 'textSecondary' : tone}>
          {note}
        </Text>
      ) : null}
    </Row>
  );
}

interface AlertSummaryProps extends SeverityRowProps {
  /** Defaults to the alert's detail. */
  href?: string;
}

export function AlertSummary({ href, ...rowProps }: AlertSummaryProps): ReactNode {
  const { t } = useTranslation();
  const formatAlertTime = useAlertTimeFormat();
  const { alert, hasEnded } = rowProps;
  const timeText = hasEnded
    ? alert.publishedAt && t('alerts.posted', { time: formatAlertTime(alert.publishedAt) })
    : t('alerts.until', { time: formatAlertTime(alert.expiresAt) });
  return (
    <Touchable onPress={() => router.navigate(href ?? `/alerts/${alert.id}`)} style={{ gap: 8 }}>
      <Row gap={8} justify="space-between">
        <SeverityRow {...rowProps} />
        <Icon icon={ChevronRight} color="textSecondary" size={20} />
      </Row>
      <Text variant={hasEnded ? 'label' : 'heading'}>{alert.title}</Text>
      {!hasEnded && <Text numberOfLines={2}>{alert.body.replace(/\n+/g, ' ')}</Text>}
      <Text variant="secondary">
        {[timeText, alert.sourceName ?? t('alerts.office')].filter(Boolean).join(' · ')}
      </Text>
    </Touchable>
  );
}
