import type { IncidentDetail } from '@dispatch/common/api/incidents';
import { formatPhoneNumber } from '@dispatch/common/domain/phone-number';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../ui/card';
import { IconButton } from '../../ui/icon-button';
import { ListRow } from '../../ui/list-row';
import { useCallNumber } from '../hotlines/use-call-number';

export function CallRow({
  title,
  phone,
  age,
  children,
}: {
  title: string;
  phone: string;
  age?: number | null;
  children?: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const callNumber = useCallNumber();
  const number = formatPhoneNumber(phone);
  return (
    <ListRow
      title={title}
      subtitle={age ? `${number} · ${t('incident.age', { age })}` : number}
      trailing={
        <IconButton
          icon={Phone}
          tone="success"
          accessibilityLabel={t('common.callName', { name: title })}
          onPress={() => callNumber(phone)}
        />
      }
    >
      {children}
    </ListRow>
  );
}

/** Everyone whom staff can call about an incident, the person at the scene first. */
export function CallerCard({ incident }: { incident: IncidentDetail }): ReactNode {
  const { t } = useTranslation();
  const { reporter, contactName, contactPhone } = incident;
  if (!reporter && !contactPhone) return null;
  return (
    <CardList>
      {contactPhone !== null && (
        <CallRow title={contactName ?? t('incident.sceneContact')} phone={contactPhone} />
      )}
      {reporter && (
        <CallRow
          title={reporter.fullName ?? t('dispatch.unnamedCaller')}
          age={reporter.age}
          phone={reporter.phone}
        />
      )}
      {reporter?.emergencyContactPhone ? (
        <CallRow title={t('incident.emergencyContact')} phone={reporter.emergencyContactPhone} />
      ) : null}
    </CardList>
  );
}
