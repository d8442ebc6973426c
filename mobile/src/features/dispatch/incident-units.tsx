import type { Assignment } from '@dispatch/common/api/assignments';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatchMutation } from '../../queries/dispatch-queries';
import { assignUnit } from '../../services/api/dispatch-endpoints';
import { Button } from '../../ui/button';
import { Section } from '../../ui/card';
import { ErrorBanner } from '../../ui/error-banner';
import { ModalSheet } from '../../ui/modal-sheet';
import { AssignedUnitCard } from './assigned-unit-card';
import type { IncidentProps } from './incident-props';
import { SuggestedUnits } from './suggested-units';

/** The suggestions until a unit is assigned. A further unit takes a sheet, so a double tap sends one. */
export function IncidentUnits({ incident }: IncidentProps): ReactNode {
  const { t } = useTranslation();
  const { assignments } = incident;
  const [picker, setPicker] = useState<{ replaced?: Assignment } | null>(null);
  const assignment = useDispatchMutation(
    (api, unitId: string) =>
      assignUnit(api, incident.id, {
        unitId,
        replacedAssignmentId: picker?.replaced?.id,
        knownAssignmentIds: assignments.map(({ id }) => id),
      }),
    () => setPicker(null),
  );
  const needsUnit = assignments.length === 0 && !incident.isLinked;
  const suggestions = (
    <SuggestedUnits
      incidentId={incident.id}
      pendingUnitId={assignment.isPending ? assignment.variables : undefined}
      onAssign={assignment.mutate}
    />
  );

  function openPicker(replaced?: Assignment): void {
    assignment.reset();
    setPicker({ replaced });
  }

  return (
    <Section title={t(needsUnit ? 'dispatch.suggestedUnits' : 'dispatch.units')}>
      {!picker && <ErrorBanner error={assignment.error} />}
      {assignments.map((active) => (
        <AssignedUnitCard
          key={active.id}
          assignment={active}
          isOnlyUnit={assignments.length === 1}
          onReplace={() => openPicker(active)}
        />
      ))}
      {needsUnit ? (
        suggestions
      ) : (
        <Button
          label={t(incident.isLinked ? 'dispatch.sendOwnUnit' : 'dispatch.addUnit')}
          icon={Plus}
          variant="outline"
          size="small"
          onPress={openPicker}
        />
      )}
      {picker && (
        <ModalSheet
          title={
            picker.replaced
              ? t('dispatch.replaceUnit', { unit: picker.replaced.unitName })
              : t('dispatch.addUnit')
          }
          onClose={() => setPicker(null)}
        >
          <ErrorBanner error={assignment.error} />
          {suggestions}
        </ModalSheet>
      )}
    </Section>
  );
}
