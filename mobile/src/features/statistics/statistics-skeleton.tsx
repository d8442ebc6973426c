import { RESPONSE_STEPS } from '@dispatch/common/api/statistics';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../ui/card';
import { Skeleton, SkeletonBlock } from '../../ui/skeleton';
import { TabletColumns } from '../../ui/tablet-columns';

export function StatisticsSkeleton(): ReactNode {
  return (
    <Skeleton>
      <Card style={styles.card}>
        <SkeletonBlock width={180} height={32} />
        <SkeletonBlock height={128} />
      </Card>
      <TabletColumns>
        {RESPONSE_STEPS.map((step) => (
          <Card key={step} style={styles.card}>
            <SkeletonBlock width={140} height={20} />
            <SkeletonBlock width="45%" height={12} />
            <SkeletonBlock width="80%" height={12} />
          </Card>
        ))}
      </TabletColumns>
    </Skeleton>
  );
}

const styles = StyleSheet.create({ card: { gap: 20 } });
