import type { Assignment } from '@dispatch/common/api/assignments';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import Timer from 'lucide-react-native/icons/timer';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '../../ui/badge';
import { CardList } from '../../ui/card';
import { IconTile } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { useIsLargeText } from '../../ui/use-is-large-text';
import { EtaTile } from '../incident/eta-tile';
import { UNIT_APPEARANCES } from '../incident/incident-appearance';
import { formatTravelDistance } from '../incident/incident-text';
import { AssignmentWarning } from '../queue/incident-badges';
import { isReceiptOverdue } from '../queue/queue-sections';
import { CrewContacts } from '../units/crew-contacts';
import { ActionTile } from './action-tile';
import { EtaSheet, RelayStatusSheet, ReleaseSheet } from './assignment-sheets';

const SHEETS = { status: RelayStatusSheet, eta: EtaSheet, release: ReleaseSheet };

interface AssignedUnitCardProps {
  assignment: Assignment;
  isOnlyUnit: boolean;
  onReplace: () => void;
}

export function AssignedUnitCard({
  assignment,
  isOnlyUnit,
  onReplace,
}: AssignedUnitCardProps): ReactNode {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const [sheetName, setSheetName] = useState<keyof typeof SHEETS | null>(null);
  const { unitName: unit, unitKind, status, plate, estimate, destination, receipt } = assignment;
  const Sheet = sheetName && SHEETS[sheetName];
  return (
    <>
      <CardList>
        <Column>
          <ListRow
            title={unit}
            subtitle={`${t(`incident.assignmentStatus.${status}`)} · ${destination?.name ?? plate}`}
            leading={
              !isLargeText && <IconTile icon={UNIT_APPEARANCES[unitKind].icon} tone="progress" />
            }
            trailing={estimate && <EtaTile estimate={estimate} />}
          >
            {estimate && <Text variant="secondary">{formatTravelDistance(t, estimate)}</Text>}
          </ListRow>
          <Row style={styles.badges}>
            {status === 'dispatched' && receipt === 'received' && (
              <Badge tone="success" icon={CheckCheck} label={t('dispatch.received')} />
            )}
            <AssignmentWarning assignment={assignment} />
          </Row>
        </Column>
        <Row isWrapping align="stretch">
          <ActionTile
            icon={RadioTower}
            label={t('dispatch.relay')}
            accessibilityLabel={t('dispatch.relayTitle', { unit })}
            onPress={() => setSheetName('status')}
          />
          {estimate && (
            <ActionTile
              icon={Timer}
              label={t('dispatch.setEta')}
              accessibilityLabel={t('dispatch.etaTitle', { unit })}
              onPress={() => setSheetName('eta')}
            />
          )}
          <ActionTile
            icon={ArrowLeftRight}
            label={t('dispatch.replace')}
            accessibilityLabel={t('dispatch.replaceUnit', { unit })}
            onPress={onReplace}
          />
          <ActionTile
            icon={CircleMinus}
            color="danger"
            label={t('dispatch.release')}
            accessibilityLabel={t('dispatch.releaseUnit', { unit })}
            onPress={() => setSheetName('release')}
          />
        </Row>
      </CardList>
      {isReceiptOverdue(assignment) && <CrewContacts unitId={assignment.unitId} />}
      {Sheet && (
        <Sheet assignment={assignment} isOnlyUnit={isOnlyUnit} onClose={() => setSheetName(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  badges: { marginTop: -6, paddingHorizontal: 16, paddingBottom: 10 },
});
