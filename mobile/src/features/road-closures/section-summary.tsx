import type { LocatedRoadSection, RoadClosure } from '@dispatch/common/api/road-closures';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useReopenRoad } from '../../queries/road-closure-queries';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { IconButton } from '../../ui/icon-button';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { CloseRoadSheet } from './close-road-sheet';
import { useClosureText } from './use-closure-text';

function ReopenButton({ closure }: { closure: RoadClosure }): ReactNode {
  const { t } = useTranslation();
  const reopenRoad = useReopenRoad();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label={t('roadClosures.reopen')}
        style={styles.action}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('roadClosures.reopenTitle')}
          message={t('roadClosures.reopenMessage')}
          confirmLabel={t('roadClosures.reopen')}
          variant="neutral"
          isLoading={reopenRoad.isPending}
          error={reopenRoad.error}
          onConfirm={() => reopenRoad.mutate(closure.id)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

interface SectionSummaryProps {
  section: LocatedRoadSection;
  /** Undefined while the section is open. */
  closure?: RoadClosure;
  onDeselect: () => void;
}

export function SectionSummary({ section, closure, onDeselect }: SectionSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { formatRoadName, formatLocation, formatClosedUntil } = useClosureText();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <Row gap={12}>
        <Column flex={1}>
          <Text role="heading" aria-live="polite" variant="heading">
            {formatRoadName(section)}
          </Text>
          <Text variant="secondary">{formatLocation(section)}</Text>
        </Column>
        <IconButton
          icon={X}
          tone="neutral"
          accessibilityLabel={t('roadClosures.showList')}
          onPress={onDeselect}
        />
      </Row>
      {section.isOneWay && (
        <Banner tone="warning" icon={ArrowRight} title={t('roadClosures.oneWay')} />
      )}
      {closure ? (
        <>
          <Banner
            tone="danger"
            icon={CircleMinus}
            title={t(`roadClosures.reasons.${closure.reason}`)}
            message={formatClosedUntil(closure.closedUntil)}
          />
          <Row gap={8} isWrapping>
            <Button
              label={t('roadClosures.change')}
              variant="outline"
              style={styles.action}
              onPress={() => setIsEditing(true)}
            />
            <ReopenButton closure={closure} />
          </Row>
        </>
      ) : (
        <>
          <Text color="textSecondary">{t('roadClosures.openHint')}</Text>
          <Button
            label={t('roadClosures.close')}
            icon={CircleMinus}
            onPress={() => setIsEditing(true)}
          />
        </>
      )}
      {isEditing && (
        <CloseRoadSheet section={section} closure={closure} onClose={() => setIsEditing(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
