import { type ComponentProps, type ReactNode, useState } from 'react';
import { Column } from '../../ui/layout';
import { ProvinceMap } from '../map/province-map';
import { declutterMarkers } from './declutter-markers';

const MIN_ICON_DISTANCE_DP = 30;
const METERS_PER_LATITUDE_DEGREE = 111_000;

/** A map of many markers, on which no icons overlap at any zoom. A later marker has priority. */
export function DeclutteredMap({
  markers = [],
  ...mapProps
}: Omit<ComponentProps<typeof ProvinceMap>, 'onMoveEnd'>): ReactNode {
  const [heightDp, setHeightDp] = useState(0);
  const [heightM, setHeightM] = useState(0);
  const minDistanceM = heightDp > 0 ? (MIN_ICON_DISTANCE_DP * heightM) / heightDp : 0;
  return (
    <Column flex={1} onLayout={(event) => setHeightDp(event.nativeEvent.layout.height)}>
      <ProvinceMap
        {...mapProps}
        markers={declutterMarkers(markers, minDistanceM)}
        onMoveEnd={({ bounds: [, south, , north] }) =>
          setHeightM((north - south) * METERS_PER_LATITUDE_DEGREE)
        }
      />
    </Column>
  );
}
