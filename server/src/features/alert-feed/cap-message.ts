import { type AlertSeverity, MIN_ALERT_RADIUS_KM } from '@dispatch/common/api/alerts';
import {
  closeRing,
  createCircleArea,
  getAreaRings,
  type Ring,
} from '@dispatch/common/domain/alert-area';
import { type LngLat, toCoordinates } from '@dispatch/common/domain/coordinates';
import { addMilliseconds, DAY_MS } from '@dispatch/common/domain/durations';
import Joi from 'joi';
import { roundLngLat } from '../../province/geometry/segments';
import { parseXmlDocument } from './xml-document';

const MAX_SHAPE_COUNT = 500;
const MAX_REFERENCE_COUNT = 200;
/** CAP leaves the lifetime of a message without `expires` to its recipient. */
const DEFAULT_DURATION_MS = DAY_MS;

interface InfoElement {
  event: string;
  responseType: string[];
  severity?: string;
  expires?: Date;
  senderName?: string;
  headline?: string;
  description?: string;
  instruction?: string;
  area: { polygon: string[]; circle: string[] }[];
}

interface AlertElement {
  identifier: string;
  sender: string;
  sent: Date;
  status: string;
  msgType: string;
  scope: string;
  references?: string;
  info: InfoElement[];
}

export interface CapInfo {
  senderName: string;
  headline: string;
  /** The instruction, then the description. */
  paragraphs: string[];
  severity: AlertSeverity;
  isAllClear: boolean;
  expiresAt: Date;
  rings: Ring[];
}

export interface CapMessage {
  /** `sender,identifier`, which is how references name a message. */
  key: string;
  referencedKeys: string[];
  sentAt: Date;
  /** False for a test, an exercise, an acknowledgement or a restricted message. */
  isPublicAlert: boolean;
  isCancellation: boolean;
  infos: CapInfo[];
}

const textSchema = Joi.string().empty('');
const textListSchema = Joi.array().single().default([]).items(Joi.string().allow(''));
const requiredNameSchema = Joi.string().max(200).required();

// Not the CAP schema, which PAGASA's cancellations fail: only the elements that are read.
const messageSchema = Joi.object<{ alert: AlertElement }>({
  alert: Joi.object({
    identifier: requiredNameSchema,
    sender: requiredNameSchema,
    sent: Joi.date().iso().required(),
    status: requiredNameSchema,
    msgType: requiredNameSchema,
    scope: requiredNameSchema,
    references: textSchema,
    info: Joi.array()
      .single()
      .default([])
      .items(
        Joi.object({
          event: textSchema.required(),
          responseType: textListSchema,
          severity: textSchema,
          expires: Joi.date().iso().empty(''),
          senderName: textSchema,
          headline: textSchema,
          description: textSchema,
          instruction: textSchema,
          area: Joi.array()
            .single()
            .default([])
            .items(Joi.object({ polygon: textListSchema, circle: textListSchema })),
        }),
      ),
  }).required(),
});

/** CAP writes a position as `lat,lon`. */
function parsePosition(text: string): LngLat {
  const [lat = NaN, lng = NaN] = text.split(',').map(parseFloat);
  const isValid = Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
  if (!isValid) throw new Error(`Position "${text.slice(0, 50)}" must be lat,lon`);
  return roundLngLat([lng, lat]);
}

function parsePolygon(text: string): Ring[] {
  const ring = closeRing(text.split(/\s+/).map(parsePosition));
  return ring.length >= 4 ? [ring] : [];
}

function parseCircle(text: string): Ring[] {
  const [center = '', radius] = text.split(/\s+/);
  const radiusKm = Math.max(Number(radius), MIN_ALERT_RADIUS_KM);
  if (!Number.isFinite(radiusKm)) throw new Error('A circle must be "lat,lon radiusKm"');
  return getAreaRings(createCircleArea(toCoordinates(parsePosition(center)), radiusKm));
}

function toAlertSeverity(capSeverity: string | undefined): AlertSeverity {
  if (capSeverity === 'Extreme' || capSeverity === 'Severe') return 'critical';
  return capSeverity === 'Minor' ? 'info' : 'warning';
}

function parseInfo(info: InfoElement, alert: AlertElement): CapInfo {
  return {
    senderName: info.senderName ?? alert.sender,
    headline: info.headline ?? info.event,
    paragraphs: [info.instruction, info.description].filter((text) => text !== undefined),
    severity: toAlertSeverity(info.severity),
    isAllClear: info.responseType.includes('AllClear'),
    expiresAt: info.expires ?? addMilliseconds(alert.sent, DEFAULT_DURATION_MS),
    rings: info.area.flatMap(({ polygon, circle }) => [
      ...polygon.filter(Boolean).flatMap(parsePolygon),
      ...circle.filter(Boolean).flatMap(parseCircle),
    ]),
  };
}

export function parseCapMessage(xml: string): CapMessage {
  const { alert } = parseXmlDocument(xml, messageSchema);
  const shapeCount = alert.info
    .flatMap((info) => info.area)
    .flatMap((area) => [...area.polygon, ...area.circle]).length;
  if (shapeCount > MAX_SHAPE_COUNT) {
    throw new Error(`shapeCount ${shapeCount} exceeds MAX_SHAPE_COUNT ${MAX_SHAPE_COUNT}`);
  }

  const key = `${alert.sender},${alert.identifier}`;
  const references = alert.references?.split(/\s+/).slice(-MAX_REFERENCE_COUNT) ?? [];
  const referencedKeys = new Set(references.map((reference) => reference.split(',', 2).join(',')));
  referencedKeys.delete(key);
  return {
    key,
    referencedKeys: [...referencedKeys],
    sentAt: alert.sent,
    isPublicAlert:
      alert.status === 'Actual' &&
      alert.scope === 'Public' &&
      ['Alert', 'Update', 'Cancel'].includes(alert.msgType),
    isCancellation: alert.msgType === 'Cancel',
    infos: alert.info.map((info) => parseInfo(info, alert)),
  };
}
