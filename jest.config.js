// Packages that ship ES modules or Flow, which Jest must transform.
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  '@?expo',
  '@reduxjs',
  'immer',
  'react-redux',
  'crypto-es',
  'uuid',
  'entities',
  'encoding-sniffer',
  '@exodus',
];

export default {
  testTimeout: 60_000,
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test/native'],
    setupFilesAfterEnv: ['<rootDir>/test/native/support/stubNativeModules.js'],
    transform: {
      '\\.(m?js|[jt]sx?)$': [
        'babel-jest',
        { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'metro', platform } },
      ],
    },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  })),
};
