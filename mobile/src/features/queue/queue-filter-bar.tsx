import type { Incident } from '@dispatch/common/api/incidents';
import { INCIDENT_TYPES } from '@dispatch/common/domain/incident-type';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useUser } from '../../app-context';
import { useVillages } from '../../queries/province-queries';
import { Chip } from '../../ui/chip';
import { type Choice, ChoiceList } from '../../ui/choice-list';
import { ModalSheet } from '../../ui/modal-sheet';
import { SCREEN_MARGIN } from '../../ui/tokens';
import {
  isClosedFilter,
  listFilteredEntries,
  type QueueFilters,
  STATUS_FILTERS,
} from './queue-filters';
import type { QueueFilterProps } from './queue-props';

interface FilterChipProps<Value> {
  title: string;
  /** The first option filters nothing. */
  options: Choice<Value>[];
  value: Value;
  defaultLabel?: string;
  /** The number of open rows that choosing `value` would show. */
  countRows: (value: Value) => number;
  onChange: (value: Value) => void;
}

function FilterChip<Value>({
  title,
  options,
  value,
  defaultLabel = title,
  countRows,
  onChange,
}: FilterChipProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.slice(1).find((option) => option.value === value);

  function appendRowCount(option: Choice<Value>, index: number): Choice<Value> {
    const rowCount = index === 0 ? 0 : countRows(option.value);
    return rowCount === 0 ? option : { ...option, label: `${option.label} · ${rowCount}` };
  }

  return (
    <>
      <Chip
        label={selectedOption?.label ?? defaultLabel}
        trailingIcon={ChevronDown}
        isSelected={selectedOption !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ModalSheet title={title} onClose={() => setIsOpen(false)}>
          <ChoiceList
            options={options.map(appendRowCount)}
            value={value}
            onSelect={(selectedValue) => {
              onChange(selectedValue);
              setIsOpen(false);
            }}
          />
        </ModalSheet>
      )}
    </>
  );
}

export function QueueFilterBar({
  incidents,
  filters,
  onChangeFilters,
}: QueueFilterProps & { incidents: Incident[] | undefined }): ReactNode {
  const { t } = useTranslation();
  const userId = useUser()?.id;
  const { data: villages = [] } = useVillages();
  const municipalities = [...new Set(villages.map((village) => village.municipality))].sort();
  const openLabel = t('queue.status.open');
  const countRows = (change: Partial<QueueFilters>): number =>
    listFilteredEntries(incidents ?? [], { ...filters, ...change }).length;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.bar}
    >
      <FilterChip
        title={t('queue.filter.status')}
        defaultLabel={incidents ? `${openLabel} · ${incidents.length}` : openLabel}
        options={STATUS_FILTERS.map((value) => ({ value, label: t(`queue.status.${value}`) }))}
        value={filters.status}
        countRows={(status) => countRows({ status })}
        onChange={(status) => onChangeFilters({ ...filters, status })}
      />
      <FilterChip
        title={t('queue.filter.type')}
        options={[
          { value: undefined, label: t('queue.filter.allTypes') },
          ...INCIDENT_TYPES.map((value) => ({ value, label: t(`incident.type.${value}`) })),
        ]}
        value={filters.type}
        countRows={(type) => countRows({ type })}
        onChange={(type) => onChangeFilters({ ...filters, type })}
      />
      <FilterChip
        title={t('queue.filter.town')}
        options={[
          { value: undefined, label: t('queue.filter.allTowns') },
          ...municipalities.map((value) => ({ value, label: value })),
        ]}
        value={filters.municipality}
        countRows={(municipality) => countRows({ municipality })}
        onChange={(municipality) => onChangeFilters({ ...filters, municipality })}
      />
      {!isClosedFilter(filters.status) && (
        <Chip
          label={t('queue.filter.mine')}
          isSelected={filters.handlerId !== undefined}
          onPress={() =>
            onChangeFilters({ ...filters, handlerId: filters.handlerId ? undefined : userId })
          }
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { gap: 6, paddingHorizontal: SCREEN_MARGIN },
});
