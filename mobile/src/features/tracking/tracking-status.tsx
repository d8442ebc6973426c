import {
  findPrimaryAssignment,
  type IncidentProgress,
} from '@dispatch/common/domain/incident-progress';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from '../../ui/card';
import { IconTile } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { StepBar } from '../../ui/step-bar';
import { Text } from '../../ui/text';
import { useAnnouncement } from '../../ui/use-announcement';
import { useIsLargeText } from '../../ui/use-is-large-text';
import { EtaTile } from '../incident/eta-tile';
import { AssignedUnitRow } from './assigned-unit-row';
import { getTrackingAppearance } from './tracking-appearance';
import {
  formatDetail,
  formatHeadline,
  isAcknowledgementOverdue,
  isPositionStale,
  type TrackedProgress,
} from './tracking-text';

/** A linked report never reaches "Arrived": the units may be at another house. */
const STEP_INDEXES: Partial<Record<IncidentProgress, number>> = {
  submitted: 0,
  acknowledged: 1,
  finding_unit: 1,
  dispatched: 2,
  en_route: 3,
  area_en_route: 3,
  area_on_scene: 3,
  on_scene: 4,
  transporting: 4,
};

interface TrackingStatusProps {
  incident: TrackedProgress;
  nowMs: number;
  isPractice?: boolean;
  /** Notices. They precede the unit, so that a small screen shows them without scrolling. */
  children?: ReactNode;
}

/** The headline, ETA, steps and units. A screen reader hears each new headline. */
export function TrackingStatus({
  incident,
  nowMs,
  isPractice,
  children,
}: TrackingStatusProps): ReactNode {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { progress, assignments } = incident;
  const assignment = findPrimaryAssignment(assignments);
  const stepIndex = STEP_INDEXES[progress];
  const realHeadline = formatHeadline(t, incident);
  const headline = isPractice ? t('practice.headline', { headline: realHeadline }) : realHeadline;
  const detail = formatDetail(t, incident, nowMs);
  const isOverdue = isAcknowledgementOverdue(incident, nowMs);
  // A computed ETA is a travel time, which says nothing until the unit has left.
  const hasEta = progress === 'en_route' || assignment?.estimate?.etaSource === 'dispatcher';
  useAnnouncement(isOverdue ? detail : headline);

  return (
    <>
      <Row gap={12}>
        <Column flex={1} gap={2}>
          <Text role="heading" variant="heading">
            {headline}
          </Text>
          <Text
            variant={isOverdue ? 'secondaryStrong' : 'secondary'}
            color={isOverdue ? 'danger' : 'textSecondary'}
          >
            {detail}
          </Text>
        </Column>
        {hasEta && assignment?.estimate ? (
          <EtaTile estimate={assignment.estimate} isStale={isPositionStale(assignment, nowMs)} />
        ) : (
          !isLargeText && <IconTile {...getTrackingAppearance(incident)} size={52} />
        )}
      </Row>
      {stepIndex !== undefined && (
        <StepBar labels={t('tracking.steps', { returnObjects: true })} currentIndex={stepIndex} />
      )}
      {children}
      {assignment && (
        <>
          <Divider />
          <AssignedUnitRow assignment={assignment} />
        </>
      )}
    </>
  );
}
