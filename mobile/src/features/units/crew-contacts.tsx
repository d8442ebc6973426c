import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStaff } from '../../queries/staff-queries';
import { useUnits } from '../../queries/unit-queries';
import { CardList, Section } from '../../ui/card';
import { CallRow } from '../incident/caller-card';

/** Renders nothing for a unit that is reached only by radio. */
export function CrewContacts({ unitId }: { unitId: string }): ReactNode {
  const { t } = useTranslation();
  const unit = useUnits().data?.find(({ id }) => id === unitId);
  const crew = useStaff().data?.filter(({ id }) => unit?.crewUserIds.includes(id)) ?? [];
  if (!unit || crew.length === 0) return null;
  return (
    <Section title={t('units.crewTitle', { unit: unit.name })}>
      <CardList>
        {crew.map(({ id, fullName, phone }) => (
          <CallRow key={id} title={fullName ?? t('fleet.crew')} phone={phone} />
        ))}
      </CardList>
    </Section>
  );
}
