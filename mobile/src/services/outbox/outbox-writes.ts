import type { CrewStatusRequest } from '@dispatch/common/api/crew';
import {
  type CancellationResponse,
  type CreateIncidentRequest,
  type LocationRequest,
  MAX_SUPERSEDED_REQUEST_COUNT,
} from '@dispatch/common/api/incident-requests';
import type { Incident } from '@dispatch/common/api/incidents';
import type { ApiClient } from '../api/api-client';
import { changeAssignmentStatus, declineAssignment } from '../api/assignment-endpoints';
import {
  addNote,
  cancelIncidentRequest,
  createIncident,
  movePin,
  withdrawIncident,
} from '../api/incident-endpoints';

export type OutboxWrite =
  | { kind: 'incident'; body: Omit<CreateIncidentRequest, 'requestId'> }
  | { kind: 'cancellation'; cancelledRequestId: string }
  | { kind: 'withdrawal'; incidentId: string }
  | { kind: 'note'; incidentId: string; text: string }
  | { kind: 'location'; incidentId: string; body: Omit<LocationRequest, 'requestId'> }
  | { kind: 'crew_status'; assignmentId: string; body: CrewStatusRequest }
  | { kind: 'crew_decline'; assignmentId: string; reason: string };

export type OutboxEntry = OutboxWrite & {
  requestId: string;
  /** The entries that this one replaced. An attempt of each may still reach the server. */
  supersededEntries?: OutboxEntry[];
};

export interface WriteResult {
  /** Only for an SOS or report: a crew's phone must not keep a caller's details. */
  incident?: Incident;
  cancellation?: CancellationResponse;
}

function listSupersededRequestIds({ supersededEntries = [] }: OutboxEntry): string[] {
  const requestIds = supersededEntries.flatMap((entry) => {
    if (entry.kind === 'cancellation') return entry.cancelledRequestId;
    return entry.kind === 'withdrawal' ? [entry.requestId, entry.incidentId] : entry.requestId;
  });
  return requestIds.slice(-MAX_SUPERSEDED_REQUEST_COUNT);
}

export async function sendEntry(api: ApiClient, entry: OutboxEntry): Promise<WriteResult> {
  const { requestId } = entry;
  switch (entry.kind) {
    case 'incident': {
      const supersededRequestIds = listSupersededRequestIds(entry);
      return {
        incident: await createIncident(api, { ...entry.body, requestId, supersededRequestIds }),
      };
    }
    case 'cancellation':
      return { cancellation: await cancelIncidentRequest(api, entry.cancelledRequestId) };
    case 'withdrawal':
      return { cancellation: await withdrawIncident(api, entry.incidentId, requestId) };
    case 'note':
      await addNote(api, entry.incidentId, { text: entry.text, requestId });
      return {};
    case 'location':
      await movePin(api, entry.incidentId, { ...entry.body, requestId });
      return {};
    case 'crew_status':
      await changeAssignmentStatus(api, entry.assignmentId, entry.body);
      return {};
    case 'crew_decline':
      await declineAssignment(api, entry.assignmentId, entry.reason);
      return {};
  }
}
