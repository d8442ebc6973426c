import { createTextSchema } from '@dispatch/common/api/fields';
import { MAX_NOTE_LENGTH } from '@dispatch/common/api/incident-requests';
import { useBottomSheet } from '@gorhom/bottom-sheet';
import Joi from 'joi';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../app-context';
import { Button, type ButtonProps } from '../../ui/button';
import { createFormResolver } from '../../ui/form-resolver';
import { ModalSheet } from '../../ui/modal-sheet';
import { FormTextField } from '../../ui/text-field';

const noteFormSchema = Joi.object({ text: createTextSchema(MAX_NOTE_LENGTH).required() });

interface AddNoteButtonProps extends Pick<ButtonProps, 'style'> {
  incidentId: string;
}

/** Holds the form's state, so that a draft survives closing the sheet. */
export function AddNoteButton({ incidentId, style }: AddNoteButtonProps): ReactNode {
  const { t } = useTranslation();
  const { outbox } = useServices();
  const { expand } = useBottomSheet();
  const [isOpen, setIsOpen] = useState(false);
  const { control, handleSubmit, reset } = useForm<{ text: string }>({
    defaultValues: { text: '' },
    resolver: createFormResolver(noteFormSchema),
  });

  const sendNote = handleSubmit(({ text }) => {
    outbox.enqueue({ kind: 'note', incidentId, text });
    reset();
    setIsOpen(false);
    expand();
  });

  return (
    <>
      <Button
        label={t('tracking.note.add')}
        icon={MessageSquareText}
        variant="outline"
        size="small"
        onPress={() => setIsOpen(true)}
        style={style}
      />
      {isOpen && (
        <ModalSheet
          title={t('tracking.note.add')}
          onClose={() => setIsOpen(false)}
          footer={<Button label={t('tracking.note.send')} onPress={sendNote} />}
        >
          <FormTextField
            control={control}
            name="text"
            label={t('tracking.note.label')}
            placeholder={t('tracking.note.placeholder')}
            invalidMessage={t('tracking.note.invalid')}
            autoFocus
            multiline
          />
        </ModalSheet>
      )}
    </>
  );
}
