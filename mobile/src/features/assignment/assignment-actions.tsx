import type { Assignment } from '@dispatch/common/api/assignments';
import type { CrewStatus } from '@dispatch/common/domain/incident-status';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hospital from 'lucide-react-native/icons/hospital';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../app-context';
import { reportCrewStatus } from '../../services/crew/crew-updates';
import { Button } from '../../ui/button';
import type { SheetName } from './assignment-view';
import { useDoubleTapGuard } from './use-double-tap-guard';

const STATUS_ICONS = {
  en_route: Navigation,
  on_scene: MapPinCheck,
  transporting: Hospital,
  completed: CircleCheck,
};

/** The likeliest is first. */
function listNextStatuses({ status, unitKind }: Assignment): CrewStatus[] {
  if (status === 'dispatched') return ['en_route'];
  if (status === 'en_route') return ['on_scene'];
  if (status !== 'on_scene') return ['completed'];
  return unitKind === 'ambulance' ? ['transporting', 'completed'] : ['completed', 'transporting'];
}

interface AssignmentActionsProps {
  assignment: Assignment;
  onOpenSheet: (name: SheetName) => void;
}

/** Give it the status as its `key`, so that each step starts guarded against a double tap. */
export function AssignmentActions({ assignment, onOpenSheet }: AssignmentActionsProps): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const isGuarded = useDoubleTapGuard();

  function selectStatus(status: CrewStatus): void {
    services.device.playHaptic('impact');
    if (status === 'transporting') onOpenSheet('hospital');
    else if (status === 'completed') onOpenSheet('outcome');
    else reportCrewStatus(services, assignment, { status });
  }

  return (
    <>
      {listNextStatuses(assignment).map((status, index) => (
        <Button
          key={status}
          label={t(`incident.assignmentStatus.${status}`)}
          icon={STATUS_ICONS[status]}
          variant={index === 0 ? 'progress' : 'outline'}
          size={index === 0 ? 'large' : 'medium'}
          isDisabled={isGuarded}
          onPress={() => selectStatus(status)}
        />
      ))}
      {assignment.status === 'dispatched' && (
        <Button
          label={t('assignment.decline.title')}
          variant="plain"
          size="small"
          onPress={() => onOpenSheet('decline')}
        />
      )}
    </>
  );
}
