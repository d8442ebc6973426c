import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { IconTile } from './icon';
import { ListRow } from './list-row';
import type { Tone } from './tokens';

interface LinkRowProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
  href: string;
}

/** A row of a menu that opens another screen. */
export function LinkRow({ icon, tone = 'neutral', href, ...row }: LinkRowProps): ReactNode {
  return (
    <ListRow
      {...row}
      leading={<IconTile icon={icon} tone={tone} size={40} />}
      onPress={() => router.navigate(href)}
    />
  );
}
