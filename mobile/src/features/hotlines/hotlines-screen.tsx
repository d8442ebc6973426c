import type { Hotline } from '@dispatch/common/api/hotlines';
import { formatPhoneNumber } from '@dispatch/common/domain/phone-number';
import Check from 'lucide-react-native/icons/check';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useHotlineDirectory } from '../../queries/hotline-queries';
import { Badge } from '../../ui/badge';
import { CardList, Section } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { QueryFallback, StaleDataBanner } from '../../ui/query-state';
import { Screen } from '../../ui/screen';
import { LargeHeader, ScreenHeader } from '../../ui/screen-header';
import { RADII } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { useTheme } from '../../ui/use-theme';
import { groupHotlines } from './hotline-groups';
import { NationalEmergencyCard } from './national-emergency-card';
import { useCallNumber } from './use-call-number';

/** Shown until the office's directory has been fetched once. */
const BUNDLED_HOTLINES: Hotline[] = [
  { id: 'red-cross', category: 'medical', label: 'Red Cross', number: '143', sortOrder: 1 },
];

function HotlineRow({ label, number }: Pick<Hotline, 'label' | 'number'>): ReactNode {
  const { t } = useTranslation();
  const { tints } = useTheme();
  const callNumber = useCallNumber();
  const formattedNumber = formatPhoneNumber(number);
  return (
    <Touchable
      aria-label={t('hotlines.call', { label, number: formattedNumber })}
      onPress={() => callNumber(number)}
    >
      <ListRow
        title={label}
        subtitle={formattedNumber}
        trailing={
          <Column
            align="center"
            justify="center"
            style={[styles.callIcon, { backgroundColor: tints.success }]}
          >
            <Icon icon={Phone} color="success" />
          </Column>
        }
      />
    </Touchable>
  );
}

function HotlinesScreen({ Header }: { Header: typeof LargeHeader }): ReactNode {
  const { t } = useTranslation();
  const query = useHotlineDirectory();
  const directory = query.data;
  return (
    <Screen
      onRefresh={query.refetch}
      header={
        <Header
          title={t('hotlines.title')}
          trailing={
            directory && <Badge tone="success" icon={Check} label={t('hotlines.worksOffline')} />
          }
        />
      }
    >
      <NationalEmergencyCard />
      {directory?.dispatchNumber && (
        <CardList>
          <HotlineRow label={t('hotlines.dispatch')} number={directory.dispatchNumber} />
        </CardList>
      )}
      {groupHotlines(directory?.items ?? BUNDLED_HOTLINES).map(({ category, hotlines }) => (
        <Section key={category} title={t(`hotlines.category.${category}`)}>
          <CardList>
            {hotlines.map(({ id, label, number }) => (
              <HotlineRow key={id} label={label} number={number} />
            ))}
          </CardList>
        </Section>
      ))}
      {/* Last, so that a failed refetch moves no number from under a finger. */}
      {directory ? <StaleDataBanner query={query} /> : <QueryFallback query={query} />}
    </Screen>
  );
}

export function HotlinesTabScreen(): ReactNode {
  return <HotlinesScreen Header={LargeHeader} />;
}

/** The same list as a pushed screen, which needs no session. */
export function HotlineDirectoryScreen(): ReactNode {
  return <HotlinesScreen Header={ScreenHeader} />;
}

const styles = StyleSheet.create({
  callIcon: { width: 48, height: 48, borderRadius: RADII.pill },
});
