import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import type { TextInputProps } from 'react-native';
import { Icon } from './icon';
import { TextField } from './text-field';

export function SearchField({ label, ...props }: TextInputProps & { label: string }): ReactNode {
  return (
    <TextField
      label={label}
      isLabelHidden
      placeholder={label}
      leading={<Icon icon={Search} color="textSecondary" size={20} />}
      autoCorrect={false}
      returnKeyType="search"
      {...props}
    />
  );
}
