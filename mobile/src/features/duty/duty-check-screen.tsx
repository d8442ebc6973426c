import { useMutation } from '@tanstack/react-query';
import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Check from 'lucide-react-native/icons/check';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../app-context';
import { useCrewState } from '../../queries/assignment-queries';
import { usePhoneReadiness } from '../../queries/crew-queries';
import { useFleetMutation } from '../../queries/unit-queries';
import { changeDuty } from '../../services/api/fleet-endpoints';
import { type DutyCheck, resolveDutyCheck } from '../../services/crew/duty-checks';
import { navigateBack } from '../../ui/back-button';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { CardList } from '../../ui/card';
import { ErrorBanner } from '../../ui/error-banner';
import { IconTile } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { QueryFallback } from '../../ui/query-state';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { Text } from '../../ui/text';

const CHECK_ICONS = {
  locationServices: LocateFixed,
  locationPermission: MapPin,
  notifications: BellRing,
};

function DutyCheckRow({ name, result }: DutyCheck): ReactNode {
  const { t } = useTranslation();
  const isPassed = result === 'passed';
  const tone = isPassed ? 'success' : 'warning';
  return (
    <ListRow
      leading={<IconTile icon={CHECK_ICONS[name]} tone={tone} />}
      title={t(`duty.checks.${name}.title`)}
      subtitle={t(`duty.checks.${name}.explanation`)}
    >
      <Row style={{ paddingTop: 8 }}>
        <Badge
          tone={tone}
          icon={isPassed ? Check : TriangleAlert}
          label={t(isPassed ? 'duty.checks.passed' : `duty.checks.${name}.problem`)}
        />
      </Row>
    </ListRow>
  );
}

export function DutyCheckScreen(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const unit = useCrewState().data?.unit;
  const readiness = usePhoneReadiness();
  const failedCheck = readiness.data?.firstFailedCheck;
  const dutyChange = useFleetMutation((api, unitId: string) => changeDuty(api, unitId, true));
  const resolution = useMutation({
    mutationFn: (check: DutyCheck) => resolveDutyCheck(services, check),
    onSettled: () => readiness.refetch(),
  });

  const footer = readiness.data && (
    <>
      <ErrorBanner error={dutyChange.error ?? resolution.error} />
      {failedCheck && (
        <Button
          label={t(
            failedCheck.result === 'needsSettings'
              ? 'duty.checks.openSettings'
              : `duty.checks.${failedCheck.name}.action`,
          )}
          isLoading={resolution.isPending}
          onPress={() => resolution.mutate(failedCheck)}
        />
      )}
      {unit?.availability === 'offline' ? (
        <Button
          label={t(failedCheck ? 'duty.startAnyway' : 'duty.start')}
          variant={failedCheck ? 'plain' : 'progress'}
          size={failedCheck ? 'small' : 'large'}
          isLoading={dutyChange.isPending}
          onPress={() => dutyChange.mutate(unit.id, { onSuccess: navigateBack })}
        />
      ) : (
        !failedCheck && <Button label={t('common.continue')} onPress={navigateBack} />
      )}
    </>
  );

  return (
    <Screen header={<ScreenHeader title={t('duty.checks.title')} />} footer={footer}>
      <Text color="textSecondary">{t('duty.checks.message')}</Text>
      {readiness.data ? (
        <CardList>
          {readiness.data.checks.map((check) => (
            <DutyCheckRow key={check.name} {...check} />
          ))}
        </CardList>
      ) : (
        <QueryFallback query={readiness} />
      )}
      {readiness.data?.hasBatteryOptimization && (
        <CardList>
          <ListRow
            leading={<IconTile icon={BatteryCharging} tone="neutral" />}
            title={t('duty.checks.battery.title')}
            subtitle={t('duty.checks.battery.explanation')}
            onPress={services.device.launcher.openSettings}
          />
        </CardList>
      )}
    </Screen>
  );
}
