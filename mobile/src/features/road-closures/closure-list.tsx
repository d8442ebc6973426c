import type { RoadClosure } from '@dispatch/common/api/road-closures';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../ui/card';
import { IconTile } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { useClosureText } from './use-closure-text';

interface ClosureListProps {
  closures: RoadClosure[];
  onSelect: (closure: RoadClosure) => void;
}

export function ClosureList({ closures, onSelect }: ClosureListProps): ReactNode {
  const { t } = useTranslation();
  const { formatRoadName, formatLocation, formatClosedUntil } = useClosureText();
  return (
    <CardList>
      {closures.map((closure) => (
        <ListRow
          key={closure.id}
          title={formatRoadName(closure)}
          subtitle={`${t(`roadClosures.reasons.${closure.reason}`)} · ${formatLocation(closure)}`}
          leading={<IconTile icon={CircleMinus} tone="danger" size={40} />}
          onPress={() => onSelect(closure)}
        >
          <Text variant="secondary">{formatClosedUntil(closure.closedUntil)}</Text>
        </ListRow>
      ))}
    </CardList>
  );
}
