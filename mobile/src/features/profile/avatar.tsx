import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { Icon } from '../../ui/icon';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/use-theme';

export function getInitials(fullName: string): string {
  const letters = fullName.split(' ').flatMap((word) => word.match(/[\p{L}\d]/u) ?? []);
  return [letters[0], letters.slice(1).at(-1)].join('').toUpperCase();
}

export function Avatar({
  fullName,
  size = 44,
}: {
  fullName: string | null;
  size?: number;
}): ReactNode {
  const { tints } = useTheme();
  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius: size / 2, backgroundColor: tints.progress }}
    >
      {fullName ? (
        <Text
          variant="label"
          color="progress"
          allowFontScaling={false}
          style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
        >
          {getInitials(fullName)}
        </Text>
      ) : (
        <Icon icon={UserRound} color="progress" size={size / 2} />
      )}
    </Column>
  );
}
