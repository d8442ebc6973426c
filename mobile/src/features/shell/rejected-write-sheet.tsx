import { usePathname } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useServices } from '../../app-context';
import { isUnacknowledgedRejection } from '../../services/outbox/outbox-state';
import type { OutboxEntry } from '../../services/outbox/outbox-writes';
import { formatRejection } from '../../services/outbox/rejection-text';
import { Banner } from '../../ui/banner';
import { Card, Section } from '../../ui/card';
import { ModalSheet } from '../../ui/modal-sheet';
import { Text } from '../../ui/text';
import { CallDispatchButton } from '../hotlines/call-dispatch-button';

function getTypedText(entry: OutboxEntry): string | null | undefined {
  if (entry.kind === 'note') return entry.text;
  if (entry.kind === 'crew_decline') return entry.reason;
  return entry.kind === 'incident' ? entry.body.description : null;
}

/** Tells the user of each queued write that the server refused, whenever that happened. */
export function RejectedWriteSheet(): ReactNode {
  const { t } = useTranslation();
  const { outbox } = useServices();
  const pathname = usePathname();
  const outcome = useStore(outbox.store, ({ outcomes }) =>
    outcomes.find(isUnacknowledgedRejection),
  );
  // The sending screen shows its own refusal, and nothing may cover the countdown's Cancel button.
  if (!outcome || /^\/(sending|countdown)/.test(pathname)) return null;
  const { title, body } = formatRejection(t, outcome);
  const typedText = getTypedText(outcome.entry);
  return (
    <ModalSheet
      title={title}
      onClose={() => outbox.acknowledgeRejection(outcome.entry.requestId)}
      footer={<CallDispatchButton label={t('common.callHotline')} variant="danger" />}
    >
      <Banner tone="danger" icon={TriangleAlert} title={body} />
      {typedText ? (
        <Section title={t('delivery.rejectedText')}>
          <Card>
            <Text selectable>{typedText}</Text>
          </Card>
        </Section>
      ) : null}
    </ModalSheet>
  );
}
