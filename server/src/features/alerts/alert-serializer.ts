import type { Alert, ManagedAlert } from '@dispatch/common/api/alerts';
import type { ListedAlertRow } from './alert-repository';

export function serializeAlert(alert: ListedAlertRow): Alert {
  return {
    id: alert.id,
    title: alert.title,
    body: alert.body,
    severity: alert.severity,
    centerLat: alert.centerLat,
    centerLng: alert.centerLng,
    radiusKm: alert.radiusKm,
    polygons: alert.polygons,
    sourceName: alert.sourceName,
    villageCount: alert.villageCount,
    isHomeAffected: alert.isHomeAffected,
    publishedAt: alert.publishedAt?.toISOString() ?? null,
    expiresAt: alert.expiresAt.toISOString(),
  };
}

export function serializeManagedAlert(alert: ListedAlertRow): ManagedAlert {
  return {
    ...serializeAlert(alert),
    status: alert.status,
    withdrawalReason: alert.withdrawalReason,
    replacesAlertId: alert.replacesAlertId,
  };
}
