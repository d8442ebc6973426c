import type { VerificationDecisionRequest } from '@dispatch/common/api/users';
import type { UserReview } from '@dispatch/common/api/verification';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../app-context';
import { useVerificationDecision } from '../../queries/review-queries';
import { navigateBack } from '../../ui/back-button';
import { Button } from '../../ui/button';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { Row } from '../../ui/layout';
import { showToast } from '../../ui/toast';
import { RejectSheet, useRejectForm } from './reject-sheet';

export function DecisionActions({ user }: { user: UserReview }): ReactNode {
  const { t } = useTranslation();
  const { device } = useServices();
  const mutation = useVerificationDecision(user.id);
  const rejectForm = useRejectForm();
  const [draft, setDraft] = useState<VerificationDecisionRequest>();
  const approval = user.reviewReason ?? 'in_person';
  const canApprove = user.verification !== 'verified' || user.reviewReason !== null;
  const canReject = user.verification === 'verified' || user.verification === 'pending';

  /** Captures what the dispatcher saw, because the request can change behind the open sheet. */
  function startDecision(decision: VerificationDecisionRequest['decision']): void {
    mutation.reset();
    setDraft({
      decision,
      method: user.reviewReason && user.photoKinds.length > 0 ? 'id_photo' : 'in_person',
      reviewRequestedAt: user.reviewRequestedAt ?? undefined,
    });
  }

  function sendDecision(request: VerificationDecisionRequest): void {
    mutation.mutate(request, {
      onSuccess() {
        setDraft(undefined);
        device.playHaptic('success');
        showToast('success', t(`admin.review.${request.decision}`, { name: user.fullName }));
        navigateBack();
      },
    });
  }

  const sheetProps = {
    onClose: () => setDraft(undefined),
    isLoading: mutation.isPending,
    error: mutation.error,
  };
  return (
    <Row gap={8} isWrapping>
      {canReject && (
        <Button
          label={t(canApprove ? 'admin.reject.label' : 'admin.reject.revoke')}
          variant="dangerOutline"
          onPress={() => startDecision('rejected')}
          style={{ flexGrow: 1 }}
        />
      )}
      {canApprove && (
        <Button
          label={t(`admin.approve.${approval}.label`)}
          icon={ShieldCheck}
          onPress={() => startDecision('verified')}
          isDisabled={!user.villageCode}
          style={{ flexGrow: 2, flexShrink: 1 }}
        />
      )}
      {draft?.decision === 'verified' && (
        <ConfirmSheet
          {...sheetProps}
          title={t(`admin.approve.${approval}.title`)}
          message={t(`admin.approve.${approval}.message`, { name: user.fullName })}
          confirmLabel={t(`admin.approve.${approval}.label`)}
          variant="neutral"
          onConfirm={() => sendDecision(draft)}
        />
      )}
      {draft?.decision === 'rejected' && (
        <RejectSheet
          {...sheetProps}
          form={rejectForm}
          language={user.language}
          onReject={(rejectReason) => sendDecision({ ...draft, rejectReason })}
        />
      )}
    </Row>
  );
}
