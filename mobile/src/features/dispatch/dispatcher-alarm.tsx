import type { ReactNode } from 'react';
import { useUser } from '../../app-context';
import { useOpenIncidents } from '../../queries/incident-queries';
import { useAlarm } from '../../ui/use-alarm';
import { useKeepAwake } from '../../ui/use-keep-awake';
import { isUnacknowledged } from '../queue/queue-sections';

function QueueAlarm(): ReactNode {
  const { data: incidents = [] } = useOpenIncidents();
  useKeepAwake();
  useAlarm(incidents.some(isUnacknowledged));
  return null;
}

/** On every screen of a dispatcher: keeps it awake, and sounds while an incident is unacknowledged. */
export function DispatcherAlarm(): ReactNode {
  return useUser()?.role === 'dispatcher' && <QueueAlarm />;
}
