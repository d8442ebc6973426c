import type { UserSummary } from '@dispatch/common/api/verification';
import { formatPhoneNumber } from '@dispatch/common/domain/phone-number';
import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { formatAge } from '../../i18n/format';
import { Badge } from '../../ui/badge';
import { CardSegment } from '../../ui/card';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { SCREEN_MARGIN } from '../../ui/tokens';
import { useAgeMs } from '../../ui/use-now';
import { Avatar } from '../profile/avatar';
import { VerificationBadge } from '../verification/verification-badge';
import { useVillageName } from '../villages/use-village-name';

const REASON_TONES = {
  photos: 'progress',
  false_alarms: 'danger',
  identity_changed: 'warning',
} as const;

function RequestAge({ requestedAt }: { requestedAt: string }): ReactNode {
  const { t } = useTranslation();
  return <Text variant="secondary">{formatAge(t, useAgeMs(requestedAt))}</Text>;
}

/** Why and since when the user waits for review, otherwise their verification. */
export function ReviewStatus({ user }: { user: UserSummary }): ReactNode {
  const { t } = useTranslation();
  const { reviewReason, reviewRequestedAt } = user;
  return (
    <Row gap={8} isWrapping style={{ marginTop: 6 }}>
      {reviewReason ? (
        <Badge label={t(`admin.review.reason.${reviewReason}`)} tone={REASON_TONES[reviewReason]} />
      ) : (
        <VerificationBadge user={user} />
      )}
      {reviewRequestedAt && <RequestAge requestedAt={reviewRequestedAt} />}
    </Row>
  );
}

function CitizenRow({ user }: { user: UserSummary }): ReactNode {
  const { t } = useTranslation();
  const villageName = useVillageName(user.villageCode);
  return (
    <ListRow
      leading={<Avatar fullName={user.fullName} />}
      title={user.fullName ?? t('profile.noName')}
      subtitle={formatPhoneNumber(user.phone)}
      onPress={() => router.navigate(`/citizens/${user.id}`)}
    >
      {villageName ? <Text variant="secondary">{villageName}</Text> : null}
      <ReviewStatus user={user} />
    </ListRow>
  );
}

interface CitizenListProps extends Pick<FlashListProps<UserSummary>, 'refreshing' | 'onRefresh'> {
  users: UserSummary[];
  footnote?: string;
}

export function CitizenList({ users, footnote, ...refresh }: CitizenListProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <FlashList
      {...refresh}
      data={users}
      keyExtractor={(user) => user.id}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingBottom: insets.bottom + SCREEN_MARGIN }}
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === users.length - 1}>
          <CitizenRow user={item} />
        </CardSegment>
      )}
      ListFooterComponent={
        <Text variant="secondary" align="center" style={{ paddingTop: 12 }}>
          {footnote}
        </Text>
      }
    />
  );
}
