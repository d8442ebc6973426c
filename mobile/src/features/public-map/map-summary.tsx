import type { Coordinates } from '@dispatch/common/domain/coordinates';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from '../../ui/card';
import { Text } from '../../ui/text';
import { SCREEN_MARGIN } from '../../ui/tokens';
import { AlertSummary, formatRelevance } from '../alerts/alert-summary';
import { type MapContent, sortByDistance, sortByRelevance } from './map-content';
import { HospitalRow, OwnIncidentRow, PublicIncidentRow } from './summary-rows';

/** Each row asks the server for its village's name. */
const MAX_INCIDENT_ROW_COUNT = 10;

interface MapSummaryProps {
  content: MapContent;
  position: Coordinates | null;
  onFocus: (coordinates: Coordinates) => void;
}

/** The map's content as a list, which is also how a screen reader reaches it. */
export function MapSummary({ content, position, onFocus }: MapSummaryProps): ReactNode {
  const { t } = useTranslation();
  const incidentCount = content.incidents.length;
  const incidents = sortByDistance(content.incidents, position).slice(0, MAX_INCIDENT_ROW_COUNT);
  return (
    <>
      {content.ownIncidents.map((incident) => (
        <Fragment key={incident.id}>
          <OwnIncidentRow incident={incident} />
          <Divider />
        </Fragment>
      ))}
      {sortByRelevance(content.alerts, position).map((alert) => (
        <Fragment key={alert.id}>
          <View style={styles.block}>
            <AlertSummary alert={alert} note={formatRelevance(t, alert, position)} />
          </View>
          <Divider />
        </Fragment>
      ))}
      {incidentCount > 0 && (
        <View style={[styles.block, styles.heading]}>
          <Text role="heading" variant="heading">
            {t('publicMap.incidentCount', { count: incidentCount })}
          </Text>
          <Text variant="secondary">{t('publicMap.approximate')}</Text>
        </View>
      )}
      {incidents.map((incident) => (
        <PublicIncidentRow
          key={incident.id}
          incident={incident}
          onPress={() => onFocus(incident)}
        />
      ))}
      {incidentCount > incidents.length && (
        <Text variant="secondary" style={styles.block}>
          {t('publicMap.moreIncidents', { remainingCount: incidentCount - incidents.length })}
        </Text>
      )}
      {sortByDistance(content.hospitals, position).map((hospital) => (
        <HospitalRow
          key={hospital.id}
          hospital={hospital}
          position={position}
          onPress={() => onFocus(hospital)}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  block: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: 12 },
  heading: { paddingBottom: 0 },
});
