import type { LocationObject } from 'expo-location';
import type { Fix } from '../services/location/location-provider';

const KPH_PER_METER_PER_SECOND = 3.6;

/** iOS reports an unknown speed, heading or accuracy as -1. */
function parseMeasurement(value: number | null): number | null {
  return value === null || value < 0 ? null : value;
}

export function toFix({ coords, timestamp, mocked }: LocationObject): Fix {
  const speed = parseMeasurement(coords.speed);
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: parseMeasurement(coords.accuracy),
    headingDeg: parseMeasurement(coords.heading),
    speedKph: speed && speed * KPH_PER_METER_PER_SECOND,
    recordedAt: new Date(timestamp).toISOString(),
    isMocked: mocked ?? false,
  };
}
