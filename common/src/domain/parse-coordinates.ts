import type { Coordinates } from './coordinates';

const DECIMAL = String.raw`(-?\d{1,3}\.\d+)`;

/** A link's pin comes before the center of its view, which can be far from the pin. */
const LINK_PATTERNS = [
  `!3d${DECIMAL}!4d${DECIMAL}`,
  `mlat=${DECIMAL}&mlon=${DECIMAL}`,
  `[?&](?:q|query|destination|daddr|coordinate)=(?:loc:)?${DECIMAL},[ +]*${DECIMAL}`,
  `/(?:place|search)/${DECIMAL},[ +]*${DECIMAL}`,
  `(?:[?&]ll=|@|geo:)${DECIMAL},[ +]*${DECIMAL}`,
  String.raw`#map=[\d.]+/${DECIMAL}/${DECIMAL}`,
].map((source) => new RegExp(source));
const DESTINATION_PATTERN = new RegExp(`/${DECIMAL},[ +]*${DECIMAL}(?:/@|/?$)`);

const LABEL_PATTERN = /\b(?:gps|lat(?:itude)?|lon(?:g|gitude)?|lng|deg|min|sec)\b\.?/gi;
const OTHER_LETTER_PATTERN = /(?![nsew])[a-z]/i;
/** Within other text, three decimals tell coordinates from any other two numbers. */
const EMBEDDED_PAIR_PATTERN = /(?:^|[^\d.-])(-?\d{1,3}\.\d{3,})[°NE\s,;:/=]+(-?\d{1,3}\.\d{3,})/;

export function containsLink(text: string): boolean {
  return /https?:\/\/|\bgeo:|goo\.gl\/|\.com\/maps/i.test(text);
}

/** Each longitude of the country is over 90, so a pair in the wrong order is unambiguous. */
function orderPair(first: number, second: number): Coordinates | null {
  const [lat, lng] = Math.abs(first) > 90 ? [second, first] : [first, second];
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : null;
}

function matchPair(text: string, patterns: RegExp[]): Coordinates | null {
  const match = patterns.map((pattern) => pattern.exec(text)).find(Boolean);
  return match ? orderPair(Number(match[1]), Number(match[2])) : null;
}

/** `parts` are degrees, then optional minutes and seconds. Returns NaN for an invalid angle. */
function parseAngle(parts: string[], hemisphere: string | undefined): number {
  const [degrees = NaN, minutes = 0, seconds = 0] = parts.map((part) => Math.abs(Number(part)));
  const hasEarlyFraction = parts.slice(0, -1).some((part) => part.includes('.'));
  if (hasEarlyFraction || minutes >= 60 || seconds >= 60) return NaN;
  const isNegative = parts[0]?.startsWith('-') || hemisphere === 'S' || hemisphere === 'W';
  return (isNegative ? -1 : 1) * (degrees + minutes / 60 + seconds / 3600);
}

/** A decimal comma becomes a point. A hyphen after a digit is a separator, not a sign. */
function normalizeSeparators(text: string): string {
  const hasDecimalPoint = /\d\.\d/.test(text);
  const decimalText = hasDecimalPoint ? text : text.replace(/(\d+),(\d+)/g, '$1.$2');
  return decimalText.replace(/(\d)-/g, '$1 ');
}

/**
 * Reads decimal degrees, degrees with minutes or seconds, or a maps link, in either order and with
 * either decimal separator. Returns null when `text` holds no coordinates.
 */
export function parseCoordinates(text: string): Coordinates | null {
  if (containsLink(text)) {
    const link = text.replace(/%2C/gi, ',').replace(/%20/g, ' ');
    // A directions link also holds its origin and the middle of its route.
    if (/\/maps\/dir\/(?!\?)/.test(link)) return matchPair(link, [DESTINATION_PATTERN]);
    return matchPair(link, [...LINK_PATTERNS, EMBEDDED_PAIR_PATTERN]);
  }
  const plainText = normalizeSeparators(text).replace(LABEL_PATTERN, ' ');
  const numbers = plainText.match(/-?\d+(?:\.\d+)?/g) ?? [];
  if (OTHER_LETTER_PATTERN.test(plainText) || ![2, 4, 6].includes(numbers.length)) {
    return matchPair(plainText, [EMBEDDED_PAIR_PATTERN]);
  }
  const partCount = numbers.length / 2;
  if (partCount === 1 && !numbers.every((number) => number.includes('.'))) return null;
  const hemispheres = plainText.toUpperCase().match(/[NSEW]/g) ?? [];
  return orderPair(
    parseAngle(numbers.slice(0, partCount), hemispheres[0]),
    parseAngle(numbers.slice(partCount), hemispheres[1]),
  );
}
