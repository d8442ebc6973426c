import type { Language } from '@dispatch/common/domain/language';
import type { ViewportName } from '../browser/browser-phone';

export interface Variant {
  language: Language;
  theme: 'light' | 'dark';
  /** `tablet` applies to a dispatcher's screens only. */
  size: ViewportName;
  textScale: number;
}

/** Translations and large text are captured on the smallest screen, where they are tightest. */
export const VARIANTS: Variant[] = [
  { language: 'en', theme: 'light', size: 'phone', textScale: 1 },
  { language: 'en', theme: 'light', size: 'small', textScale: 1 },
  { language: 'fil', theme: 'light', size: 'small', textScale: 1 },
  { language: 'ceb', theme: 'light', size: 'small', textScale: 1 },
  { language: 'en', theme: 'light', size: 'small', textScale: 2 },
  { language: 'en', theme: 'light', size: 'tablet', textScale: 1 },
  { language: 'en', theme: 'dark', size: 'tablet', textScale: 1 },
  { language: 'en', theme: 'dark', size: 'small', textScale: 1 },
  { language: 'en', theme: 'dark', size: 'phone', textScale: 1 },
];

export function getVariantName({ language, theme, size, textScale }: Variant): string {
  return textScale === 1 ? `${language}-${theme}-${size}` : 'large-text';
}
