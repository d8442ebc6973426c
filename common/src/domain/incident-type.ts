export const REPORT_TYPES = ['medical', 'fire', 'rescue', 'disaster'] as const;
export const INCIDENT_TYPES = ['unspecified', ...REPORT_TYPES] as const;
export type ReportType = (typeof REPORT_TYPES)[number];
export type IncidentType = (typeof INCIDENT_TYPES)[number];

export const UNIT_KINDS = ['ambulance', 'fire', 'rescue', 'boat'] as const;
export type UnitKind = (typeof UNIT_KINDS)[number];

const SUITABLE_UNIT_KINDS: Record<IncidentType, UnitKind[]> = {
  unspecified: ['ambulance'],
  medical: ['ambulance'],
  fire: ['fire'],
  rescue: ['rescue', 'boat'],
  disaster: ['rescue', 'boat'],
};

export function isSuitableUnitKind(type: IncidentType, kind: UnitKind): boolean {
  return SUITABLE_UNIT_KINDS[type].includes(kind);
}
