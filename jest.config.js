const ESM_ONLY_PACKAGES = ['@noble', 'any-ascii', 'jose', 'uuid'];
const ESM_ONLY_PDF_PACKAGES = ['brotli', 'dfa', 'fontkit', 'linebreak', 'png-js', 'unicode-'];
const REACT_NATIVE_PACKAGES = [
  '@expo',
  '@gorhom',
  '@react-native',
  '@shopify/flash-list',
  'expo',
  'react-native',
  'standard-navigation',
];

function buildTransformIgnorePattern(transformedPackagePrefixes) {
  return `/node_modules/(?!(${transformedPackagePrefixes.join('|')}))`;
}

function createAppProject(platform, testMatch, testPathIgnorePatterns = []) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    testPathIgnorePatterns,
    setupFiles: ['<rootDir>/test/support/app/setUpNativeMocks.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/support/app/setUpTestingLibrary.ts'],
    transformIgnorePatterns: [
      buildTransformIgnorePattern([...REACT_NATIVE_PACKAGES, ...ESM_ONLY_PACKAGES]),
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

const ACCEPTANCE_TESTS = '<rootDir>/test/acceptance/**/*.test.{ts,tsx}';

// pdf2json otherwise logs a warning about its worker for every PDF that a test reads.
process.env.PDF2JSON_DISABLE_LOGS = '1';

/** @type {import('jest').Config} */
module.exports = {
  // With an empty transform cache, the first screen test of a worker compiles React Native.
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: [
        '<rootDir>/test/{contract,dev,domain,printer,server,services,stores,sync}/**/*.test.ts',
      ],
      transform: { '\\.(m?js|tsx?)$': '<rootDir>/test/support/esbuildTransformer.js' },
      transformIgnorePatterns: [
        buildTransformIgnorePattern([...ESM_ONLY_PACKAGES, ...ESM_ONLY_PDF_PACKAGES]),
      ],
    },
    createAppProject(
      'ios',
      ['<rootDir>/test/app/**/*.test.{ts,tsx}', ACCEPTANCE_TESTS],
      ['\\.android\\.test\\.tsx?$'],
    ),
    createAppProject('android', [
      '<rootDir>/test/app/**/*.android.test.{ts,tsx}',
      ACCEPTANCE_TESTS,
    ]),
  ],
};
