import type { LocalizedText } from './localized-text';

/** `number` and `time` are those of the request that has waited longest. */
export const ESCALATION_SMS_TEXT: LocalizedText = {
  en: 'DISPATCH: Request #{{number}} has waited for a dispatcher since {{time}}. Requests waiting: {{count}}. Open the queue now.',
  fil: 'DISPATCH: Naghihintay ng dispatcher ang #{{number}} mula {{time}}. Mga naghihintay: {{count}}. Buksan na ang pila.',
  ceb: 'DISPATCH: Naghulat og dispatcher ang #{{number}} sukad {{time}}. Mga naghulat: {{count}}. Ablihi na ang pila.',
};
