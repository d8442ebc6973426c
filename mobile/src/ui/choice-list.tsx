import type { ReactNode } from 'react';
import { CardList } from './card';
import { ChoiceRow } from './choice-row';

export interface Choice<Value> {
  value: Value;
  label: string;
}

interface ChoiceListProps<Value> {
  options: Choice<Value>[];
  value: Value | undefined;
  onSelect: (value: Value) => void;
}

export function ChoiceList<Value>({ options, value, onSelect }: ChoiceListProps<Value>): ReactNode {
  return (
    <CardList>
      {options.map((option) => (
        <ChoiceRow
          key={String(option.value)}
          title={option.label}
          isSelected={option.value === value}
          onPress={() => onSelect(option.value)}
        />
      ))}
    </CardList>
  );
}
