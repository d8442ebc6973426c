import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackButton } from '../../ui/back-button';
import { Column, Row } from '../../ui/layout';
import { Skeleton, SkeletonBlock, SkeletonRow } from '../../ui/skeleton';
import { useTheme } from '../../ui/use-theme';
import { CallDispatchButton } from '../hotlines/call-dispatch-button';
import { MapSheetLayout } from '../map/map-sheet-layout';

export function TrackingSkeleton(): ReactNode {
  const { t } = useTranslation();
  const { tints } = useTheme();
  return (
    <MapSheetLayout
      renderMap={() => <Column flex={1} style={{ backgroundColor: tints.neutral }} />}
      header={
        <Row>
          <BackButton isFloating />
        </Row>
      }
      summary={
        <Skeleton>
          <Row gap={12}>
            <Column flex={1} gap={8}>
              <SkeletonBlock width="80%" height={24} />
              <SkeletonBlock width="55%" height={14} />
            </Column>
            <SkeletonBlock width={52} height={52} />
          </Row>
          <SkeletonBlock height={24} />
          <SkeletonBlock height={48} />
        </Skeleton>
      }
      footer={<CallDispatchButton label={t('tracking.callDispatch')} />}
    >
      <SkeletonRow />
    </MapSheetLayout>
  );
}
