import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SectionTitle } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Touchable } from '../../ui/touchable';
import type { QueueSection } from './queue-sections';

interface QueueSectionHeaderProps {
  section: QueueSection;
  rowCount: number;
  isCollapsed: boolean;
  onToggle: (section: QueueSection) => void;
}

/** Every section but the new requests can be collapsed. */
export function QueueSectionHeader({
  section,
  rowCount,
  isCollapsed,
  onToggle,
}: QueueSectionHeaderProps): ReactNode {
  const { t } = useTranslation();
  const title = <SectionTitle>{`${t(`queue.status.${section}`)} · ${rowCount}`}</SectionTitle>;
  if (section === 'new') return <View style={styles.fixed}>{title}</View>;
  return (
    <Touchable aria-expanded={!isCollapsed} onPress={() => onToggle(section)} style={styles.toggle}>
      {title}
      <Icon icon={isCollapsed ? ChevronDown : ChevronUp} color="textSecondary" size={20} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  fixed: { paddingBottom: 8 },
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingRight: 12,
  },
});
