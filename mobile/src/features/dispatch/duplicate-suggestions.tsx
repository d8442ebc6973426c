import { MAX_LINKS_PER_REQUEST } from '@dispatch/common/api/dispatch';
import type { TFunction } from 'i18next';
import Copy from 'lucide-react-native/icons/copy';
import Link from 'lucide-react-native/icons/link';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatchMutation } from '../../queries/dispatch-queries';
import { useOpenIncidents } from '../../queries/incident-queries';
import { linkReports } from '../../services/api/dispatch-endpoints';
import type { BadgeProps } from '../../ui/badge';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { ErrorBanner } from '../../ui/error-banner';
import { ModalSheet } from '../../ui/modal-sheet';
import { Text } from '../../ui/text';
import { choosePrimaryIncident, type Duplicate, findDuplicates } from '../queue/duplicates';
import type { IncidentNavigationProps } from './incident-props';
import { ReportChecklist } from './report-checklist';

function getBadge(t: TFunction, { incident, isSameCaller }: Duplicate): BadgeProps | undefined {
  const {
    number,
    assignments: [assignment],
  } = incident;
  if (isSameCaller) return { tone: 'warning', label: t('links.sameCaller', { number }) };
  return (
    assignment && {
      tone: 'progress',
      label: t('links.hasUnit', { number, unit: assignment.unitName }),
    }
  );
}

export function DuplicateSuggestions({
  incident,
  onOpenIncident,
}: IncidentNavigationProps): ReactNode {
  const { t } = useTranslation();
  const { data: openIncidents } = useOpenIncidents();
  const duplicates = useMemo(
    () => findDuplicates(incident, openIncidents ?? []).slice(0, MAX_LINKS_PER_REQUEST),
    [incident, openIncidents],
  );
  const [isOpen, setIsOpen] = useState(false);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const selection = duplicates
    .map((duplicate) => duplicate.incident)
    .filter(({ id }) => selectedIds.includes(id));
  const primary = choosePrimaryIncident(incident, selection, openIncidents ?? []);
  const link = useDispatchMutation(async (api) => {
    const reportIds = [incident, ...selection]
      .map(({ id }) => id)
      .filter((id) => id !== primary.id);
    await linkReports(api, primary.id, reportIds);
    setIsOpen(false);
    onOpenIncident(primary.id);
  });

  function openSheet(): void {
    // Only a lone suggestion is preselected: reports from one area may be different emergencies.
    setSelectedIds(
      duplicates.length === 1 ? duplicates.map((duplicate) => duplicate.incident.id) : [],
    );
    link.reset();
    setIsOpen(true);
  }

  const items = duplicates.map((duplicate) => ({
    report: duplicate.incident,
    badge: getBadge(t, duplicate),
  }));
  return (
    <>
      {items.length > 0 && (
        <Banner
          tone="warning"
          icon={Copy}
          title={t('links.duplicateCount', { count: items.length })}
          message={items.find((item) => item.badge)?.badge?.label}
          onPress={openSheet}
        />
      )}
      {isOpen && (
        <ModalSheet
          title={t('links.duplicatesTitle')}
          onClose={() => setIsOpen(false)}
          footer={
            <>
              <ErrorBanner error={link.error} />
              <Button
                label={
                  selection.length === 0
                    ? t('links.link')
                    : t('links.linkCount', { count: selection.length, number: primary.number })
                }
                icon={Link}
                isDisabled={selection.length === 0}
                isLoading={link.isPending}
                onPress={link.mutate}
              />
            </>
          }
        >
          <Text variant="secondary">{t('links.duplicatesHint')}</Text>
          <ReportChecklist
            items={items}
            origin={incident}
            selectedIds={selectedIds}
            onSelect={setSelectedIds}
            onOpenIncident={onOpenIncident}
          />
        </ModalSheet>
      )}
    </>
  );
}
