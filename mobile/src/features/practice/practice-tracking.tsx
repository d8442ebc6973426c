import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Text } from '../../ui/text';
import { createIncidentMarker, createUnitMarker } from '../incident/incident-appearance';
import { usePosition } from '../location/use-position';
import { getBounds } from '../map/map-bounds';
import { MapSheetLayout } from '../map/map-sheet-layout';
import { ProvinceMap } from '../map/province-map';
import { TrackingStatus } from '../tracking/tracking-status';
import { useHomeVillage } from '../villages/use-home-village';
import {
  createPracticeIncident,
  PRACTICE_STEPS,
  PRACTICE_TIME_MS,
  type PracticeStep,
} from './practice-incident';

/** For a phone with no fix and no stored villages, whose map is blank at any position. */
const DEFAULT_PIN = { lat: 0, lng: 0 };

/** Live Tracking on an incident that exists only here. The user steps through its progress. */
export function PracticeTracking({ onFinish }: { onFinish: () => void }): ReactNode {
  const { t } = useTranslation();
  const { fix } = usePosition();
  const homeVillage = useHomeVillage();
  const pin = fix ?? homeVillage ?? DEFAULT_PIN;
  const [step, setStep] = useState<PracticeStep>('submitted');
  const nextStep = PRACTICE_STEPS[PRACTICE_STEPS.indexOf(step) + 1];
  const incident = createPracticeIncident(t, step, pin);
  const markers = [
    { ...createIncidentMarker({ ...pin, id: 'pin', type: 'unspecified' }), hasHalo: true },
    ...incident.assignments.flatMap((assignment) =>
      assignment.position ? [createUnitMarker(assignment, assignment.position)] : [],
    ),
  ];
  return (
    <MapSheetLayout
      renderMap={(insets) => (
        <ProvinceMap {...insets} bounds={getBounds(markers)} markers={markers} />
      )}
      header={<Banner tone="disaster" icon={GraduationCap} title={t(`practice.tip.${step}`)} />}
      summary={<TrackingStatus incident={incident} nowMs={PRACTICE_TIME_MS} isPractice />}
      footer={
        <Button
          label={t('practice.next')}
          onPress={() => (nextStep ? setStep(nextStep) : onFinish())}
        />
      }
    >
      <Text color="textSecondary">{t('practice.detailsTip')}</Text>
    </MapSheetLayout>
  );
}
