import type { Language } from '../domain/language';

/** A text that the server sends, or that both the server and the app show. */
export type LocalizedText = Record<Language, string>;

/** Replaces each `{{name}}` with `values[name]`. */
export function formatText(
  text: LocalizedText,
  language: Language,
  values: Record<string, string | number>,
): string {
  return text[language].replace(/\{\{(\w+)\}\}/g, (_match, name: string) => String(values[name]));
}
