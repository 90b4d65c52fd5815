const testMatch = directory => `<rootDir>/${directory}/**/*.test.{js,jsx}`;

const webTransform = {
  '\\.(js|jsx|mjs)$': [
    'babel-jest',
    {
      presets: [
        ['@babel/preset-env', {targets: {node: 'current'}}],
        ['@babel/preset-react', {runtime: 'automatic'}],
      ],
    },
  ],
};

/** Packages that ship ES modules or Flow to React Native. */
const untranspiledPackages = [
  '@notifee',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  'immer',
  'lucide-react-native',
  'react-native',
  'react-redux',
  'uuid',
];

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'app',
      preset: '@react-native/jest-preset',
      testMatch: ['app', 'dev'].map(testMatch),
      setupFiles: ['<rootDir>/app/__tests__/setup.js'],
      transform: {
        '\\.(js|jsx|mjs|ts|tsx)$': [
          'babel-jest',
          {presets: ['module:@react-native/babel-preset']},
        ],
      },
      transformIgnorePatterns: [
        `node_modules/(?!(${untranspiledPackages.join('|')}))`,
      ],
    },
    {
      displayName: 'dashboard',
      testEnvironment: 'jsdom',
      testMatch: [testMatch('dashboard')],
      transform: webTransform,
    },
    {
      displayName: 'packages',
      testMatch: [testMatch('packages')],
      transform: webTransform,
    },
  ],
};
