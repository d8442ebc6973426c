import {
  CLOSURE_REASONS,
  type ClosureReason,
  type LocatedRoadSection,
  type RoadClosure,
} from '@dispatch/common/api/road-closures';
import { HOUR_MS } from '@dispatch/common/domain/durations';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useServices } from '../../app-context';
import { useCloseRoad } from '../../queries/road-closure-queries';
import { Button } from '../../ui/button';
import { Section } from '../../ui/card';
import { Chip } from '../../ui/chip';
import { ErrorBanner } from '../../ui/error-banner';
import { Row } from '../../ui/layout';
import { ModalSheet } from '../../ui/modal-sheet';
import { Text } from '../../ui/text';
import { useClosureText } from './use-closure-text';

const HOURS_PER_DAY = 24;
const DURATIONS_HOURS = [1, 3, 6, 12, ...[1, 3, 7, 30].map((days) => days * HOURS_PER_DAY)];
const DEFAULT_DURATION_HOURS = 6;

interface CloseRoadSheetProps {
  section: LocatedRoadSection;
  /** The closure to change. Its end stays unless a duration is chosen. */
  closure?: RoadClosure;
  onClose: () => void;
}

export function CloseRoadSheet({ section, closure, onClose }: CloseRoadSheetProps): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { formatRoadName, formatClosedUntil } = useClosureText();
  const closeRoad = useCloseRoad();
  const [reason, setReason] = useState<ClosureReason>(closure?.reason ?? 'other');
  const [durationHours, setDurationHours] = useState(closure ? 0 : DEFAULT_DURATION_HOURS);
  const closedUntil =
    closure && durationHours === 0
      ? closure.closedUntil
      : new Date(clock.getTimeMs() + durationHours * HOUR_MS).toISOString();
  const request = { lat: section.lat, lng: section.lng, reason, closedUntil };

  return (
    <ModalSheet
      title={formatRoadName(section)}
      onClose={onClose}
      footer={
        <>
          <ErrorBanner error={closeRoad.error} />
          <Text variant="secondaryStrong" align="center" aria-live="polite">
            {formatClosedUntil(closedUntil)}
          </Text>
          <Button
            label={t(closure ? 'common.save' : 'roadClosures.confirmClose')}
            variant={closure ? 'neutral' : 'danger'}
            isLoading={closeRoad.isPending}
            onPress={() => closeRoad.mutate(request, { onSuccess: onClose })}
          />
        </>
      }
    >
      <Section title={t('roadClosures.reasonTitle')}>
        <Row isWrapping style={styles.chips}>
          {CLOSURE_REASONS.map((option) => (
            <Chip
              key={option}
              label={t(`roadClosures.reasons.${option}`)}
              isSelected={option === reason}
              onPress={() => setReason(option)}
            />
          ))}
        </Row>
      </Section>
      <Section title={t('roadClosures.durationTitle')}>
        <Row isWrapping style={styles.chips}>
          {DURATIONS_HOURS.map((hours) => (
            <Chip
              key={hours}
              label={
                hours < HOURS_PER_DAY
                  ? t('roadClosures.hours', { count: hours })
                  : t('roadClosures.days', { count: hours / HOURS_PER_DAY })
              }
              isSelected={hours === durationHours}
              onPress={() => setDurationHours(hours)}
            />
          ))}
        </Row>
      </Section>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({ chips: { columnGap: 8 } });
