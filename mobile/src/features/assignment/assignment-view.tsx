import type { Station } from '@dispatch/common/api/units';
import BellOff from 'lucide-react-native/icons/bell-off';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useHospitalOptions } from '../../queries/crew-queries';
import { Button } from '../../ui/button';
import { FLOATING_SHADOW, RADII } from '../../ui/tokens';
import { useAlarm } from '../../ui/use-alarm';
import { usePosition } from '../location/use-position';
import { MapSheetLayout } from '../map/map-sheet-layout';
import { AssignmentActions } from './assignment-actions';
import { AssignmentDetails } from './assignment-details';
import { AssignmentMap } from './assignment-map';
import { AssignmentSummary } from './assignment-summary';
import { DeclineSheet } from './decline-sheet';
import { HospitalSheet } from './hospital-sheet';
import { NewAssignmentSummary } from './new-assignment-summary';
import { OutcomeSheet } from './outcome-sheet';
import { SharingWarning } from './sharing-warning';
import type { ActiveAssignment } from './use-active-assignment';
import { useCrewRoute } from './use-crew-route';

export type SheetName = 'decline' | 'hospital' | 'outcome';

interface AssignmentViewProps extends ActiveAssignment {
  station: Station;
  banner: ReactNode;
}

export function AssignmentView({ station, banner, ...active }: AssignmentViewProps): ReactNode {
  const { t } = useTranslation();
  const { assignment, incident } = active;
  const [sheet, setSheet] = useState<SheetName | null>(null);
  const [isSilenced, setIsSilenced] = useState(false);
  const position = usePosition().fix ?? assignment.position ?? station;
  const hospitals = useHospitalOptions(assignment, incident);
  const route = useCrewRoute(active, hospitals, position);
  const isNew = assignment.status === 'dispatched';
  const isAlarmActive = isNew && !isSilenced && sheet === null;
  const sheetProps = { assignment, onClose: () => setSheet(null) };
  useAlarm(isAlarmActive);

  return (
    <>
      <MapSheetLayout
        renderMap={(insets) => (
          <AssignmentMap {...active} {...insets} position={position} route={route.coordinates} />
        )}
        header={
          <>
            {banner}
            <SharingWarning />
            {isAlarmActive && (
              <Button
                label={t('assignment.silence')}
                icon={BellOff}
                variant="outline"
                size="small"
                onPress={() => setIsSilenced(true)}
                style={styles.silenceButton}
              />
            )}
          </>
        }
        summary={
          isNew ? (
            <NewAssignmentSummary {...active} />
          ) : (
            <AssignmentSummary {...active} estimate={route.estimate} />
          )
        }
        footer={
          <AssignmentActions
            key={assignment.status}
            assignment={assignment}
            onOpenSheet={setSheet}
          />
        }
      >
        <AssignmentDetails {...active} onOpenSheet={setSheet} />
      </MapSheetLayout>
      {sheet === 'decline' && <DeclineSheet {...sheetProps} />}
      {sheet === 'hospital' && <HospitalSheet {...sheetProps} options={hospitals} />}
      {sheet === 'outcome' && <OutcomeSheet {...sheetProps} />}
    </>
  );
}

const styles = StyleSheet.create({
  silenceButton: { alignSelf: 'flex-end', borderRadius: RADII.pill, boxShadow: FLOATING_SHADOW },
});
