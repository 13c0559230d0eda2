import { availableParallelism } from 'node:os';

// These packages are published untranspiled.
const TRANSFORMED = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'gifted-charts-core',
  'lucide-react-native',
  '@shopify/flash-list',
  '@gorhom',
  '@kingstinct',
  '@tanstack',
  'react-freeze',
];

function project(platform) {
  const babel = [
    'babel-jest',
    { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'metro', platform } },
  ];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/{app,acceptance,device}/**/*.test.{js,jsx}'],
    testPathIgnorePatterns: [`\\.(?!${platform})(ios|android)\\.test\\.js$`],
    testEnvironment: '<rootDir>/test/support/jest/environment.cjs',
    resolver: '<rootDir>/test/support/jest/resolver.cjs',
    setupFiles: ['react-native-gesture-handler/jestSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/test/support/jest/setup.js'],
    transform: { '\\.[jt]sx?$': babel, '\\.mjs$': babel },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED.join('|')})`],
  };
}

export default {
  projects: [project('ios'), project('android')],
  // A file's first test also loads React Native, which is slow until Babel's cache is warm.
  testTimeout: 120_000,
  // Each worker has a server, and PostgreSQL allows 100 connections unless told otherwise.
  maxWorkers: Math.min(6, Math.max(2, availableParallelism() - 1)),
  workerIdleMemoryLimit: '1500MB',
};
