import type { Unit } from '@dispatch/common/api/units';
import { router } from 'expo-router';
import Radio from 'lucide-react-native/icons/radio';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDateFormat } from '../../i18n/use-date-format';
import { usePhoneReadiness } from '../../queries/crew-queries';
import { Banner } from '../../ui/banner';
import { Card } from '../../ui/card';
import { useIsDisconnected } from '../../ui/connection-state';
import { IconTile } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useIsLargeText } from '../../ui/use-is-large-text';
import { PositionAgePill } from '../incident/position-age-pill';
import { getBounds } from '../map/map-bounds';
import { ProvinceMap } from '../map/province-map';
import { createFleetMarker } from '../units/unit-markers';

interface IdleStatusProps {
  unit: Unit;
  hasRefetchFailed: boolean;
}

export function IdleStatus({ unit, hasRefetchFailed }: IdleStatusProps): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useDateFormat();
  const isLargeText = useIsLargeText();
  const failedCheck = usePhoneReadiness().data?.firstFailedCheck;
  const isUnreachable = useIsDisconnected() || hasRefetchFailed;
  const isSharing = !isUnreachable && (!failedCheck || failedCheck.name === 'notifications');
  const marker = { ...createFleetMarker(unit), hasHalo: isSharing };
  return (
    <>
      {failedCheck && (
        <Banner
          tone="danger"
          icon={TriangleAlert}
          title={t(`duty.checks.${failedCheck.name}.problem`)}
          message={t('sharing.tapToCheck')}
          onPress={() => router.navigate('/duty-check')}
        />
      )}
      <Card>
        <Row gap={16}>
          {!isLargeText && (
            <IconTile icon={Radio} tone={isUnreachable ? 'warning' : 'success'} size={56} />
          )}
          <Column flex={1} gap={2}>
            <Text role="heading" variant="heading">
              {t('duty.idleTitle')}
            </Text>
            <Text variant="secondary">
              {t(isUnreachable ? 'duty.unreachableMessage' : 'duty.idleMessage')}
            </Text>
          </Column>
        </Row>
      </Card>
      <Card isPadded={false} style={styles.map}>
        <ProvinceMap isInteractive={false} bounds={getBounds([marker])} markers={[marker]} />
        {isSharing && unit.position && (
          <Row style={styles.age}>
            <PositionAgePill recordedAt={unit.position.recordedAt} />
          </Row>
        )}
      </Card>
      <Text variant="secondary" align="center">
        {unit.position
          ? t(isSharing ? 'duty.positionShared' : 'duty.lastPosition', {
              time: formatTime(unit.position.recordedAt),
            })
          : t('duty.positionAtStation', { station: unit.station.name })}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  map: { flexGrow: 1, minHeight: 200 },
  age: { position: 'absolute', top: 12, left: 12, right: 12 },
});
