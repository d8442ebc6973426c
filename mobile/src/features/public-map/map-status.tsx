import type { UseQueryResult } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import MapIcon from 'lucide-react-native/icons/map';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatError } from '../../i18n/format';
import { Banner } from '../../ui/banner';
import { IconTile } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { StaleDataBanner } from '../../ui/query-state';
import { Skeleton, SkeletonRow } from '../../ui/skeleton';
import { SCREEN_MARGIN } from '../../ui/tokens';
import type { MapFilter } from './map-content';

interface MapStatusProps {
  filter: MapFilter;
  queries: UseQueryResult[];
  isEmpty: boolean;
}

function QueryProblem({ query }: { query: UseQueryResult }): ReactNode {
  const { t } = useTranslation();
  if (query.data) return <StaleDataBanner query={query} />;
  return (
    <Banner
      tone="warning"
      icon={CloudOff}
      title={t('publicMap.incomplete')}
      message={formatError(t, query.error)}
      onPress={query.refetch}
    />
  );
}

/** Says that the map is empty only when every query behind it has succeeded. */
export function MapStatus({ filter, queries, isEmpty }: MapStatusProps): ReactNode {
  const { t } = useTranslation();
  const problemQuery =
    queries.find((query) => !query.data) ?? queries.find((query) => query.isError);
  if (problemQuery && !problemQuery.error) {
    return (
      <Skeleton>
        <SkeletonRow />
      </Skeleton>
    );
  }
  if (problemQuery) {
    return (
      <View style={styles.problem}>
        <QueryProblem query={problemQuery} />
      </View>
    );
  }
  if (!isEmpty) return null;
  return (
    <ListRow
      leading={<IconTile icon={MapIcon} tone="neutral" />}
      title={t(`publicMap.empty.${filter}`)}
      subtitle={filter === 'hospitals' ? undefined : t('publicMap.emptyHint')}
    />
  );
}

const styles = StyleSheet.create({
  problem: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 8, paddingBottom: 12 },
});
