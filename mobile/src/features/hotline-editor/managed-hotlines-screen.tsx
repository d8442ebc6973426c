import type { Hotline } from '@dispatch/common/api/hotlines';
import { formatPhoneNumber } from '@dispatch/common/domain/phone-number';
import { router } from 'expo-router';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Phone from 'lucide-react-native/icons/phone';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDirectoryMutation, useHotlineDirectory } from '../../queries/hotline-queries';
import { reorderHotlines } from '../../services/api/hotline-endpoints';
import { Button } from '../../ui/button';
import { CardList, Section } from '../../ui/card';
import { ErrorBanner } from '../../ui/error-banner';
import { IconButton } from '../../ui/icon-button';
import { Column, Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { MessageState } from '../../ui/message-state';
import { QueryFallback, StaleDataBanner } from '../../ui/query-state';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { useIsLargeText } from '../../ui/use-is-large-text';
import { groupHotlines } from '../hotlines/hotline-groups';

const DIRECTIONS = [
  { name: 'moveUp', icon: ArrowUp, offset: -1 },
  { name: 'moveDown', icon: ArrowDown, offset: 1 },
] as const;

interface MoveButtonsProps {
  hotline: Hotline;
  group: Hotline[];
  onSwap: (firstId: string, secondId: string) => void;
}

function MoveButtons({ hotline, group, onSwap }: MoveButtonsProps): ReactNode {
  const { t } = useTranslation();
  const Layout = useIsLargeText() ? Column : Row;
  return (
    <Layout gap={8}>
      {DIRECTIONS.map(({ name, icon, offset }) => {
        const adjacent = group[group.indexOf(hotline) + offset];
        return (
          <IconButton
            key={name}
            icon={icon}
            accessibilityLabel={t(`hotlines.editor.${name}`, { label: hotline.label })}
            isDisabled={!adjacent}
            onPress={() => adjacent && onSwap(hotline.id, adjacent.id)}
          />
        );
      })}
    </Layout>
  );
}

export function ManagedHotlinesScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useHotlineDirectory();
  const reordering = useDirectoryMutation(reorderHotlines);
  const [isOrdering, setIsOrdering] = useState(false);
  const allHotlines = query.data?.items ?? [];

  function swapHotlines(firstId: string, secondId: string): void {
    const replacementIds = { [firstId]: secondId, [secondId]: firstId };
    reordering.mutate(allHotlines.map(({ id }) => replacementIds[id] ?? id));
  }

  const groups = groupHotlines(allHotlines);
  const canReorder = groups.some(({ hotlines }) => hotlines.length > 1);
  const orderButton = canReorder && !isOrdering && (
    <Button
      label={t('hotlines.editor.reorder')}
      variant="link"
      size="small"
      onPress={() => setIsOrdering(true)}
    />
  );
  return (
    <Screen
      header={<ScreenHeader title={t('hotlines.title')} trailing={orderButton} />}
      onRefresh={query.refetch}
      footer={
        isOrdering ? (
          <>
            <ErrorBanner error={reordering.error} />
            <Button
              label={t('hotlines.editor.done')}
              isLoading={reordering.isPending}
              onPress={() => setIsOrdering(false)}
            />
          </>
        ) : (
          <Button
            label={t('hotlines.editor.add')}
            icon={Plus}
            onPress={() => router.navigate('/managed-hotlines/edit')}
          />
        )
      }
    >
      <StaleDataBanner query={query} />
      {!query.data && <QueryFallback query={query} />}
      {query.data?.items.length === 0 && (
        <MessageState
          icon={Phone}
          title={t('hotlines.editor.emptyTitle')}
          message={t('hotlines.editor.emptyMessage')}
        />
      )}
      {groups.map(({ category, hotlines }) => (
        <Section key={category} title={t(`hotlines.category.${category}`)}>
          <CardList>
            {hotlines.map((hotline) => (
              <ListRow
                key={hotline.id}
                title={hotline.label}
                subtitle={formatPhoneNumber(hotline.number)}
                trailing={
                  isOrdering && hotlines.length > 1 ? (
                    <MoveButtons hotline={hotline} group={hotlines} onSwap={swapHotlines} />
                  ) : undefined
                }
                onPress={
                  isOrdering
                    ? undefined
                    : () => router.navigate(`/managed-hotlines/edit?id=${hotline.id}`)
                }
              />
            ))}
          </CardList>
        </Section>
      ))}
    </Screen>
  );
}
