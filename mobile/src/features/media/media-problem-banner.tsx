import Settings from 'lucide-react-native/icons/settings';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '../../app-context';
import type { MediaProblem } from '../../services/media/pick-media';
import { Banner } from '../../ui/banner';

function ProblemContent({ problem }: { problem: MediaProblem }): ReactNode {
  const { t } = useTranslation();
  const { device } = useServices();
  switch (problem) {
    case 'camera_denied':
    case 'library_denied':
      return (
        <Banner
          tone="warning"
          icon={Settings}
          title={t(`media.problem.${problem}`)}
          message={t('media.allowInSettings')}
          onPress={device.launcher.openSettings}
        />
      );
    case 'camera_unavailable':
    case 'unreadable':
      return <Banner tone="warning" icon={TriangleAlert} title={t(`media.problem.${problem}`)} />;
    default:
      return <Banner tone="warning" icon={TriangleAlert} title={t(`errors.${problem}`)} />;
  }
}

/** Why a photo or video was not added. Renders nothing without `problem`. */
export function MediaProblemBanner({ problem }: { problem?: MediaProblem }): ReactNode {
  if (!problem) return null;
  return (
    <View role="alert" aria-live="assertive">
      <ProblemContent problem={problem} />
    </View>
  );
}
