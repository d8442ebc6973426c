import { FlashList } from '@shopify/flash-list';
import { router, useIsFocused } from 'expo-router';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import History from 'lucide-react-native/icons/history';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { type IncidentHistory, useIncidentHistory } from '../../queries/history-queries';
import { Button } from '../../ui/button';
import { CardSegment } from '../../ui/card';
import { ErrorBanner } from '../../ui/error-banner';
import { Column } from '../../ui/layout';
import { MessageState } from '../../ui/message-state';
import { QueryFallback, StaleDataBanner } from '../../ui/query-state';
import { Screen } from '../../ui/screen';
import { LargeHeader } from '../../ui/screen-header';
import { SCREEN_MARGIN } from '../../ui/tokens';
import { useRefresh } from '../../ui/use-refresh';
import { HistoryRow } from './history-row';

function EmptyHistory(): ReactNode {
  const { t } = useTranslation();
  return (
    <MessageState
      icon={History}
      title={t('history.emptyTitle')}
      message={t('history.emptyMessage')}
    >
      <Button
        label={t('practice.title')}
        icon={GraduationCap}
        variant="outline"
        onPress={() => router.navigate('/practice')}
      />
    </MessageState>
  );
}

function HistoryList({ history }: { history: IncidentHistory }): ReactNode {
  const { t } = useTranslation();
  const { incidents, firstPageQuery, fetchOlderPage, olderPageError } = history;
  const refresh = useRefresh(firstPageQuery.refetch);
  if (!incidents) return <QueryFallback query={firstPageQuery} />;
  if (incidents.length === 0) return <EmptyHistory />;
  return (
    <FlashList
      {...refresh}
      data={incidents}
      keyExtractor={(incident) => incident.id}
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === incidents.length - 1}>
          <HistoryRow incident={item} />
        </CardSegment>
      )}
      onEndReached={fetchOlderPage}
      ListFooterComponent={
        <Column gap={8} style={styles.footer}>
          <ErrorBanner error={olderPageError} />
          {history.hasOlderPage && (
            <Button
              label={t('history.showOlder')}
              variant="plain"
              size="small"
              isLoading={history.isFetchingOlderPage}
              onPress={fetchOlderPage}
            />
          )}
        </Column>
      }
    />
  );
}

export function HistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const history = useIncidentHistory({ isVisible: useIsFocused() });
  return (
    <Screen isScrollable={false} header={<LargeHeader title={t('history.tab')} />}>
      <Column flex={1} gap={12} style={styles.content}>
        <StaleDataBanner query={history.firstPageQuery} />
        <HistoryList history={history} />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 4 },
  footer: { paddingVertical: 8 },
});
