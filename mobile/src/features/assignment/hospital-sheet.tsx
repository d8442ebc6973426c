import type { Assignment } from '@dispatch/common/api/assignments';
import type { HospitalOption } from '@dispatch/common/api/crew';
import { formatCoordinates } from '@dispatch/common/domain/coordinates';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../app-context';
import { reportCrewStatus } from '../../services/crew/crew-updates';
import { Button } from '../../ui/button';
import { CardList } from '../../ui/card';
import { ChoiceRow } from '../../ui/choice-row';
import { ModalSheet } from '../../ui/modal-sheet';
import { Text } from '../../ui/text';
import { formatEtaMinutes, formatTravelDistance } from '../incident/incident-text';
import { findHospitalOption } from './use-crew-route';
import { useDoubleTapGuard } from './use-double-tap-guard';

interface HospitalSheetProps {
  assignment: Assignment;
  /** The nearest is first. Empty when the list never loaded. */
  options: HospitalOption[];
  onClose: () => void;
}

export function HospitalSheet({ assignment, options, onClose }: HospitalSheetProps): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const isGuarded = useDoubleTapGuard();
  const [destination, setDestination] = useState(
    assignment.destination ?? options[0]?.destination ?? null,
  );
  const selectedOption = findHospitalOption(options, destination);

  function confirmDestination(): void {
    reportCrewStatus(services, assignment, { status: 'transporting', destination });
    onClose();
  }

  return (
    <ModalSheet
      title={t('assignment.hospital.title')}
      onClose={onClose}
      footer={
        <Button
          label={t('assignment.hospital.confirm')}
          variant="progress"
          size="large"
          isDisabled={isGuarded}
          onPress={confirmDestination}
        />
      }
    >
      {options.length === 0 && <Text color="textSecondary">{t('assignment.hospital.empty')}</Text>}
      <CardList>
        {options.map((option) => (
          <ChoiceRow
            key={option.destination.name + formatCoordinates(option.destination)}
            title={option.destination.name}
            subtitle={`${t('common.minutes', { minutes: formatEtaMinutes(option.route) })} · ${formatTravelDistance(t, option.route)}`}
            isSelected={option === selectedOption}
            onPress={() => setDestination(option.destination)}
          />
        ))}
        <ChoiceRow
          title={t('assignment.hospital.other')}
          isSelected={destination === null}
          onPress={() => setDestination(null)}
        />
      </CardList>
    </ModalSheet>
  );
}
