const onPlatform = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/src', '<rootDir>/app'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  setupFiles: ['<rootDir>/testing/setup.js'],
  // These ship only as ES modules or as untranspiled source.
  transformIgnorePatterns: [
    '/node_modules/(?!(.*react-native|expo|@expo|@react-navigation|@rneui|@sentry|@reduxjs|@exodus|@turf|point-in-polygon-hao|robust-predicates|immer|react-redux|uuid|saxen))',
  ],
});

module.exports = { projects: [onPlatform('ios'), onPlatform('android')], testTimeout: 180_000 };
