import type { IncidentType } from '../domain/incident-type';
import type { LocalizedText } from './localized-text';

/** It passes through the carrier, so it names no caller. */
export const ASSIGNMENT_SMS: LocalizedText = {
  en: '{{unit}}: respond to #{{number}}, {{type}}, {{location}}. Assigned {{time}}. Open the app or call dispatch.',
  fil: '{{unit}}: rumesponde sa #{{number}}, {{type}}, {{location}}. In-assign {{time}}. Buksan ang app o tawagan ang dispatch.',
  ceb: '{{unit}}: responde sa #{{number}}, {{type}}, {{location}}. Gi-assign {{time}}. Ablihi ang app o tawagi ang dispatch.',
};

export const INCIDENT_TYPE_TEXTS: Record<IncidentType, LocalizedText> = {
  unspecified: { en: 'SOS', fil: 'SOS', ceb: 'SOS' },
  medical: { en: 'medical', fil: 'medikal', ceb: 'medikal' },
  fire: { en: 'fire', fil: 'sunog', ceb: 'sunog' },
  rescue: { en: 'rescue', fil: 'pagsagip', ceb: 'pagluwas' },
  disaster: { en: 'disaster', fil: 'sakuna', ceb: 'katalagman' },
};
