import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { BackButton } from './back-button';
import { Column, Row } from './layout';
import { MaxFontScaleContext, Text } from './text';
import { BAR_MAX_FONT_SCALES, SCREEN_MARGIN } from './tokens';

interface HeaderProps {
  title?: string;
  subtitle?: string;
  trailing?: ReactNode;
}

export function HeaderRow({ gap, children }: { gap: number; children: ReactNode }): ReactNode {
  return (
    <Row gap={gap} style={styles.header}>
      <MaxFontScaleContext value={BAR_MAX_FONT_SCALES.header}>{children}</MaxFontScaleContext>
    </Row>
  );
}

/** For a pushed screen. */
export function ScreenHeader({ title, subtitle, trailing }: HeaderProps): ReactNode {
  return (
    <HeaderRow gap={12}>
      <BackButton />
      <Column flex={1}>
        {title ? (
          <Text role="heading" variant="heading">
            {title}
          </Text>
        ) : null}
        {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
      </Column>
      {trailing}
    </HeaderRow>
  );
}

/** For a screen without a way back, such as a tab. `subtitle` stands above the title. */
export function LargeHeader({
  title,
  subtitle,
  trailing,
  maxTitleLineCount = 1,
}: HeaderProps & { maxTitleLineCount?: number }): ReactNode {
  return (
    <HeaderRow gap={8}>
      <Column flex={1}>
        {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
        <Text role="heading" variant="title" numberOfLines={maxTitleLineCount} adjustsFontSizeToFit>
          {title}
        </Text>
      </Column>
      {trailing}
    </HeaderRow>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 64, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 8 },
});
