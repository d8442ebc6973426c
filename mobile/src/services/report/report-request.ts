import { latSchema, lngSchema } from '@dispatch/common/api/fields';
import { incidentFieldSchemas } from '@dispatch/common/api/incident-requests';
import type { ReportType } from '@dispatch/common/domain/incident-type';
import Joi from 'joi';
import type { Services } from '../create-services';
import { getLocationFields } from '../sos-request';
import type { ReportDetails } from './report-draft';

/** Optional, because nobody at the scene may have a phone. Ignored when the reporter is there. */
function createContactSchema(schema: Joi.Schema): Joi.Schema {
  return Joi.when('isReporterAtScene', {
    is: true,
    then: Joi.any().optional().strip(),
    otherwise: schema.optional(),
  });
}

export const reportDetailsSchema = Joi.object<ReportDetails>({
  isReporterAtScene: incidentFieldSchemas.isReporterAtScene,
  pin: Joi.object({ lat: latSchema, lng: lngSchema }).when('isReporterAtScene', {
    is: true,
    then: Joi.allow(null),
  }),
  contactName: createContactSchema(incidentFieldSchemas.contactName),
  contactPhone: createContactSchema(incidentFieldSchemas.contactPhone),
  description: incidentFieldSchemas.description.optional(),
  peopleAffected: incidentFieldSchemas.peopleAffected.allow(null),
});

/** Moves the draft to the outbox and the upload queue. Returns the report's `requestId`. */
export function sendReport(
  { outbox, uploadQueue, reportDraft, positionWatcher, clock }: Services,
  type: ReportType,
  { pin, ...details }: ReportDetails,
): string {
  const fix = details.isReporterAtScene ? positionWatcher.store.getState().fix : null;
  const locationFields = pin
    ? { lat: pin.lat, lng: pin.lng, locationSource: 'manual' as const }
    : getLocationFields(fix, clock.getTimeMs());
  const requestId = outbox.enqueue({
    kind: 'incident',
    body: { ...details, ...locationFields, type, requestedAt: clock.getTimestamp() },
  });
  uploadQueue.enqueue({ requestId }, reportDraft.store.getState().files);
  reportDraft.clearDraft();
  return requestId;
}
