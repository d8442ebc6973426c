import type { CallLocation } from '@dispatch/common/api/dispatch';
import { MAX_NAME_LENGTH } from '@dispatch/common/api/fields';
import type { PlaceKind } from '@dispatch/common/api/places';
import { type Coordinates, formatCoordinates } from '@dispatch/common/domain/coordinates';
import { containsLink, parseCoordinates } from '@dispatch/common/domain/parse-coordinates';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlaceSearch } from '../../queries/dispatch-queries';
import { CardList } from '../../ui/card';
import { ErrorBanner } from '../../ui/error-banner';
import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { ListSkeleton } from '../../ui/skeleton';
import { Text } from '../../ui/text';
import { useDebouncedValue } from '../../ui/use-debounced-value';
import { useLocationName } from '../location/use-location-name';

const MAX_RESULT_COUNT = 6;
/** The point of one of these is the middle of an area, not the caller's position. */
const AREA_KINDS: PlaceKind[] = ['village', 'city', 'town', 'island'];

interface LocationResultsProps {
  text: string;
  /** `landmark` names a place that is smaller than a village. */
  onSelect: (location: CallLocation, landmark?: string) => void;
}

function CoordinatesResult({
  coordinates,
  onSelect,
}: Pick<LocationResultsProps, 'onSelect'> & { coordinates: Coordinates }): ReactNode {
  return (
    <CardList>
      <ListRow
        title={formatCoordinates(coordinates)}
        subtitle={useLocationName(coordinates)}
        leading={<Icon icon={LocateFixed} color="progress" />}
        onPress={() => onSelect({ ...coordinates, locationSource: 'manual' })}
      />
    </CardList>
  );
}

function PlaceResults({ text, onSelect }: LocationResultsProps): ReactNode {
  const { t } = useTranslation();
  const { data: places, error } = usePlaceSearch(
    useDebouncedValue(text.trim().slice(0, MAX_NAME_LENGTH)),
  );
  if (error) return <ErrorBanner error={error} />;
  if (!places) return <ListSkeleton rowCount={1} />;
  if (places.length === 0) return <Text variant="secondary">{t('calls.noPlaces')}</Text>;
  return (
    <CardList>
      {places
        .slice(0, MAX_RESULT_COUNT)
        .map(({ id, kind, name, villageName, municipality, lat, lng }) => (
          <ListRow
            key={id}
            title={name}
            subtitle={
              kind === 'village'
                ? t('calls.villageOf', { municipality })
                : `${villageName}, ${municipality}`
            }
            leading={<Icon icon={MapPin} color="textSecondary" />}
            onPress={() =>
              AREA_KINDS.includes(kind)
                ? onSelect({ lat, lng, locationSource: 'village_centroid' })
                : onSelect({ lat, lng, locationSource: 'manual' }, name)
            }
          />
        ))}
    </CardList>
  );
}

/** What `text` can mean: coordinates, a maps link, or the name of a village or landmark. */
export function LocationResults({ text, onSelect }: LocationResultsProps): ReactNode {
  const { t } = useTranslation();
  if (text.trim() === '') return null;
  const coordinates = parseCoordinates(text);
  if (coordinates) return <CoordinatesResult coordinates={coordinates} onSelect={onSelect} />;
  if (containsLink(text))
    return (
      <Text variant="secondary" color="warning">
        {t('calls.linkWithoutCoordinates')}
      </Text>
    );
  return <PlaceResults text={text} onSelect={onSelect} />;
}
