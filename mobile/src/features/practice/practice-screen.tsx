import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { CardList } from '../../ui/card';
import { IconTile } from '../../ui/icon';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { ScreenIntro } from '../../ui/screen-intro';
import { Text } from '../../ui/text';
import { Countdown } from '../sos/countdown';
import { SosButton } from '../sos/sos-button';
import { VerificationBanner } from '../verification/verification-banner';
import { PracticeFrame } from './practice-frame';
import { PracticeTracking } from './practice-tracking';

type PracticeStage = 'start' | 'cancelled' | 'countdown' | 'tracking' | 'summary';

const REMINDERS = [
  { name: 'offline', icon: CloudOff },
  { name: 'location', icon: LocateFixed },
  { name: 'mistake', icon: Undo2 },
] as const;

/** Goes to Home, where the real SOS is, wherever practice was opened from. */
function exitPractice(): void {
  router.dismissTo('/home');
}

function PracticeStart({
  stage,
  onStart,
}: {
  stage: 'start' | 'cancelled';
  onStart: () => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      footer={
        <Button
          label={t('practice.realEmergency')}
          variant="dangerOutline"
          onPress={exitPractice}
        />
      }
    >
      <Column gap={8} style={{ paddingTop: 20 }}>
        <Text role="heading" variant="title">
          {t(`practice.${stage}.title`)}
        </Text>
        <Text color="textSecondary">{t(`practice.${stage}.message`)}</Text>
      </Column>
      <SosButton variant="practice" onPress={onStart}>
        <Text variant="secondary" align="center">
          {t('home.sosHint')}
        </Text>
      </SosButton>
    </Screen>
  );
}

function PracticeSummary({ onRestart }: { onRestart: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      footer={
        <>
          <Button label={t('tracking.done')} onPress={exitPractice} />
          <Button label={t('practice.again')} variant="plain" size="small" onPress={onRestart} />
        </>
      }
    >
      <Column style={{ paddingTop: 12 }}>
        <ScreenIntro
          icon={CircleCheck}
          tone="success"
          title={t('practice.summary.title')}
          message={t('practice.summary.message')}
        />
      </Column>
      <VerificationBanner />
      <CardList>
        {REMINDERS.map(({ name, icon }) => (
          <ListRow
            key={name}
            leading={<IconTile icon={icon} tone="neutral" size={40} />}
            title={t(`practice.reminder.${name}.title`)}
            subtitle={t(`practice.reminder.${name}.message`)}
          />
        ))}
      </CardList>
    </Screen>
  );
}

/** Rehearses an SOS with the real components. Nothing under this screen uses the outbox. */
export function PracticeScreen(): ReactNode {
  const [stage, setStage] = useState<PracticeStage>('start');
  return (
    <PracticeFrame onExit={exitPractice}>
      {(stage === 'start' || stage === 'cancelled') && (
        <PracticeStart stage={stage} onStart={() => setStage('countdown')} />
      )}
      {stage === 'countdown' && (
        <Countdown
          isPractice
          onFinish={() => setStage('tracking')}
          onCancel={() => setStage('cancelled')}
        />
      )}
      {stage === 'tracking' && <PracticeTracking onFinish={() => setStage('summary')} />}
      {stage === 'summary' && <PracticeSummary onRestart={() => setStage('start')} />}
    </PracticeFrame>
  );
}
