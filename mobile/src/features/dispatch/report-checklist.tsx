import type { Incident } from '@dispatch/common/api/incidents';
import { type Coordinates, getDistanceM } from '@dispatch/common/domain/coordinates';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Square from 'lucide-react-native/icons/square';
import SquareCheckBig from 'lucide-react-native/icons/square-check-big';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatDistance } from '../../i18n/format';
import { useDateFormat } from '../../i18n/use-date-format';
import { Badge, type BadgeProps } from '../../ui/badge';
import { CardList } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import { formatIncidentTitle } from '../incident/incident-text';

export interface ChecklistItem {
  report: Incident;
  badge?: BadgeProps;
  /** Left out by "Select all". */
  needsOwnDecision?: boolean;
}

interface CheckRowProps {
  title: string;
  subtitle?: string;
  isChecked: boolean;
  onToggle: () => void;
  children?: ReactNode;
}

function CheckRow({ isChecked, onToggle, ...row }: CheckRowProps): ReactNode {
  const box = (
    <Icon
      icon={isChecked ? SquareCheckBig : Square}
      color={isChecked ? 'progress' : 'textSecondary'}
    />
  );
  return (
    <Touchable role="checkbox" aria-checked={isChecked} onPress={onToggle} style={styles.checkRow}>
      <ListRow {...row} leading={box} />
    </Touchable>
  );
}

interface ReportChecklistProps {
  items: ChecklistItem[];
  /** Each row shows its distance from here. */
  origin: Coordinates;
  selectedIds: string[];
  onSelect: (ids: string[]) => void;
  onOpenIncident: (incidentId: string) => void;
}

export function ReportChecklist({
  items,
  origin,
  selectedIds,
  onSelect,
  onOpenIncident,
}: ReportChecklistProps): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useDateFormat();
  const bulkIds = items.filter((item) => !item.needsOwnDecision).map(({ report }) => report.id);
  const areAllSelected = bulkIds.every((id) => selectedIds.includes(id));
  return (
    <CardList>
      {bulkIds.length > 1 && (
        <CheckRow
          title={t('links.selectAll', { reportCount: bulkIds.length })}
          isChecked={areAllSelected}
          onToggle={() => onSelect(areAllSelected ? [] : bulkIds)}
        />
      )}
      {items.map(({ report, badge }) => {
        const { id, number, description, triage, createdAt } = report;
        const isChecked = selectedIds.includes(id);
        const facts = [
          `#${number}`,
          formatDistance(t, getDistanceM(origin, report)),
          formatTime(createdAt),
        ];
        return (
          <Row key={id} align="stretch">
            <CheckRow
              title={formatIncidentTitle(t, report)}
              subtitle={facts.join(' · ')}
              isChecked={isChecked}
              onToggle={() =>
                onSelect(
                  isChecked ? selectedIds.filter((other) => other !== id) : [...selectedIds, id],
                )
              }
            >
              <Text variant="secondary" color="text" numberOfLines={2}>
                {description ?? triage?.callerName}
              </Text>
              {badge && (
                <Row style={styles.badge}>
                  <Badge {...badge} />
                </Row>
              )}
            </CheckRow>
            <Touchable
              aria-label={t('links.openReport', { number })}
              onPress={() => onOpenIncident(id)}
              style={styles.openButton}
            >
              <Icon icon={ChevronRight} color="textSecondary" size={20} />
            </Touchable>
          </Row>
        );
      })}
    </CardList>
  );
}

const styles = StyleSheet.create({
  checkRow: { flexGrow: 1, flexShrink: 1 },
  badge: { paddingTop: 4 },
  openButton: { alignItems: 'center', justifyContent: 'center' },
});
