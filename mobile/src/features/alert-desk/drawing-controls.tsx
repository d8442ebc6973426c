import Plus from 'lucide-react-native/icons/plus';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { type AreaDrawing, canFinishPolygon, finishPolygon, undoLastStep } from './area-drawing';
import { SteppedValueRow } from './stepped-value-row';

const RADII_KM = [0.2, 0.5, 1, 1.5, 2, 3, 5, 7, 10, 15, 20, 30, 50];

interface DrawingControlsProps {
  drawing: AreaDrawing;
  onChange: (drawing: AreaDrawing) => void;
}

export function CircleControls({ drawing, onChange }: DrawingControlsProps): ReactNode {
  const { t } = useTranslation();
  const { radiusKm } = drawing;
  const smallerKm = RADII_KM.filter((candidate) => candidate < radiusKm).at(-1) ?? radiusKm;
  const largerKm = RADII_KM.find((candidate) => candidate > radiusKm) ?? radiusKm;
  return (
    <SteppedValueRow
      text={t('alertDesk.area.radius', { radiusKm })}
      decrease={{
        accessibilityLabel: t('alertDesk.area.smaller'),
        isDisabled: smallerKm === radiusKm,
        onPress: () => onChange({ ...drawing, radiusKm: smallerKm }),
      }}
      increase={{
        accessibilityLabel: t('alertDesk.area.larger'),
        isDisabled: largerKm === radiusKm,
        onPress: () => onChange({ ...drawing, radiusKm: largerKm }),
      }}
    />
  );
}

export function PolygonControls({ drawing, onChange }: DrawingControlsProps): ReactNode {
  const { t } = useTranslation();
  const buttonProps = { variant: 'outline', size: 'small', style: { flexGrow: 1 } } as const;
  return (
    <Row gap={8} isWrapping>
      <Button
        {...buttonProps}
        label={t('alertDesk.area.undo')}
        icon={Undo2}
        isDisabled={drawing.vertices.length === 0 && drawing.finishedRings.length === 0}
        onPress={() => onChange(undoLastStep(drawing))}
      />
      <Button
        {...buttonProps}
        label={t('alertDesk.area.addPolygon')}
        icon={Plus}
        isDisabled={!canFinishPolygon(drawing)}
        onPress={() => onChange(finishPolygon(drawing))}
      />
    </Row>
  );
}
