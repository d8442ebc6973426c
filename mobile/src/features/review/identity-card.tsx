import type { UserReview } from '@dispatch/common/api/verification';
import { formatPhoneNumber } from '@dispatch/common/domain/phone-number';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDay, parseLocalTime } from '../../i18n/format';
import { CardList } from '../../ui/card';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useVillageName } from '../villages/use-village-name';

function formatBirthdate(t: TFunction, birthdate: string | null | undefined): string | undefined {
  return birthdate ? formatDay(t, parseLocalTime(birthdate)) : undefined;
}

interface IdentityRowProps {
  label: string;
  value: string | null | undefined;
  previousValue?: string | null;
}

function IdentityRow({ label, value, previousValue }: IdentityRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Column accessible style={{ paddingHorizontal: 16, paddingVertical: 10 }}>
      <Text variant="secondary">{label}</Text>
      <Text variant="label" color={value ? 'text' : 'textSecondary'}>
        {value ?? t('admin.review.notGiven')}
      </Text>
      {previousValue && previousValue !== value ? (
        <Text variant="secondaryStrong" color="warning">
          {t('admin.review.previousValue', { value: previousValue })}
        </Text>
      ) : null}
    </Column>
  );
}

export function IdentityCard({ user }: { user: UserReview }): ReactNode {
  const { t } = useTranslation();
  return (
    <CardList>
      <IdentityRow
        label={t('profile.name.label')}
        value={user.fullName}
        previousValue={user.previousIdentity?.fullName}
      />
      <IdentityRow
        label={t('profile.birthdate.label')}
        value={formatBirthdate(t, user.birthdate)}
        previousValue={formatBirthdate(t, user.previousIdentity?.birthdate)}
      />
      <IdentityRow label={t('profile.village.label')} value={useVillageName(user.villageCode)} />
      <IdentityRow label={t('signIn.phoneLabel')} value={formatPhoneNumber(user.phone)} />
    </CardList>
  );
}
