import type { CrewState } from '@dispatch/common/api/assignments';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAssignment } from '../../queries/crew-queries';
import { Button } from '../../ui/button';
import { ModalSheet } from '../../ui/modal-sheet';
import { Text } from '../../ui/text';
import { useAlarm } from '../../ui/use-alarm';
import { type ActiveAssignment, useActiveAssignment } from './use-active-assignment';

function EndedAssignmentSheet({
  assignment,
  incident,
  onClose,
}: ActiveAssignment & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const endReason = useAssignment(assignment.id).data?.endReason ?? 'unknown';
  // A crew that is driving to the scene does not look at the phone.
  useAlarm(assignment.status === 'en_route');
  return (
    <ModalSheet
      title={t('assignment.ended.title', { number: incident.number })}
      onClose={onClose}
      footer={<Button label={t('assignment.ended.confirm')} size="large" onPress={onClose} />}
    >
      <Text color="textSecondary">{t(`assignment.ended.${endReason}`)}</Text>
    </ModalSheet>
  );
}

/** Shown when an assignment leaves `state` without this phone having ended it. */
export function EndedAssignmentNotice({ state }: { state: CrewState }): ReactNode {
  const [lastAssignedState, setLastAssignedState] = useState<CrewState>();
  const lastAssignment = useActiveAssignment(lastAssignedState);
  if (state.assignment && state !== lastAssignedState) setLastAssignedState(state);
  if (state.assignment || !lastAssignment) return null;
  return (
    <EndedAssignmentSheet {...lastAssignment} onClose={() => setLastAssignedState(undefined)} />
  );
}
