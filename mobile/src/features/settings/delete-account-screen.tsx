import { useMutation } from '@tanstack/react-query';
import Archive from 'lucide-react-native/icons/archive';
import Clock from 'lucide-react-native/icons/clock';
import Eraser from 'lucide-react-native/icons/eraser';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices, useUser } from '../../app-context';
import { requestAccountDeletion } from '../../services/account/account-deletion';
import { cancelDeletion } from '../../services/api/account-endpoints';
import { navigateBack } from '../../ui/back-button';
import { Button } from '../../ui/button';
import { CardList } from '../../ui/card';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { ErrorBanner } from '../../ui/error-banner';
import { IconTile } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { ScreenIntro } from '../../ui/screen-intro';
import { showToast } from '../../ui/toast';

function ScheduledDeletion(): ReactNode {
  const { t } = useTranslation();
  const { api, session } = useServices();
  const cancellation = useMutation({
    mutationFn: () => cancelDeletion(api),
    onSuccess(user) {
      navigateBack();
      session.updateUser(user);
    },
  });
  return (
    <Screen
      header={<ScreenHeader />}
      footer={
        <Button
          label={t('settings.deletion.cancel')}
          onPress={cancellation.mutate}
          isLoading={cancellation.isPending}
        />
      }
    >
      <ScreenIntro
        icon={Clock}
        tone="warning"
        title={t('settings.deletion.scheduledTitle')}
        message={t('settings.deletion.scheduledMessage')}
      />
      <ErrorBanner error={cancellation.error} />
    </Screen>
  );
}

function DeletionSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { api, session } = useServices();
  const deletion = useMutation({
    mutationFn: () => requestAccountDeletion({ api, session }),
    onSuccess: ({ isDeleted }) => isDeleted && showToast('success', t('settings.deletion.done')),
  });
  return (
    <ConfirmSheet
      title={t('settings.deletion.confirmTitle')}
      message={t('settings.deletion.confirmMessage')}
      confirmLabel={t('settings.deletion.confirm')}
      onConfirm={deletion.mutate}
      onClose={onClose}
      isLoading={deletion.isPending}
      error={deletion.error}
    />
  );
}

function DeletionRequest({ audience }: { audience: 'citizen' | 'staff' }): ReactNode {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Screen
      header={<ScreenHeader />}
      footer={
        <Button
          label={t('settings.deletion.label')}
          variant="danger"
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      <ScreenIntro
        icon={Trash}
        tone="danger"
        title={t('settings.deletion.title')}
        message={t(`settings.deletion.${audience}.message`)}
      />
      <CardList>
        <ListRow
          leading={<IconTile icon={Eraser} tone="danger" size={40} />}
          title={t('settings.deletion.removedTitle')}
          subtitle={t(`settings.deletion.${audience}.removed`)}
        />
        <ListRow
          leading={<IconTile icon={Archive} tone="neutral" size={40} />}
          title={t('settings.deletion.keptTitle')}
          subtitle={t(`settings.deletion.${audience}.kept`)}
        />
      </CardList>
      {isConfirming && <DeletionSheet onClose={() => setIsConfirming(false)} />}
    </Screen>
  );
}

export function DeleteAccountScreen(): ReactNode {
  const user = useUser();
  if (user?.deletionRequestedAt) return <ScheduledDeletion />;
  return <DeletionRequest audience={user?.role === 'citizen' ? 'citizen' : 'staff'} />;
}
