import { REPORT_TYPES, type ReportType } from '@dispatch/common/domain/incident-type';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices, useUser } from '../../app-context';
import { useOpenIncidents } from '../../queries/incident-queries';
import type { ReportDetails } from '../../services/report/report-draft';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { useIsDisconnected } from '../../ui/connection-state';
import { IconTile } from '../../ui/icon';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { Text } from '../../ui/text';
import { INCIDENT_APPEARANCES } from '../incident/incident-appearance';
import { VerificationBanner } from '../verification/verification-banner';
import { VerificationRequiredSheet } from '../verification/verification-required-sheet';
import { DiscardReportButton } from './discard-report-button';
import { ReportFields } from './report-fields';
import { ReportMedia } from './report-media';
import { useReportForm } from './use-report-form';
import { useReportSubmission } from './use-report-submission';

function ReportEditor({ type }: { type: ReportType }): ReactNode {
  const { t } = useTranslation();
  const { device } = useServices();
  const isVerified = useUser()?.verification === 'verified';
  const isOffline = useIsDisconnected();
  const openIncident = useOpenIncidents().data?.[0];
  const form = useReportForm(type);
  const { submitReport, addFiles } = useReportSubmission(type);
  const [isVerificationSheetOpen, setIsVerificationSheetOpen] = useState(false);
  const { icon, tone } = INCIDENT_APPEARANCES[type];

  function sendDetails(details: ReportDetails): void {
    if (!isVerified) return setIsVerificationSheetOpen(true);
    device.playHaptic('impact');
    router.replace(`/sending/${submitReport(details)}`);
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={t(`report.title.${type}`)}
          trailing={<IconTile icon={icon} tone={tone} />}
        />
      }
      footer={
        <>
          {form.formState.errors.pin && (
            <Text role="alert" variant="secondaryStrong" color="danger" align="center">
              {t('report.pinRequired')}
            </Text>
          )}
          {isOffline && (
            <Text variant="secondary" color="warning" align="center">
              {t('report.offline')}
            </Text>
          )}
          <Button
            label={t('report.send')}
            variant="danger"
            onPress={form.handleSubmit(sendDetails, () => device.playHaptic('error'))}
          />
        </>
      }
    >
      <VerificationBanner />
      {openIncident && (
        <Banner
          tone="progress"
          icon={Info}
          title={t('report.joinsOpenRequest', { number: openIncident.number })}
        />
      )}
      <ReportFields form={form} type={type} />
      <ReportMedia onAdd={addFiles} />
      <DiscardReportButton />
      {isVerificationSheetOpen && (
        <VerificationRequiredSheet onClose={() => setIsVerificationSheetOpen(false)} />
      )}
    </Screen>
  );
}

export function ReportScreen(): ReactNode {
  const params = useLocalSearchParams<{ type: string }>();
  const type = REPORT_TYPES.find((reportType) => reportType === params.type);
  return type ? <ReportEditor type={type} /> : <Redirect href="/home" />;
}
