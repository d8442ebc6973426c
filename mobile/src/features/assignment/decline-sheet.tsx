import type { Assignment } from '@dispatch/common/api/assignments';
import { declineSchema, MAX_DECLINE_REASON_LENGTH } from '@dispatch/common/api/crew';
import { VALIDATION_OPTIONS } from '@dispatch/common/api/fields';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../app-context';
import { reportCannotRespond } from '../../services/crew/crew-updates';
import { Button } from '../../ui/button';
import { ChoiceList } from '../../ui/choice-list';
import { DiscardSheet } from '../../ui/discard-sheet';
import { ModalSheet } from '../../ui/modal-sheet';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';

const REASONS = ['vehicle', 'blocked', 'busy', 'crew', 'other'] as const;

export function DeclineSheet({
  assignment,
  onClose,
}: {
  assignment: Assignment;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const [selectedReason, setSelectedReason] = useState<(typeof REASONS)[number]>();
  const [typedReason, setTypedReason] = useState('');
  const [isDiscarding, setIsDiscarding] = useState(false);
  const listedReason = selectedReason ? t(`assignment.decline.${selectedReason}`) : '';
  const reason = selectedReason === 'other' ? typedReason : listedReason;
  if (isDiscarding) {
    return <DiscardSheet onConfirm={onClose} onClose={() => setIsDiscarding(false)} />;
  }
  return (
    <ModalSheet
      title={t('assignment.decline.title')}
      onClose={typedReason.trim() ? () => setIsDiscarding(true) : onClose}
      footer={
        <>
          {selectedReason === 'other' && (
            <TextField
              autoFocus
              label={t('assignment.decline.reasonLabel')}
              maxLength={MAX_DECLINE_REASON_LENGTH}
              value={typedReason}
              onChangeText={setTypedReason}
            />
          )}
          <Button
            label={t('assignment.decline.confirm')}
            variant="danger"
            isDisabled={declineSchema.validate({ reason }, VALIDATION_OPTIONS).error !== undefined}
            onPress={() => reportCannotRespond(services, assignment, reason)}
          />
        </>
      }
    >
      <Text color="textSecondary">{t('assignment.decline.message')}</Text>
      <ChoiceList
        options={REASONS.map((value) => ({ value, label: t(`assignment.decline.${value}`) }))}
        value={selectedReason}
        onSelect={setSelectedReason}
      />
    </ModalSheet>
  );
}
