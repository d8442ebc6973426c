import type { RoadClosure, RoadSection } from '@dispatch/common/api/road-closures';
import type { Coordinates } from '@dispatch/common/domain/coordinates';
import type { Feature } from 'geojson';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRoadClosures, useRoadSection } from '../../queries/road-closure-queries';
import { BackButton } from '../../ui/back-button';
import { Banner } from '../../ui/banner';
import { ErrorBanner } from '../../ui/error-banner';
import { IconButton } from '../../ui/icon-button';
import { Column, Row } from '../../ui/layout';
import { StaleDataBanner } from '../../ui/query-state';
import { Text } from '../../ui/text';
import { useBackPress } from '../../ui/use-back-press';
import { PlaceSearchSheet } from '../calls/place-search-sheet';
import { MapSheetLayout } from '../map/map-sheet-layout';
import { ClosureList } from './closure-list';
import { ClosuresMap } from './closures-map';
import { ClosuresOverview } from './closures-overview';
import { SectionSummary } from './section-summary';

function isSameSection(first: RoadSection, second: RoadSection): boolean {
  return first.geometry.coordinates.join() === second.geometry.coordinates.join();
}

export function RoadClosuresScreen(): ReactNode {
  const { t } = useTranslation();
  const { query, closures } = useRoadClosures();
  // A selected closure needs no lookup, so it also opens without a connection.
  const [selection, setSelection] = useState<{ tap?: Coordinates; closure?: RoadClosure }>({});
  const [focus, setFocus] = useState<Coordinates | null>(null);
  const [isSearching, setIsSearching] = useState(false);
  const lookup = useRoadSection(selection.tap ?? null);
  const section = selection.closure ?? lookup.data;
  const closure = closures.find((candidate) => section && isSameSection(candidate, section));
  useBackPress(section ? () => setSelection({}) : undefined);
  if (section && section !== focus) setFocus(section);

  function selectClosure(selected: RoadClosure): void {
    setSelection({ closure: selected });
  }

  function selectTap(tap: Coordinates, features: Feature[]): void {
    const pressedIds = features.map((feature) => feature.properties?.closureId);
    const pressedClosure = closures.find(({ id }) => pressedIds.includes(id));
    setSelection(pressedClosure ? { closure: pressedClosure } : { tap });
  }

  function showSearchResult({ lat, lng }: Coordinates): void {
    setSelection({});
    setFocus({ lat, lng });
    setIsSearching(false);
  }

  const summary = section ? (
    <SectionSummary
      section={closure ?? section}
      closure={closure}
      onDeselect={() => setSelection({})}
    />
  ) : (
    <>
      <Column>
        <Text role="heading" variant="heading">
          {t('roadClosures.title')}
        </Text>
        <Text variant="secondary" aria-live="polite">
          {t(lookup.isLoading ? 'roadClosures.findingRoad' : 'roadClosures.hint')}
        </Text>
      </Column>
      {section === null && (
        <Banner tone="warning" icon={MapPinOff} title={t('roadClosures.noRoad')} />
      )}
      <ErrorBanner error={lookup.error} />
      <ClosuresOverview query={query} closures={closures} onSelect={selectClosure} />
    </>
  );

  return (
    <>
      <MapSheetLayout
        renderMap={(insets) => (
          <ClosuresMap
            {...insets}
            focus={focus}
            highlightedSection={closure ? null : section}
            onPress={selectTap}
          />
        )}
        header={
          <Row justify="space-between" style={{ pointerEvents: 'box-none' }}>
            <BackButton isFloating />
            <IconButton
              icon={Search}
              accessibilityLabel={t('calls.findPlace')}
              onPress={() => setIsSearching(true)}
              isFloating
            />
          </Row>
        }
        summary={
          <>
            <StaleDataBanner query={query} />
            {summary}
          </>
        }
      >
        {closures.length > 0 && <ClosureList closures={closures} onSelect={selectClosure} />}
      </MapSheetLayout>
      {isSearching && (
        <PlaceSearchSheet onSelect={showSearchResult} onClose={() => setIsSearching(false)} />
      )}
    </>
  );
}
