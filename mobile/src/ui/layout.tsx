import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

interface FlexProps extends ViewProps {
  gap?: number;
  flex?: number;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
}

export function Column({ gap, flex, align, justify, style, ...props }: FlexProps): ReactNode {
  return (
    <View {...props} style={[{ gap, flex, alignItems: align, justifyContent: justify }, style]} />
  );
}

export function Row({
  align = 'center',
  isWrapping,
  style,
  ...props
}: FlexProps & { isWrapping?: boolean }): ReactNode {
  return (
    <Column
      {...props}
      align={align}
      style={[{ flexDirection: 'row', flexWrap: isWrapping ? 'wrap' : 'nowrap' }, style]}
    />
  );
}
