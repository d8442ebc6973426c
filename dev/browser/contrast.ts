import Color from 'color';

export const MIN_CONTRAST_RATIO = 4.5;

/** The WCAG 2 ratio of two CSS colours. */
export function getContrastRatio(foreground: string, background: string): number {
  return Color(foreground).contrast(Color(background));
}
