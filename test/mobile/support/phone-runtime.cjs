// Hermes does not implement these.
for (const name of [
  'DisplayNames',
  'DurationFormat',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
]) {
  Reflect.deleteProperty(Intl, name);
}

// The browser build of joi reads `self`, which React Native defines.
globalThis.self = globalThis;

// Importing it without its native part throws. MMKV then uses its own in-memory implementation.
jest.mock('react-native-nitro-modules', () => ({}));
