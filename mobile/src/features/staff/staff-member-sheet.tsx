import type { StaffMember } from '@dispatch/common/api/staff';
import type { Role } from '@dispatch/common/api/users';
import { formatPhoneNumber } from '@dispatch/common/domain/phone-number';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../app-context';
import { useChangeRole } from '../../queries/staff-queries';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { ErrorBanner } from '../../ui/error-banner';
import { ModalSheet } from '../../ui/modal-sheet';
import { Text } from '../../ui/text';
import { RoleOptions } from './role-options';

export function StaffMemberSheet({
  member,
  onClose,
}: {
  member: StaffMember;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const roleChange = useChangeRole(member.id);
  const [role, setRole] = useState(member.role);
  const name = member.fullName ?? t('profile.noName');
  const saveRole = (): void => roleChange.mutate(role, { onSuccess: onClose });
  const ownRoleWarning = useUser()?.id === member.id && role !== member.role && (
    <Banner tone="warning" icon={TriangleAlert} title={t('admin.staff.ownRoleWarning')} />
  );

  function selectRole(newRole: Role): void {
    roleChange.reset();
    setRole(newRole);
  }

  if (role === 'citizen') {
    return (
      <ConfirmSheet
        title={t('admin.staff.removeTitle')}
        message={t('admin.staff.removeMessage', { name })}
        confirmLabel={t('admin.staff.remove')}
        onConfirm={saveRole}
        onClose={() => selectRole(member.role)}
        isLoading={roleChange.isPending}
        error={roleChange.error}
      >
        {ownRoleWarning}
      </ConfirmSheet>
    );
  }
  return (
    <ModalSheet
      title={name}
      onClose={onClose}
      footer={
        <>
          <Button
            label={t('admin.staff.changeRole')}
            onPress={saveRole}
            isLoading={roleChange.isPending}
            isDisabled={role === member.role}
          />
          <Button
            label={t('admin.staff.remove')}
            variant="dangerOutline"
            onPress={() => selectRole('citizen')}
          />
        </>
      }
    >
      <Text color="textSecondary">{formatPhoneNumber(member.phone)}</Text>
      <RoleOptions value={role} onChange={selectRole} />
      {ownRoleWarning}
      <ErrorBanner error={roleChange.error} />
    </ModalSheet>
  );
}
