import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Card } from '../../ui/card';
import { Icon, IconTile } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import type { Tone } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { useIsShortScreen } from '../../ui/use-is-short-screen';
import { useTheme } from '../../ui/use-theme';

const MIN_REGULAR_WIDTH = 390;

interface HomeCardProps {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  message?: string;
  /** Tints the whole card in `tone`. */
  isHighlighted?: boolean;
  onPress?: () => void;
}

/** Denser on a short or narrow screen, so that Home fits without scrolling or broken words. */
export function HomeCard({
  icon,
  tone,
  title,
  message,
  isHighlighted,
  onPress,
}: HomeCardProps): ReactNode {
  const { colors, tints } = useTheme();
  const { width } = useWindowDimensions();
  const isCompact = useIsShortScreen() || width < MIN_REGULAR_WIDTH;
  const detailColor = isHighlighted ? tone : 'textSecondary';
  const card = (
    <Card
      isPadded={false}
      style={isHighlighted && { backgroundColor: tints[tone], borderColor: colors[tone] }}
    >
      <Row gap={12} style={{ paddingHorizontal: 12, paddingVertical: isCompact ? 7 : 14 }}>
        <IconTile icon={icon} tone={tone} size={isCompact ? 34 : 42} isFilled={isHighlighted} />
        <Column flex={1}>
          <Text variant={isCompact ? 'secondaryStrong' : 'label'}>{title}</Text>
          {message ? (
            <Text variant="secondary" color={detailColor}>
              {message}
            </Text>
          ) : null}
        </Column>
        {onPress && message ? <Icon icon={ChevronRight} color={detailColor} size={20} /> : null}
      </Row>
    </Card>
  );
  return onPress ? <Touchable onPress={() => onPress()}>{card}</Touchable> : card;
}
