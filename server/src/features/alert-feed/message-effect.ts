import {
  type AlertContent,
  compareSeverities,
  MAX_ALERT_BODY_LENGTH,
  MAX_ALERT_DURATION_MS,
  MAX_ALERT_POLYGON_COUNT,
  MAX_ALERT_TITLE_LENGTH,
  MAX_RING_POSITION_COUNT,
} from '@dispatch/common/api/alerts';
import { MAX_NAME_LENGTH, normalizeText } from '@dispatch/common/api/fields';
import { createPolygonArea, type Ring } from '@dispatch/common/domain/alert-area';
import type { FeedEndReason } from '../../database/tables/alert-tables';
import type { Province } from '../../province/province';
import { getConvexHull } from '../../province/village-coverage';
import type { CapInfo, CapMessage } from './cap-message';

export interface FeedDraft extends AlertContent {
  sourceName: string;
  villageCodes: string[];
}

/** What a message means for the province. Both are null when it concerns another place. */
export interface MessageEffect {
  draft: FeedDraft | null;
  endReason: FeedEndReason | null;
}

/** PAGASA writes Markdown's bold and list marks. */
function toPlainText(text: string, maxLength: number): string {
  const lines = text.replaceAll('**', '').split('\n');
  const plainText = lines.map((line) => line.trim().replace(/^\+ /, '• ')).join('\n');
  const characters = [...normalizeText(plainText)];
  return characters.length > maxLength
    ? `${characters.slice(0, maxLength - 1).join('')}…`
    : characters.join('');
}

/** A convex hull covers the rings that it replaces, so nobody drops out of the area. */
function fitRingsToLimits(rings: Ring[]): Ring[] {
  if (rings.length > MAX_ALERT_POLYGON_COUNT) return getConvexHull(rings);
  return rings.flatMap((ring) =>
    ring.length > MAX_RING_POSITION_COUNT ? getConvexHull([ring]) : [ring],
  );
}

/** Several blocks become one draft, under the headline of the most severe. */
function createDraft(infos: CapInfo[], province: Province, now: Date): FeedDraft | null {
  const sortedInfos = [...infos].sort((first, second) =>
    compareSeverities(second.severity, first.severity),
  );
  const [mainInfo] = sortedInfos;
  if (!mainInfo) return null;
  const paragraphs = new Set(sortedInfos.flatMap((info) => info.paragraphs));
  const rings = fitRingsToLimits(infos.flatMap((info) => info.rings));
  const expiresAtMs = Math.max(...infos.map((info) => info.expiresAt.getTime()));
  return {
    ...createPolygonArea(rings),
    title: toPlainText(mainInfo.headline, MAX_ALERT_TITLE_LENGTH),
    body: toPlainText([...paragraphs].join('\n\n') || mainInfo.headline, MAX_ALERT_BODY_LENGTH),
    severity: mainInfo.severity,
    expiresAt: new Date(Math.min(expiresAtMs, now.getTime() + MAX_ALERT_DURATION_MS)).toISOString(),
    sourceName: toPlainText(mainInfo.senderName, MAX_NAME_LENGTH),
    villageCodes: province.listTouchedVillages(rings).map((village) => village.code),
  };
}

export function getMessageEffect(
  message: CapMessage,
  province: Province,
  now: Date,
): MessageEffect {
  if (!message.isPublicAlert) return { draft: null, endReason: null };
  if (message.isCancellation) return { draft: null, endReason: 'cancelled' };

  // A block without a shape is kept: an all-clear need not repeat the area that it clears.
  const localInfos = message.infos.flatMap((info) => {
    const rings = info.rings.filter((ring) => province.listTouchedVillages([ring]).length > 0);
    return rings.length > 0 || info.rings.length === 0 ? [{ ...info, rings }] : [];
  });
  if (localInfos.length > 0 && localInfos.every((info) => info.isAllClear)) {
    return { draft: null, endReason: 'all_clear' };
  }
  const warnings = localInfos.filter(
    (info) => !info.isAllClear && info.rings.length > 0 && info.expiresAt > now,
  );
  return { draft: createDraft(warnings, province, now), endReason: null };
}
