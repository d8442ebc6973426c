import type { StaffRole } from '@dispatch/common/api/staff';
import { type Role, STAFF_ROLES } from '@dispatch/common/api/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CardList } from '../../ui/card';
import { ChoiceRow } from '../../ui/choice-row';

export function RoleOptions({
  value,
  onChange,
}: {
  value: Role;
  onChange: (role: StaffRole) => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="radiogroup">
      <CardList>
        {STAFF_ROLES.map((role) => (
          <ChoiceRow
            key={role}
            title={t(`admin.role.${role}.name`)}
            subtitle={t(`admin.role.${role}.hint`)}
            isSelected={role === value}
            onPress={() => onChange(role)}
          />
        ))}
      </CardList>
    </View>
  );
}
