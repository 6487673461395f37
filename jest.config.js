const nodeProject = {
  testEnvironment: 'node',
  globalSetup: '<rootDir>/apps/desktop/jest.globalSetup.js',
  transform: {
    '\\.m?[jt]s$': [
      'babel-jest',
      {
        presets: [
          ['@babel/preset-env', { targets: { node: 'current' } }],
          '@babel/preset-typescript',
        ],
      },
    ],
  },
}

module.exports = {
  testTimeout: 30_000,
  projects: [
    {
      ...nodeProject,
      displayName: 'node',
      testMatch: ['<rootDir>/{apps,packages,dev}/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '/apps/mobile/src/device/'],
    },
    {
      displayName: 'react-native',
      preset: '@react-native/jest-preset',
      testMatch: [
        '<rootDir>/apps/mobile/**/*.test.tsx',
        '<rootDir>/apps/mobile/src/device/**/*.test.ts',
      ],
      resolver: 'react-native-reanimated/jest/resolver',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/apps/mobile/jest.setup.js'],
      transform: {
        '\\.(js|mjs|ts|tsx)$': [
          'babel-jest',
          { configFile: require.resolve('./apps/mobile/babel.config.js') },
        ],
      },
      transformIgnorePatterns: [
        '/node_modules/(?!(@react-native|@react-navigation|@lodev09|@notifee|@sayem314|@shopify|lucide-react-native|react-native))',
      ],
    },
    {
      ...nodeProject,
      displayName: 'system',
      testMatch: ['<rootDir>/system-tests/**/*.test.ts'],
    },
  ],
}
