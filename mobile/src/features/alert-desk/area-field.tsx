import type { AlertRequest } from '@dispatch/common/api/alerts';
import type { AlertArea } from '@dispatch/common/domain/alert-area';
import { useMutation } from '@tanstack/react-query';
import MapIcon from 'lucide-react-native/icons/map';
import PenLine from 'lucide-react-native/icons/pen-line';
import { type ReactNode, useState } from 'react';
import { type UseFormReturn, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../app-context';
import { getProvinceArea } from '../../services/api/alert-endpoints';
import { Button } from '../../ui/button';
import { CardList } from '../../ui/card';
import { ErrorBanner } from '../../ui/error-banner';
import { FieldError } from '../../ui/field-error';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { AlertAreaMap } from '../alerts/alert-area-map';
import { AreaPicker } from './area-picker';
import { ReachRow } from './reach-row';

const AREA_FIELD_NAMES = ['centerLat', 'centerLng', 'radiusKm', 'polygons'] as const;
const BUTTON_PROPS = { variant: 'outline', size: 'small', style: { flexGrow: 1 } } as const;

export function AreaField({ form }: { form: UseFormReturn<AlertRequest> }): ReactNode {
  const { t } = useTranslation();
  const { api } = useServices();
  const { control } = form;
  const { isSubmitted } = useFormState({ control });
  const severity = useWatch({ control, name: 'severity' });
  const [centerLat, centerLng, radiusKm, polygons] = useWatch({ control, name: AREA_FIELD_NAMES });
  const area = radiusKm || polygons ? { centerLat, centerLng, radiusKm, polygons } : null;
  const [isDrawing, setIsDrawing] = useState(false);

  function setArea(newArea: AlertArea): void {
    for (const name of AREA_FIELD_NAMES) form.setValue(name, newArea[name], { shouldDirty: true });
  }
  const provinceArea = useMutation({ mutationFn: () => getProvinceArea(api), onSuccess: setArea });

  return (
    <Column gap={8}>
      <Text variant="secondaryStrong">{t('alertDesk.area.label')}</Text>
      <Row gap={8} isWrapping>
        <Button
          {...BUTTON_PROPS}
          label={t('alertDesk.area.draw')}
          icon={PenLine}
          onPress={() => setIsDrawing(true)}
        />
        <Button
          {...BUTTON_PROPS}
          label={t('alertDesk.area.wholeProvince')}
          icon={MapIcon}
          onPress={provinceArea.mutate}
          isLoading={provinceArea.isPending}
        />
      </Row>
      <ErrorBanner error={provinceArea.error} />
      {isSubmitted && !area && <FieldError message={t('alertDesk.area.invalid')} />}
      {area && (
        <CardList>
          <AlertAreaMap alert={{ ...area, severity }} />
          <ReachRow area={area} />
        </CardList>
      )}
      {isDrawing && (
        <AreaPicker
          initialArea={area}
          severity={severity}
          onConfirm={setArea}
          onClose={() => setIsDrawing(false)}
        />
      )}
    </Column>
  );
}
