import type { TextStyle } from 'react-native';

export type ColorScheme = 'light' | 'dark';

/** A meaning that has a colour and a tint. The colour is readable on its tint. */
export type Tone =
  | 'neutral'
  | 'danger'
  | 'progress'
  | 'success'
  | 'warning'
  | 'medical'
  | 'fire'
  | 'rescue'
  | 'disaster';

export type ColorName =
  Tone | 'background' | 'surface' | 'border' | 'text' | 'textSecondary' | 'onFill' | 'white';

export interface Theme {
  scheme: ColorScheme;
  /** `onFill` is for text and icons on a fill of any tone or of `text`. */
  colors: Record<ColorName, string>;
  tints: Record<Tone, string>;
}

export const THEMES: Record<ColorScheme, Theme> = {
  light: {
    scheme: 'light',
    colors: {
      background: '#F5F6F8',
      surface: '#FFFFFF',
      border: '#E2E5EA',
      text: '#111827',
      textSecondary: '#4F5868',
      onFill: '#FFFFFF',
      white: '#FFFFFF',
      neutral: '#4F5868',
      danger: '#D3261B',
      progress: '#1757CF',
      success: '#0A7245',
      warning: '#9A4A06',
      medical: '#BB1560',
      fire: '#B93F08',
      rescue: '#0B6B85',
      disaster: '#5B30CF',
    },
    tints: {
      neutral: '#EBEDF1',
      danger: '#FDEDEB',
      progress: '#EAF1FE',
      success: '#E6F6EE',
      warning: '#FFF3DC',
      medical: '#FDEAF3',
      fire: '#FFEEE2',
      rescue: '#E1F4F9',
      disaster: '#F0EBFE',
    },
  },
  dark: {
    scheme: 'dark',
    colors: {
      background: '#0C111B',
      surface: '#171E2B',
      border: '#293243',
      text: '#F3F5F8',
      textSecondary: '#A3ADBD',
      onFill: '#0C111B',
      white: '#FFFFFF',
      neutral: '#A3ADBD',
      danger: '#FF7B70',
      progress: '#7FB0FF',
      success: '#5FD39B',
      warning: '#F8BE5C',
      medical: '#FF8AC0',
      fire: '#FFA068',
      rescue: '#63CDE8',
      disaster: '#B7A1FF',
    },
    tints: {
      neutral: '#242D3D',
      danger: '#3B1A1B',
      progress: '#16294A',
      success: '#12302A',
      warning: '#372A13',
      medical: '#3A1930',
      fire: '#3A2317',
      rescue: '#11303C',
      disaster: '#28204C',
    },
  },
};

/** The SOS button and the countdown keep these in both themes. */
export const SOS_COLORS = { light: '#E0362A', base: '#D3261B', dark: '#A9160E' };
/** The SOS button of an account that is not verified. */
export const LOCKED_SOS_COLORS = { light: '#6B7484', base: '#5B6474', dark: '#414A59' };
/** Practice uses no red, so that it cannot be taken for a real SOS. */
export const PRACTICE_COLORS = { light: '#7048E0', base: '#5B30CF', dark: '#3B1D8F' };

/** The light theme's `warning` is darkened for text, and looks brown as a translucent fill. */
export const WARNING_AREA_COLOR = '#F5A300';

export const SCRIM_COLOR = 'rgba(6, 9, 15, 0.55)';
/** The light ring sets a dark surface off from the dark map, where a shadow does not show. */
export const FLOATING_SHADOW =
  '0 0 0 1px rgba(255, 255, 255, 0.14), 0 2px 10px rgba(6, 9, 15, 0.16)';

export const SCREEN_MARGIN = 16;
/** Forms and lists keep this width on a tablet. */
export const MAX_CONTENT_WIDTH = 720;
export const TABLET_MIN_WIDTH = 1000;
export const RADII = { tile: 14, button: 16, card: 20, sheet: 28, pill: 999 };
export const TARGET_SIZES = { small: 48, medium: 56, large: 72 };
export const MOTION_DURATION_MS = 200;
/** A header and a footer do not scroll, so their text must leave room for the content. */
export const BAR_MAX_FONT_SCALES = { header: 1.3, footer: 1.5 };

export const FONTS = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

export const TEXT_STYLES = {
  display: { fontFamily: FONTS.bold, fontSize: 34, lineHeight: 40, letterSpacing: -0.8 },
  title: { fontFamily: FONTS.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  heading: { fontFamily: FONTS.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  label: { fontFamily: FONTS.semibold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 23 },
  secondary: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
  secondaryStrong: { fontFamily: FONTS.semibold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONTS.semibold, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;
