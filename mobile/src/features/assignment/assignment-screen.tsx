import type { ReactNode } from 'react';
import { useCrewState } from '../../queries/assignment-queries';
import { DutyScreen } from '../duty/duty-screen';
import { AssignmentView } from './assignment-view';
import { SignalBanner } from './signal-banner';
import { useActiveAssignment } from './use-active-assignment';

export function AssignmentScreen(): ReactNode {
  const query = useCrewState();
  const active = useActiveAssignment(query.data);
  const station = query.data?.unit?.station;
  if (!active || !station) return <DutyScreen query={query} />;
  return (
    <AssignmentView
      key={active.assignment.id}
      {...active}
      station={station}
      banner={<SignalBanner query={query} />}
    />
  );
}
