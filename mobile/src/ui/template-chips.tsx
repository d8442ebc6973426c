import type { ReactNode } from 'react';
import { Chip } from './chip';
import { Row } from './layout';

export interface TextTemplate {
  label: string;
  text: string;
}

interface TemplateChipsProps {
  templates: TextTemplate[];
  value: string;
  onChange: (value: string) => void;
}

/** Fills a text field. A template replaces another one, and is appended to typed text. */
export function TemplateChips({ templates, value, onChange }: TemplateChipsProps): ReactNode {
  const typedText = templates.some(({ text }) => text === value) ? '' : value.trim();

  function insertTemplate(text: string): void {
    if (!value.includes(text)) onChange(typedText ? `${typedText} ${text}` : text);
  }

  return (
    <Row isWrapping style={{ columnGap: 8 }}>
      {templates.map(({ label, text }) => (
        <Chip
          key={label}
          label={label}
          isSelected={value.includes(text)}
          onPress={() => insertTemplate(text)}
        />
      ))}
    </Row>
  );
}
