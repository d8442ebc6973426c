import type { UserReview } from '@dispatch/common/api/verification';
import { useLocalSearchParams } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldX from 'lucide-react-native/icons/shield-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUserReview } from '../../queries/review-queries';
import { Banner } from '../../ui/banner';
import { QueryFallback, StaleDataBanner } from '../../ui/query-state';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { ListSkeleton, SkeletonBlock } from '../../ui/skeleton';
import { ReviewStatus } from './citizen-list';
import { DecisionActions } from './decision-actions';
import { IdentityCard } from './identity-card';
import { ReviewPhotos } from './review-photos';

function ReviewDetails({ user }: { user: UserReview }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <ReviewStatus user={user} />
      {user.falseAlarmCount > 0 && (
        <Banner
          tone="warning"
          icon={ShieldAlert}
          title={t('admin.review.falseAlarms', { count: user.falseAlarmCount })}
        />
      )}
      {user.rejectReason && (
        <Banner
          tone="danger"
          icon={ShieldX}
          title={t('admin.reject.reasonLabel')}
          message={user.rejectReason}
        />
      )}
      {user.photoKinds.length > 0 && <ReviewPhotos user={user} />}
      <IdentityCard user={user} />
      {!user.villageCode && (
        <Banner tone="warning" icon={Info} title={t('admin.review.profileMissing')} />
      )}
    </>
  );
}

export function ReviewScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const review = useUserReview(id);
  const skeleton = (
    <ListSkeleton>
      <SkeletonBlock height={200} />
    </ListSkeleton>
  );
  return (
    <Screen
      header={<ScreenHeader title={t('admin.review.screenTitle')} />}
      footer={review.data && <DecisionActions user={review.data} />}
      onRefresh={review.refetch}
    >
      <StaleDataBanner query={review} />
      {review.data ? (
        <ReviewDetails user={review.data} />
      ) : (
        <QueryFallback query={review} skeleton={skeleton} />
      )}
    </Screen>
  );
}
