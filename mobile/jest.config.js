const { existsSync } = require('node:fs')
const path = require('node:path')

const envFile = path.join(__dirname, '../.env')
if (existsSync(envFile)) process.loadEnvFile(envFile)
process.env.TZ = 'Europe/London'

const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@formatjs',
]

const createProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/**/__tests__/**/*.test.{ts,tsx}'],
  resolver: 'react-native-worklets/jest/resolver',
  transform: {
    '\\.m?[jt]sx?$': ['babel-jest', { caller: { name: 'metro', bundler: 'metro', platform } }],
  },
  transformIgnorePatterns: [
    `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@test/(.*)$': '<rootDir>/test/$1',
    // The Node build makes real HTTP requests.
    '^axios$': require.resolve('axios'),
  },
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
})

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  globalSetup: '<rootDir>/test/startServer.js',
  globalTeardown: '<rootDir>/test/stopServer.js',
  testTimeout: 90_000,
  workerIdleMemoryLimit: '1500MB',
}
