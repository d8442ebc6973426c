import type { Assignment } from '@dispatch/common/api/assignments';
import { CREW_OUTCOMES, type CrewOutcome } from '@dispatch/common/api/crew';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../app-context';
import { reportCrewStatus } from '../../services/crew/crew-updates';
import { Button } from '../../ui/button';
import { ChoiceList } from '../../ui/choice-list';
import { ModalSheet } from '../../ui/modal-sheet';

export function OutcomeSheet({
  assignment,
  onClose,
}: {
  assignment: Assignment;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const [outcome, setOutcome] = useState<CrewOutcome>();
  return (
    <ModalSheet
      title={t('assignment.outcome.title')}
      onClose={onClose}
      footer={
        <Button
          label={t('assignment.outcome.confirm')}
          variant="progress"
          size="large"
          isDisabled={!outcome}
          onPress={() => reportCrewStatus(services, assignment, { status: 'completed', outcome })}
        />
      }
    >
      <ChoiceList
        options={CREW_OUTCOMES.map((value) => ({ value, label: t(`assignment.outcome.${value}`) }))}
        value={outcome}
        onSelect={setOutcome}
      />
    </ModalSheet>
  );
}
