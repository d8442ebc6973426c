import type { PhotoKind, UserReview } from '@dispatch/common/api/verification';
import { useMutation } from '@tanstack/react-query';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useServices } from '../../app-context';
import { usePhotoLink } from '../../queries/review-queries';
import { getPhotoLink } from '../../services/api/user-admin-endpoints';
import { Card } from '../../ui/card';
import { ErrorBanner } from '../../ui/error-banner';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import { useIsTablet } from '../../ui/use-is-tablet';
import { useTheme } from '../../ui/use-theme';
import { MediaViewer } from '../media/media-viewer';
import { PrivateImage } from '../media/private-image';

interface ReviewPhotoProps {
  userId: string;
  kind: PhotoKind;
  onOpen: () => void;
}

function ReviewPhoto({ userId, kind, onOpen }: ReviewPhotoProps): ReactNode {
  const { t } = useTranslation();
  const { colors, tints } = useTheme();
  const isTablet = useIsTablet();
  const link = usePhotoLink(userId, kind);
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  const url = link.data?.url;
  const hasFailed = link.isError || url === failedUrl;
  return (
    <Touchable onPress={() => (hasFailed ? link.refetch() : onOpen())} style={styles.target}>
      <Card isPadded={false} style={styles.card}>
        <Column
          gap={8}
          align="center"
          justify="center"
          style={{ aspectRatio: isTablet ? 4 / 3 : 1, backgroundColor: tints.neutral }}
        >
          {hasFailed ? (
            <>
              <Icon icon={RefreshCw} color="textSecondary" />
              <Text variant="secondary">{t('common.retry')}</Text>
            </>
          ) : (
            <>
              <ActivityIndicator aria-hidden color={colors.textSecondary} />
              {url && (
                <PrivateImage
                  source={{ uri: url, isConfidential: true }}
                  contentFit="contain"
                  onError={() => setFailedUrl(url)}
                />
              )}
            </>
          )}
        </Column>
        <Row gap={4} justify="space-between" style={styles.caption}>
          <Text variant="secondaryStrong" maxFontSizeMultiplier={1.3}>
            {t(`verification.${kind}.title`)}
          </Text>
          <Icon icon={Maximize2} color="textSecondary" size={16} />
        </Row>
      </Card>
    </Touchable>
  );
}

export function ReviewPhotos({ user }: { user: UserReview }): ReactNode {
  const { t } = useTranslation();
  const { api } = useServices();
  // The link of the small photo may have expired.
  const viewerLink = useMutation({
    mutationFn: (kind: PhotoKind) => getPhotoLink(api, user.id, kind),
  });
  return (
    <Column gap={8}>
      {/* A replaced photo changes reviewRequestedAt, and the new key loads it. */}
      <Row key={user.reviewRequestedAt} gap={8} align="stretch">
        {user.photoKinds.map((kind) => (
          <ReviewPhoto
            key={kind}
            userId={user.id}
            kind={kind}
            onOpen={() => viewerLink.mutate(kind)}
          />
        ))}
      </Row>
      <Text variant="secondary">{t('admin.review.auditNote')}</Text>
      <ErrorBanner error={viewerLink.error} />
      {viewerLink.data && (
        <MediaViewer
          items={[{ kind: 'photo', source: { uri: viewerLink.data.url, isConfidential: true } }]}
          initialIndex={0}
          onClose={viewerLink.reset}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1 },
  card: { flexGrow: 1 },
  caption: { paddingHorizontal: 12, paddingVertical: 10 },
});
