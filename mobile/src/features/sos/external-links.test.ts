import { expect, test } from 'vitest';
import { redirectSystemPath } from './external-links';

test.each(['countdown', '(citizen)/countdown', '%63ountdown'])(
  'redirects a link to %s to the first screen',
  (route) => {
    expect(redirectSystemPath({ path: `emergency-dispatch://${route}` })).toBe('/');
  },
);

test('keeps a link to another screen', () => {
  const path = 'emergency-dispatch://practice';

  expect(redirectSystemPath({ path })).toBe(path);
});
