import type { IncidentProgress } from '@dispatch/common/domain/incident-progress';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../ui/badge';
import { PROGRESS_APPEARANCES } from '../incident/progress-appearance';

export function ProgressBadge({ progress }: { progress: IncidentProgress }): ReactNode {
  const { t } = useTranslation();
  return <Badge {...PROGRESS_APPEARANCES[progress]} label={t(`incident.progress.${progress}`)} />;
}
