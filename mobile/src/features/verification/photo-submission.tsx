import { PHOTO_KINDS } from '@dispatch/common/api/verification';
import { useMutation } from '@tanstack/react-query';
import Lock from 'lucide-react-native/icons/lock';
import MessageSquareWarning from 'lucide-react-native/icons/message-square-warning';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useServices } from '../../app-context';
import { navigateBack } from '../../ui/back-button';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { ErrorBanner } from '../../ui/error-banner';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { Text } from '../../ui/text';
import { CallDispatchButton } from '../hotlines/call-dispatch-button';
import { PhotoSlot } from './photo-slot';

interface PhotoSubmissionProps {
  state: 'unverified' | 'rejected' | 'suspended';
  rejectReason: string | null;
}

export function PhotoSubmission({ state, rejectReason }: PhotoSubmissionProps): ReactNode {
  const { t } = useTranslation();
  const draft = useServices().account.verificationDraft;
  const hasBothPhotos = useStore(draft.store, ({ photos }) =>
    PHOTO_KINDS.every((kind) => photos[kind]),
  );
  const [uploadedFraction, setUploadedFraction] = useState(0);
  const submission = useMutation({ mutationFn: () => draft.submitPhotos(setUploadedFraction) });
  const laterButton = (
    <Button label={t('verification.later')} variant="link" size="small" onPress={navigateBack} />
  );

  return (
    <Screen
      header={<ScreenHeader trailing={laterButton} />}
      footer={
        <>
          <ErrorBanner error={submission.error} />
          {submission.isPending && (
            <Text variant="secondary" align="center" isTabular>
              {t('verification.uploading', { percent: Math.round(uploadedFraction * 100) })}
            </Text>
          )}
          <Button
            label={t('verification.submit')}
            onPress={submission.mutate}
            isLoading={submission.isPending}
            isDisabled={!hasBothPhotos}
          />
        </>
      }
    >
      <Text role="heading" variant="title">
        {t(`verification.${state}.title`)}
      </Text>
      {rejectReason && (
        <Banner
          tone="danger"
          icon={MessageSquareWarning}
          title={t('verification.rejectReason')}
          message={rejectReason}
        />
      )}
      <Text color="textSecondary">{t(`verification.${state}.message`)}</Text>
      {state === 'suspended' && (
        <CallDispatchButton label={t('verification.callOffice')} variant="outline" size="small" />
      )}
      {PHOTO_KINDS.map((kind) => (
        <PhotoSlot key={kind} kind={kind} isDisabled={submission.isPending} />
      ))}
      <Row gap={8} align="flex-start">
        <Icon icon={Lock} color="textSecondary" size={18} />
        <Text variant="secondary">{t('verification.privacyNote')}</Text>
      </Row>
    </Screen>
  );
}
