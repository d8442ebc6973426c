import type { IncidentDetail, UpdateKind } from '@dispatch/common/api/incidents';
import { getDistanceM, SCENE_RADIUS_M } from '@dispatch/common/domain/coordinates';

const LOCATED_KINDS: UpdateKind[] = ['repeated_sos', 'report_added', 'pin_moved'];

/** A citizen has one open incident, so a request can join one whose units go to another scene. */
export function hasRequestAtOtherScene(incident: IncidentDetail): boolean {
  const update = incident.updates.findLast(({ kind }) => LOCATED_KINDS.includes(kind));
  if (!update) return false;
  if (!update.location) return !incident.isReporterAtScene;
  return getDistanceM(incident, update.location) > SCENE_RADIUS_M;
}
