import type { IncidentProgress } from '../domain/incident-progress';
import type { LocalizedText } from './localized-text';

/** The title of a reporter's notification about each step. */
export const PROGRESS_TEXTS: Record<IncidentProgress, LocalizedText> = {
  submitted: {
    en: 'Your request was sent',
    fil: 'Naipadala ang kahilingan mo',
    ceb: 'Napadala ang imong hangyo',
  },
  acknowledged: {
    en: 'A dispatcher has seen your request',
    fil: 'Nakita na ng dispatcher ang kahilingan mo',
    ceb: 'Nakita na sa dispatcher ang imong hangyo',
  },
  dispatched: {
    en: 'A unit is getting ready',
    fil: 'May unit nang naghahanda',
    ceb: 'Naa nay unit nga nangandam',
  },
  en_route: {
    en: 'Help is on the way',
    fil: 'Papunta na ang tulong',
    ceb: 'Padulong na ang tabang',
  },
  finding_unit: {
    en: 'Finding another unit',
    fil: 'Naghahanap ng ibang unit',
    ceb: 'Nangita og laing unit',
  },
  area_en_route: {
    en: 'Responders are on the way to your area',
    fil: 'Papunta na ang mga responder sa lugar ninyo',
    ceb: 'Padulong na ang mga responder sa inyong lugar',
  },
  area_on_scene: {
    en: 'Responders are in your area',
    fil: 'Nasa lugar na ninyo ang mga responder',
    ceb: 'Naa na sa inyong lugar ang mga responder',
  },
  on_scene: {
    en: 'Help has arrived',
    fil: 'Dumating na ang tulong',
    ceb: 'Niabot na ang tabang',
  },
  transporting: {
    en: 'On the way to the hospital',
    fil: 'Papunta na sa ospital',
    ceb: 'Padulong na sa ospital',
  },
  resolved: {
    en: 'Your request is closed',
    fil: 'Sarado na ang kahilingan mo',
    ceb: 'Sirado na ang imong hangyo',
  },
  cancelled: {
    en: 'Your request was cancelled',
    fil: 'Kinansela ang kahilingan mo',
    ceb: 'Gikansela ang imong hangyo',
  },
  false_alarm: {
    en: 'Closed as a false alarm',
    fil: 'Isinara bilang maling alarma',
    ceb: 'Gisira isip sayop nga alarma',
  },
};
