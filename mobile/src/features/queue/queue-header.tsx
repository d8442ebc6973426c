import { MAX_SEARCH_LENGTH } from '@dispatch/common/api/dispatch';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../ui/button';
import { IconButton } from '../../ui/icon-button';
import { Column, Row } from '../../ui/layout';
import { SearchField } from '../../ui/search-field';
import { Text } from '../../ui/text';
import { RADII, SCREEN_MARGIN } from '../../ui/tokens';
import type { QueueFilterProps } from './queue-props';

export function QueueHeader({ filters, onChangeFilters }: QueueFilterProps): ReactNode {
  const { t } = useTranslation();
  const setSearch = (search?: string): void => onChangeFilters({ ...filters, search });
  if (filters.search !== undefined) {
    return (
      <Row gap={8} style={styles.header}>
        <Column flex={1}>
          <SearchField
            label={t('queue.searchHint')}
            value={filters.search}
            onChangeText={setSearch}
            maxLength={MAX_SEARCH_LENGTH}
            autoFocus
          />
        </Column>
        <IconButton icon={X} accessibilityLabel={t('queue.closeSearch')} onPress={setSearch} />
      </Row>
    );
  }
  return (
    <Row gap={8} isWrapping justify="space-between" style={styles.header}>
      <Text role="heading" variant="title">
        {t('queue.title')}
      </Text>
      <Row gap={8} isWrapping style={styles.actions}>
        <IconButton
          icon={Search}
          accessibilityLabel={t('queue.search')}
          onPress={() => setSearch('')}
        />
        <Button
          label={t('calls.title')}
          icon={Plus}
          size="small"
          onPress={() => router.navigate('/log-call')}
          style={styles.pill}
        />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 64,
    alignContent: 'center',
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 8,
  },
  actions: { flexShrink: 1 },
  pill: { flexShrink: 1, borderRadius: RADII.pill },
});
