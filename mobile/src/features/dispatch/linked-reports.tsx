import { MAX_LINKS_PER_REQUEST } from '@dispatch/common/api/dispatch';
import type { Incident } from '@dispatch/common/api/incidents';
import { isClosedStatus } from '@dispatch/common/domain/incident-status';
import type { TFunction } from 'i18next';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatchMutation } from '../../queries/dispatch-queries';
import { useOpenIncidents } from '../../queries/incident-queries';
import { closeLinkedReports, unlinkReports } from '../../services/api/dispatch-endpoints';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { ErrorBanner } from '../../ui/error-banner';
import { ModalSheet } from '../../ui/modal-sheet';
import { Text } from '../../ui/text';
import type { IncidentNavigationProps } from './incident-props';
import { type ChecklistItem, ReportChecklist } from './report-checklist';

const OPERATIONS = { close: closeLinkedReports, unlink: unlinkReports };

function createItem(t: TFunction, report: Incident): ChecklistItem {
  const reason = report.triage?.attentionReason;
  if (!reason) return { report };
  return {
    report,
    badge: { tone: 'danger', label: t(`queue.attention.${reason}`) },
    needsOwnDecision: true,
  };
}

/** The open reports of one event, shown on its primary incident and on each of them. */
export function LinkedReports({ incident, onOpenIncident }: IncidentNavigationProps): ReactNode {
  const { t } = useTranslation();
  const { data: openIncidents = [] } = useOpenIncidents();
  const primary = incident.triage?.primaryIncident ?? {
    id: incident.id,
    isClosed: isClosedStatus(incident.status),
  };
  const reports = openIncidents.filter(({ triage }) => triage?.primaryIncident?.id === primary.id);
  const [checkedIds, setCheckedIds] = useState<string[] | null>(null);
  const selectedIds = reports.map(({ id }) => id).filter((id) => checkedIds?.includes(id));
  const change = useDispatchMutation(
    (api, operation: keyof typeof OPERATIONS) =>
      OPERATIONS[operation](api, primary.id, selectedIds),
    () => setCheckedIds(null),
  );
  if (reports.length === 0) return null;

  function renderButton(operation: keyof typeof OPERATIONS): ReactNode {
    return (
      <Button
        label={t(`links.${operation}`, { reportCount: selectedIds.length })}
        variant={operation === 'close' ? 'neutral' : 'outline'}
        isDisabled={selectedIds.length === 0}
        isLoading={change.isPending && change.variables === operation}
        onPress={() => change.mutate(operation)}
      />
    );
  }

  return (
    <>
      <Banner
        tone={primary.isClosed ? 'warning' : 'neutral'}
        icon={ListChecks}
        title={t(primary.isClosed ? 'links.confirmCount' : 'links.linkedCount', {
          count: reports.length,
        })}
        onPress={() => setCheckedIds([incident.id])}
      />
      {checkedIds && (
        <ModalSheet
          title={t('links.linkedTitle')}
          onClose={() => setCheckedIds(null)}
          footer={
            <>
              <ErrorBanner error={change.error} />
              {primary.isClosed && renderButton('close')}
              {renderButton('unlink')}
            </>
          }
        >
          <Text variant="secondary">
            {t(primary.isClosed ? 'links.confirmHint' : 'links.linkedHint')}
          </Text>
          <ReportChecklist
            items={reports.slice(0, MAX_LINKS_PER_REQUEST).map((report) => createItem(t, report))}
            origin={incident}
            selectedIds={selectedIds}
            onSelect={setCheckedIds}
            onOpenIncident={onOpenIncident}
          />
        </ModalSheet>
      )}
    </>
  );
}
