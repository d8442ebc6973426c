import { type Coordinates, formatCoordinates } from './coordinates';
import { type IncidentType, REPORT_TYPES } from './incident-type';
import { type Language, LANGUAGES } from './language';

/** What a citizen sends by SMS when the request cannot reach the server. */
export interface SosMessage {
  type: IncidentType;
  fullName: string;
  coordinates: Coordinates | null;
  /** "Village, Municipality": the one nearest to `coordinates`, or without them the sender's own. */
  villageName: string | null;
}

/** The number of GSM 03.38 characters in one SMS. */
export const SINGLE_SMS_LENGTH = 160;

// Installed apps keep sending these texts, so the parser must go on accepting each of them.
const TEXTS = {
  en: {
    unspecified: 'I need help',
    medical: 'Medical emergency',
    fire: 'Fire',
    rescue: 'Rescue needed',
    disaster: 'Disaster',
    name: 'Name',
    nearbyVillage: 'Near',
    homeVillage: 'Lives in',
  },
  fil: {
    unspecified: 'Kailangan ko ng tulong',
    medical: 'Emerhensiyang medikal',
    fire: 'Sunog',
    rescue: 'Kailangan ng rescue',
    disaster: 'Sakuna',
    name: 'Pangalan',
    nearbyVillage: 'Malapit sa',
    homeVillage: 'Nakatira sa',
  },
  ceb: {
    unspecified: 'Kinahanglan ko og tabang',
    medical: 'Emerhensiyang medikal',
    fire: 'Sunog',
    rescue: 'Kinahanglan og rescue',
    disaster: 'Katalagman',
    name: 'Ngalan',
    nearbyVillage: 'Duol sa',
    homeVillage: 'Nagpuyo sa',
  },
} satisfies Record<Language, Record<string, string>>;

/** A regular expression source that matches the texts of `keys` in every language. */
function createTextPattern(...keys: (keyof typeof TEXTS.en)[]): string {
  const texts = LANGUAGES.flatMap((language) => keys.map((key) => TEXTS[language][key]));
  return `\\b(?:${texts.join('|')})`;
}

const VILLAGE_LABEL = createTextPattern('nearbyVillage', 'homeVillage');
const VILLAGE_PATTERN = new RegExp(`${VILLAGE_LABEL}:(.+)`, 'i');
const NAME_PATTERN = new RegExp(
  `${createTextPattern('name')}:(.*?)(?:\\bGPS:|${VILLAGE_LABEL}:|$)`,
  'im',
);
const COORDINATES_PATTERN = /\bGPS:\s*(-?\d+\.\d{5}),\s*(-?\d+\.\d{5})/i;

/** One character outside GSM 03.38 cuts an SMS to 70 characters. That alphabet has ñ and é. */
function replaceNonGsmLetters(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[‘’]/g, "'")
    .replace(/[áíóúÁÍÓÚâêîôû]/g, (letter) => letter.normalize('NFD').charAt(0));
}

/** Holds no link, which carriers block. The name and the location are never shortened. */
export function formatSosMessage(message: SosMessage, language: Language): string {
  const { type, fullName, coordinates, villageName } = message;
  const texts = TEXTS[language];
  const lines = [
    `${texts.name}: ${fullName}`,
    coordinates && `GPS: ${formatCoordinates(coordinates)}`,
    villageName && `${coordinates ? texts.nearbyVillage : texts.homeVillage}: ${villageName}`,
  ];
  const details = replaceNonGsmLetters(lines.filter(Boolean).join('\n'));
  const fullText = `SOS! ${texts[type]}.\n${details}`;
  const canOmitFirstSentence = type === 'unspecified';
  return fullText.length > SINGLE_SMS_LENGTH && canOmitFirstSentence
    ? `SOS!\n${details}`
    : fullText;
}

function findCoordinates(text: string): Coordinates | null {
  const match = COORDINATES_PATTERN.exec(text);
  if (!match) return null;
  const coordinates = { lat: Number(match[1]), lng: Number(match[2]) };
  return Math.abs(coordinates.lat) <= 90 && Math.abs(coordinates.lng) <= 180 ? coordinates : null;
}

/**
 * Reads a pasted message in any language, also with its line breaks turned into spaces or with
 * other lines around it. Returns null when `text` holds no such message.
 */
export function parseSosMessage(text: string): SosMessage | null {
  const startIndex = text.search(/\bSOS!/i);
  if (startIndex === -1) return null;
  const body = text.slice(startIndex);
  const fullName = NAME_PATTERN.exec(body)?.[1];
  if (fullName === undefined) return null;
  const type = REPORT_TYPES.find((candidate) =>
    new RegExp(`^SOS!\\s*${createTextPattern(candidate)}\\.`, 'i').test(body),
  );
  return {
    type: type ?? 'unspecified',
    fullName: fullName.trim(),
    coordinates: findCoordinates(body),
    villageName: VILLAGE_PATTERN.exec(body)?.[1]?.trim() || null,
  };
}
