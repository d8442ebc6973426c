import type { LogCallRequest } from '@dispatch/common/api/dispatch';
import { CALL_CHANNELS, type Incident } from '@dispatch/common/api/incidents';
import { router } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import { type ReactNode, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../app-context';
import { useDispatchMutation } from '../../queries/dispatch-queries';
import { logCall } from '../../services/api/dispatch-endpoints';
import { Button } from '../../ui/button';
import { Chip } from '../../ui/chip';
import { ErrorBanner } from '../../ui/error-banner';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { SegmentedControl } from '../../ui/segmented-control';
import { TabletColumns } from '../../ui/tablet-columns';
import { useDiscardConfirmation } from '../../ui/use-discard-confirmation';
import { useIsTablet } from '../../ui/use-is-tablet';
import { CallDetailFields } from './call-detail-fields';
import { CallLocationField } from './call-location-field';
import { useCallForm } from './use-call-form';

export function LogCallScreen(): ReactNode {
  const { t } = useTranslation();
  const { device } = useServices();
  const isTablet = useIsTablet();
  // One id for the screen, so that a retry after a lost response logs no second incident.
  const [requestId] = useState(() => device.createId());
  const { form, locationText, changeLocationText, changeLocation } = useCallForm();
  const { control } = form;
  const location = useController({ control, name: 'location' });
  const { field: channelField } = useController({ control, name: 'channel' });
  const { field: urgentField } = useController({ control, name: 'isUrgent' });
  const type = useWatch({ control, name: 'type' });
  const { discardSheet, allowNavigation } = useDiscardConfirmation(form.formState.isDirty);
  const submission = useDispatchMutation((api, request: LogCallRequest) => logCall(api, request));

  function showIncident({ id: incidentId }: Incident): void {
    allowNavigation();
    if (isTablet) router.dismissTo({ pathname: '/queue', params: { incidentId } });
    else router.replace(`/incidents/${incidentId}`);
  }

  const submitForm = form.handleSubmit(({ location: pin, peopleAffected, ...details }) => {
    if (!pin) return;
    const request = {
      ...details,
      ...pin,
      requestId,
      peopleAffected: Number(peopleAffected) || undefined,
    };
    submission.mutate(request, { onSuccess: showIncident });
  });

  return (
    <Screen
      isWide
      header={
        <ScreenHeader
          title={t('calls.title')}
          trailing={
            <Chip
              label={t('queue.flag.urgent')}
              icon={Flag}
              isSelected={Boolean(urgentField.value)}
              onPress={() => urgentField.onChange(!urgentField.value)}
            />
          }
        />
      }
      footer={
        <>
          <ErrorBanner error={submission.error} />
          <Button label={t('calls.submit')} isLoading={submission.isPending} onPress={submitForm} />
        </>
      }
    >
      <TabletColumns>
        <Column gap={12}>
          <SegmentedControl
            options={CALL_CHANNELS.map((value) => ({ value, label: t(`calls.channel.${value}`) }))}
            value={channelField.value}
            onChange={channelField.onChange}
          />
          <CallLocationField
            text={locationText}
            onChangeText={changeLocationText}
            location={location.field.value}
            onChangeLocation={changeLocation}
            type={type}
            isInvalid={location.fieldState.invalid}
            inputRef={location.field.ref}
          />
        </Column>
        <CallDetailFields control={control} />
      </TabletColumns>
      {discardSheet}
    </Screen>
  );
}
