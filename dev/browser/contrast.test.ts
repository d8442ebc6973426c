import { SOS_COLORS, THEMES } from '@dispatch/mobile/src/ui/tokens';
import { describe, expect, test } from 'vitest';
import { getContrastRatio, MIN_CONTRAST_RATIO } from './contrast';

describe.each(Object.values(THEMES))('the $scheme theme', ({ colors, tints }) => {
  test.each(Object.keys(tints))(
    'has enough contrast for %s on its tint, both backgrounds and onFill',
    (tone) => {
      const ratios = [tints[tone], colors.surface, colors.background, colors.onFill].map((other) =>
        getContrastRatio(colors[tone], other),
      );

      expect(Math.min(...ratios)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
    },
  );

  test.each(['text', 'textSecondary'])(
    'has enough contrast for %s on every background and tint',
    (name) => {
      const ratios = [colors.surface, colors.background, ...Object.values(tints)].map((other) =>
        getContrastRatio(colors[name], other),
      );

      expect(Math.min(...ratios)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
    },
  );
});

test('has enough contrast for white on the SOS red', () => {
  expect(getContrastRatio('white', SOS_COLORS.base)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
});
