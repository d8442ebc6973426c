const path = require('node:path');

const rootDir = path.resolve(__dirname, '../..');
const SOURCE_PATTERN = '\\.[jt]sx?$';

/** Packages that publish ES modules or uncompiled React Native code. */
const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@gorhom',
  '@maplibre',
  '@shopify',
  'lucide-react-native',
  'p-limit',
  'sonner-native',
  'standard-navigation',
  'yocto-queue',
];

/** These hold no Flow and no jest.mock call, so they skip Babel, which is many times slower. */
const ESBUILD_DIRECTORIES = [
  '(common|mobile)/src',
  'dev/(demo-media|demo-province|fakes)',
  'node_modules/(@shopify|expo-router|lucide-react-native|sonner-native|standard-navigation)',
  'node_modules/react-native-(gesture-handler|reanimated|screens|svg|worklets)/(src|lib)',
];

function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const { [SOURCE_PATTERN]: sourceTransform, ...assetTransforms } = preset.transform;
  const [transformer, { caller }] = sourceTransform;
  const babelOptions = { caller, configFile: path.join(rootDir, 'mobile/babel.config.js') };
  return {
    displayName: platform,
    clearMocks: true,
    preset: `jest-expo/${platform}`,
    rootDir,
    roots: ['<rootDir>/test/mobile'],
    testMatch: ['**/*.test.ts?(x)', `**/*.test.${platform}.ts?(x)`],
    transform: {
      ...assetTransforms,
      [`/(${ESBUILD_DIRECTORIES.join('|')})/.*\\.m?[jt]sx?$`]: [
        require.resolve('./support/esbuild-transformer.cjs'),
        { platform },
      ],
      [SOURCE_PATTERN]: [transformer, babelOptions],
      '\\.mjs$': [transformer, babelOptions],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
    moduleNameMapper: {
      // Metro bundles the browser build of joi, which has fewer rules than the Node build.
      '^joi$': '<rootDir>/node_modules/joi/dist/joi-browser.min.js',
      '^ofetch$': '<rootDir>/node_modules/ofetch/dist/index.cjs',
    },
    setupFiles: ['<rootDir>/test/mobile/support/phone-runtime.cjs'],
  };
}

// Without this, Expo replaces fetch with its native module, which is a stub under jest.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

module.exports = {
  projects: ['android', 'ios'].map(createProject),
  testTimeout: 60_000,
  // The app has no shutdown, because a phone ends its process, so a timer can outlive the tests.
  forceExit: true,
  // The default leaves one of two cores idle.
  maxWorkers: 2,
};
