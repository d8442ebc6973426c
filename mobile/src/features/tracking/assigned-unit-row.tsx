import type { Assignment } from '@dispatch/common/api/assignments';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconTile } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useIsLargeText } from '../../ui/use-is-large-text';
import { useTheme } from '../../ui/use-theme';
import { UNIT_APPEARANCES } from '../incident/incident-appearance';
import { formatTravelDistance } from '../incident/incident-text';

function Plate({ plate }: { plate: string }): ReactNode {
  return (
    <View style={[styles.plate, { borderColor: useTheme().colors.text }]}>
      <Text variant="secondaryStrong">{plate}</Text>
    </View>
  );
}

export function AssignedUnitRow({ assignment }: { assignment: Assignment }): ReactNode {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { unitKind, unitName, estimate, status, plate } = assignment;
  return (
    <Row accessible gap={12}>
      <IconTile icon={UNIT_APPEARANCES[unitKind].icon} tone="progress" />
      <Column flex={1} align="flex-start">
        <Text variant="label">{unitName}</Text>
        <Text variant="secondary">
          {estimate ? formatTravelDistance(t, estimate) : t(`incident.assignmentStatus.${status}`)}
        </Text>
        {isLargeText && <Plate plate={plate} />}
      </Column>
      {!isLargeText && <Plate plate={plate} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  plate: { paddingHorizontal: 10, paddingVertical: 6, borderWidth: 1.5, borderRadius: 8 },
});
