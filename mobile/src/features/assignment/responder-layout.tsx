import { router, usePathname } from 'expo-router';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useCrewState } from '../../queries/assignment-queries';
import { useReceiptConfirmation } from '../../queries/crew-queries';
import { useKeepAwake } from '../../ui/use-keep-awake';
import { HeaderlessStack } from '../shell/root-navigator';
import { EndedAssignmentNotice } from './ended-assignment-notice';
import { useActiveAssignment } from './use-active-assignment';
import { useCrewSharing } from './use-crew-sharing';

/** Runs what a crew needs on every screen, Settings included. */
export function ResponderLayout(): ReactNode {
  const { data: state } = useCrewState();
  const assignment = useActiveAssignment(state)?.assignment;
  const assignmentId = assignment?.id;
  const pathname = usePathname();
  useCrewSharing(state, assignment);
  useReceiptConfirmation(assignment);
  useKeepAwake(Boolean(state?.unit) && state?.unit?.availability !== 'offline');

  const showAssignment = useEffectEvent(() => {
    if (pathname !== '/assignment') router.dismissTo('/assignment');
  });
  useEffect(() => {
    if (assignmentId) showAssignment();
  }, [assignmentId]);

  return (
    <>
      <HeaderlessStack />
      {state && <EndedAssignmentNotice state={state} />}
    </>
  );
}
