import type { StaffMember } from '@dispatch/common/api/staff';
import { STAFF_ROLES } from '@dispatch/common/api/users';
import { formatPhoneNumber } from '@dispatch/common/domain/phone-number';
import { router } from 'expo-router';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../app-context';
import { useStaff } from '../../queries/staff-queries';
import { Button } from '../../ui/button';
import { CardList, Section } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { QueryFallback, StaleDataBanner } from '../../ui/query-state';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { Avatar } from '../profile/avatar';
import { StaffMemberSheet } from './staff-member-sheet';

function StaffRow({ member, onPress }: { member: StaffMember; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const details = [
    formatPhoneNumber(member.phone),
    useUser()?.id === member.id && t('admin.staff.you'),
    member.role === 'responder' && (member.unitName ?? t('admin.staff.noUnit')),
  ];
  return (
    <ListRow
      leading={<Avatar fullName={member.fullName} />}
      title={member.fullName ?? t('profile.noName')}
      subtitle={details.filter(Boolean).join(' · ')}
      onPress={onPress}
    />
  );
}

export function StaffScreen(): ReactNode {
  const { t } = useTranslation();
  const staff = useStaff();
  const [selectedMember, setSelectedMember] = useState<StaffMember>();
  return (
    <Screen
      header={<ScreenHeader title={t('admin.staff.title')} />}
      footer={
        <Button
          label={t('admin.staff.add')}
          icon={UserPlus}
          onPress={() => router.navigate('/staff/new')}
        />
      }
      onRefresh={staff.refetch}
    >
      <StaleDataBanner query={staff} />
      {staff.data ? (
        STAFF_ROLES.map((role) => {
          const members = staff.data.filter((member) => member.role === role);
          return (
            <Section key={role} title={t(`admin.role.${role}.plural`)}>
              <CardList>
                {members.map((member) => (
                  <StaffRow
                    key={member.id}
                    member={member}
                    onPress={() => setSelectedMember(member)}
                  />
                ))}
                {members.length === 0 && (
                  <ListRow
                    title={t('admin.staff.emptyTitle')}
                    subtitle={t('admin.staff.emptyMessage')}
                  />
                )}
              </CardList>
            </Section>
          );
        })
      ) : (
        <QueryFallback query={staff} />
      )}
      {selectedMember && (
        <StaffMemberSheet member={selectedMember} onClose={() => setSelectedMember(undefined)} />
      )}
    </Screen>
  );
}
