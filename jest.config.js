const UNBUILT_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  'standard-navigation',
  'color',
  'react-error-boundary',
];

const onPhone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/tests/app/**/*.test.js'],
  setupFiles: ['<rootDir>/tests/support/phoneSetup.js'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`/node_modules/(?!${UNBUILT_PACKAGES.join('|')})`],
});

module.exports = {
  testTimeout: 120000,
  projects: [
    {
      displayName: 'engine',
      // Looking Math up through the sandbox makes the reference libraries ten times slower.
      sandboxInjectedGlobals: ['Math'],
      testMatch: ['<rootDir>/tests/engine/**/*.test.js'],
      transform: { '\\.m?js$': 'babel-jest' },
    },
    onPhone('ios'),
    onPhone('android'),
  ],
};
