import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, View } from 'react-native';
import { CardList } from './card';
import { Column, Row } from './layout';
import { Pulse } from './pulse';
import { RADII } from './tokens';
import { useTheme } from './use-theme';

export function SkeletonBlock({
  width = '100%',
  height,
}: {
  width?: DimensionValue;
  height: number;
}): ReactNode {
  return (
    <View
      style={{ width, height, borderRadius: RADII.tile, backgroundColor: useTheme().colors.border }}
    />
  );
}

export function SkeletonRow(): ReactNode {
  return (
    <Row gap={12} style={{ padding: 16 }}>
      <SkeletonBlock width={44} height={44} />
      <Column flex={1} gap={8}>
        <SkeletonBlock width="55%" height={16} />
        <SkeletonBlock width="80%" height={12} />
      </Column>
    </Row>
  );
}

/** Pulses its blocks, and tells a screen reader that they are loading. */
export function Skeleton({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  return (
    <Pulse accessible role="progressbar" aria-label={t('common.loading')} style={{ gap: 12 }}>
      {children}
    </Pulse>
  );
}

/** `children` are blocks that stand above the rows. */
export function ListSkeleton({
  rowCount = 4,
  children,
}: {
  rowCount?: number;
  children?: ReactNode;
}): ReactNode {
  return (
    <Skeleton>
      {children}
      <CardList>
        {Array.from({ length: rowCount }, (_, index) => (
          <SkeletonRow key={index} />
        ))}
      </CardList>
    </Skeleton>
  );
}
