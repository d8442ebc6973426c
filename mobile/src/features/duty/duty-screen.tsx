import type { CrewState } from '@dispatch/common/api/assignments';
import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import Moon from 'lucide-react-native/icons/moon';
import Power from 'lucide-react-native/icons/power';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { MessageState } from '../../ui/message-state';
import { QueryFallback } from '../../ui/query-state';
import { Screen } from '../../ui/screen';
import { LargeHeader } from '../../ui/screen-header';
import { Skeleton, SkeletonBlock } from '../../ui/skeleton';
import { SignalBanner } from '../assignment/signal-banner';
import { CallDispatchButton } from '../hotlines/call-dispatch-button';
import { AccountButtons } from './account-buttons';
import { IdleStatus } from './idle-status';
import { OffDutyButton } from './off-duty-button';

interface DutyScreenProps {
  query: UseQueryResult<CrewState>;
}

function DutyStatus({ query }: DutyScreenProps): ReactNode {
  const { t } = useTranslation();
  if (!query.data) {
    return (
      <QueryFallback
        query={query}
        skeleton={
          <Skeleton>
            <SkeletonBlock height={96} />
            <SkeletonBlock height={280} />
          </Skeleton>
        }
      />
    );
  }
  const { unit } = query.data;
  if (!unit) {
    return (
      <MessageState icon={Users} title={t('duty.noUnitTitle')} message={t('duty.noUnitMessage')} />
    );
  }
  if (unit.availability !== 'offline')
    return <IdleStatus unit={unit} hasRefetchFailed={query.isError} />;
  return <MessageState icon={Moon} title={t('duty.offTitle')} message={t('duty.offMessage')} />;
}

function DutyAction({ unit }: Pick<CrewState, 'unit'>): ReactNode {
  const { t } = useTranslation();
  if (!unit) return <CallDispatchButton label={t('duty.callDispatch')} variant="outline" />;
  if (unit.availability !== 'offline') {
    return (
      <Row gap={8} isWrapping>
        <CallDispatchButton
          label={t('duty.dispatch')}
          accessibilityLabel={t('duty.callDispatch')}
          variant="outline"
          style={{ flexGrow: 1 }}
        />
        <OffDutyButton unit={unit} />
      </Row>
    );
  }
  return (
    <Button
      label={t('duty.goOnDuty')}
      icon={Power}
      variant="progress"
      size="large"
      onPress={() => router.navigate('/duty-check')}
    />
  );
}

/** What a responder sees without an assignment. */
export function DutyScreen({ query }: DutyScreenProps): ReactNode {
  const { t } = useTranslation();
  const unit = query.data?.unit;
  return (
    <Screen
      header={
        <LargeHeader
          title={unit?.name ?? t('duty.title')}
          subtitle={unit ? `${unit.plate} · ${unit.station.name}` : undefined}
          maxTitleLineCount={2}
          trailing={<AccountButtons />}
        />
      }
      footer={!query.isPending && <DutyAction unit={unit ?? null} />}
      onRefresh={query.refetch}
    >
      <SignalBanner query={query} />
      <DutyStatus query={query} />
    </Screen>
  );
}
