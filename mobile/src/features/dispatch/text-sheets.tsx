import { MAX_MESSAGE_LENGTH } from '@dispatch/common/api/dispatch';
import { countCharacters } from '@dispatch/common/api/fields';
import { MAX_NOTE_LENGTH } from '@dispatch/common/api/incident-requests';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../app-context';
import { useDispatchMutation } from '../../queries/dispatch-queries';
import type { ApiClient } from '../../services/api/api-client';
import { sendMessage } from '../../services/api/dispatch-endpoints';
import { addNote } from '../../services/api/incident-endpoints';
import { Button } from '../../ui/button';
import { CardList } from '../../ui/card';
import { DiscardSheet } from '../../ui/discard-sheet';
import { ErrorBanner } from '../../ui/error-banner';
import { ModalSheet } from '../../ui/modal-sheet';
import { SwitchRow } from '../../ui/switch-row';
import { TemplateChips, type TextTemplate } from '../../ui/template-chips';
import { TextField } from '../../ui/text-field';
import type { IncidentSheetProps } from './incident-props';

const MESSAGE_TEMPLATES = ['busy', 'higherGround', 'boat'] as const;

interface TextSheetProps {
  title: string;
  hint: string;
  submitLabel: string;
  maxLength: number;
  templates?: TextTemplate[];
  sendText: (api: ApiClient, request: { requestId: string; text: string }) => Promise<unknown>;
  onClose: () => void;
  children?: ReactNode;
}

function TextSheet({
  title,
  hint,
  submitLabel,
  maxLength,
  templates,
  sendText,
  onClose,
  children,
}: TextSheetProps): ReactNode {
  const { t } = useTranslation();
  const { device } = useServices();
  // A retry of the same text keeps its requestId, and an edited text gets a new one.
  const [request, setRequest] = useState({ requestId: '', text: '' });
  const setText = (text: string): void => setRequest({ requestId: device.createId(), text });
  const [isDiscarding, setIsDiscarding] = useState(false);
  const submission = useDispatchMutation((api) => sendText(api, request), onClose);
  const length = countCharacters(request.text.trim());

  // It replaces the sheet, because iOS cannot dismiss a modal together with one inside it.
  if (isDiscarding)
    return <DiscardSheet onConfirm={onClose} onClose={() => setIsDiscarding(false)} />;
  return (
    <ModalSheet
      title={title}
      onClose={length === 0 ? onClose : () => setIsDiscarding(true)}
      footer={
        <>
          <ErrorBanner error={submission.error} />
          <Button
            label={submitLabel}
            isDisabled={length === 0 || length > maxLength}
            isLoading={submission.isPending}
            onPress={submission.mutate}
          />
        </>
      }
    >
      {templates && <TemplateChips templates={templates} value={request.text} onChange={setText} />}
      <TextField
        label={title}
        isLabelHidden
        hint={hint}
        error={length > maxLength ? t('dispatch.textTooLong', { max: maxLength }) : undefined}
        value={request.text}
        onChangeText={setText}
        multiline
        autoFocus={!templates}
      />
      {children}
    </ModalSheet>
  );
}

export function StaffNoteSheet({ incident, onClose }: IncidentSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <TextSheet
      title={t('dispatch.action.note')}
      hint={t('dispatch.noteHint')}
      submitLabel={t('dispatch.saveNote')}
      maxLength={MAX_NOTE_LENGTH}
      sendText={(api, request) => addNote(api, incident.id, { ...request, visibility: 'staff' })}
      onClose={onClose}
    />
  );
}

export function MessageSheet({ incident, onClose }: IncidentSheetProps): ReactNode {
  const { t } = useTranslation();
  const [includesLinkedReports, setIncludesLinkedReports] = useState(false);
  const count = incident.linkedReports?.length ?? 0;
  const hasUnit = incident.assignments.length > 0;
  const templateNames = MESSAGE_TEMPLATES.filter((name) => name !== 'busy' || !hasUnit);
  return (
    <TextSheet
      title={t('dispatch.messageTitle')}
      hint={t(incident.reporter ? 'dispatch.messageHint' : 'dispatch.messageSmsHint')}
      submitLabel={t('dispatch.sendMessage')}
      maxLength={MAX_MESSAGE_LENGTH}
      templates={templateNames.map((name) => ({
        label: t(`dispatch.template.${name}.label`),
        text: t(`dispatch.template.${name}.text`),
      }))}
      sendText={(api, request) =>
        sendMessage(api, incident.id, { ...request, includesLinkedReports })
      }
      onClose={onClose}
    >
      {count > 0 && (
        <CardList>
          <SwitchRow
            title={t('links.includeInMessage', { count })}
            value={includesLinkedReports}
            onChange={setIncludesLinkedReports}
          />
        </CardList>
      )}
    </TextSheet>
  );
}
