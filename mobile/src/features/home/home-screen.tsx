import { router } from 'expo-router';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import UserRound from 'lucide-react-native/icons/user-round';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useUser } from '../../app-context';
import { useProvince } from '../../queries/province-queries';
import { Button } from '../../ui/button';
import { IconButton } from '../../ui/icon-button';
import { Column, Row } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { LargeHeader } from '../../ui/screen-header';
import { Text } from '../../ui/text';
import { useIsLargeText } from '../../ui/use-is-large-text';
import { useIsShortScreen } from '../../ui/use-is-short-screen';
import { NotificationBell } from '../notifications/notification-bell';
import { ReportDraftBanner } from '../report/report-draft-banner';
import { VerificationBanner } from '../verification/verification-banner';
import { VerificationRequiredSheet } from '../verification/verification-required-sheet';
import { ActiveRequestCard } from './active-request-card';
import { LocationCard } from './location-card';
import { ReportTiles } from './report-tiles';
import { SosSection } from './sos-section';

function HomeHeader(): ReactNode {
  const { t } = useTranslation();
  const { data: province } = useProvince();
  return (
    <LargeHeader
      title={t('home.title')}
      subtitle={province?.name}
      trailing={
        <>
          <NotificationBell />
          <IconButton
            icon={UserRound}
            accessibilityLabel={t('home.openSettings')}
            onPress={() => router.navigate('/settings')}
          />
        </>
      }
    />
  );
}

/** Waits for no request, so that SOS works after a start without a network. */
export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const isVerified = useUser()?.verification === 'verified';
  const isLargeText = useIsLargeText();
  const [isVerificationSheetOpen, setIsVerificationSheetOpen] = useState(false);

  function navigateIfVerified(path: string): void {
    if (isVerified) router.navigate(path);
    else setIsVerificationSheetOpen(true);
  }

  const sosSection = (
    <SosSection isVerified={isVerified} onPress={() => navigateIfVerified('/countdown')} />
  );
  return (
    <Screen header={<HomeHeader />}>
      <Column gap={useIsShortScreen() ? 8 : 12} style={styles.content}>
        {/* With large text the cards would push SOS off the screen. */}
        {isLargeText ? sosSection : <LocationCard />}
        <VerificationBanner />
        <ActiveRequestCard />
        <ReportDraftBanner />
        {isLargeText ? <LocationCard /> : sosSection}
        <Row justify="space-between" isWrapping>
          <Text role="heading" variant="label">
            {t('home.reportTitle')}
          </Text>
          <Button
            label={t('practice.shortTitle')}
            accessibilityLabel={t('practice.title')}
            icon={GraduationCap}
            variant="link"
            size="small"
            onPress={() => router.navigate('/practice')}
            style={styles.practice}
          />
        </Row>
        <ReportTiles onSelect={(type) => navigateIfVerified(`/report/${type}`)} />
      </Column>
      {isVerificationSheetOpen && (
        <VerificationRequiredSheet onClose={() => setIsVerificationSheetOpen(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  practice: { marginVertical: -8, paddingHorizontal: 4 },
});
