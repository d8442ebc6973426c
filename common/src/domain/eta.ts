const STRAIGHT_LINE_SPEED_KPH = 40;

export type EtaSource = 'road' | 'straight_line' | 'dispatcher';

export function getEtaMinutes(durationSeconds: number): number {
  return Math.max(1, Math.ceil(durationSeconds / 60));
}

export function getStraightLineEtaMinutes(distanceM: number): number {
  return getEtaMinutes((distanceM * 3600) / (STRAIGHT_LINE_SPEED_KPH * 1000));
}
