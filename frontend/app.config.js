const DEEP_TEAL = '#0B5C56';

/** What a store build can't work without. */
function requireReleaseSettings(env) {
  const needed = ['EXPO_PUBLIC_API_URL'];
  if (env.EAS_BUILD_PLATFORM !== 'ios') needed.push('GOOGLE_MAPS_ANDROID_KEY');
  const missing = needed.filter((name) => !env[name]);
  if (missing.length > 0) throw new Error(`A release build needs ${missing.join(' and ')}.`);
}

module.exports = () => {
  const { env } = process;
  if (env.RELEASE_BUILD) requireReleaseSettings(env);
  const appId = env.APP_ID ?? 'app.multistop.courier';
  return {
    name: 'Multistop',
    slug: 'multistop',
    version: '0.1.0',
    orientation: 'portrait',

    icon: './assets/icon.png',
    ios: { bundleIdentifier: appId, config: { usesNonExemptEncryption: false } },
    android: {
      package: appId,
      adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: DEEP_TEAL },
    },
    web: { output: 'single', favicon: './assets/icon.png', themeColor: DEEP_TEAL },
    extra: { hasAndroidMapKey: Boolean(env.GOOGLE_MAPS_ANDROID_KEY) },
    plugins: [
      [
        'expo-splash-screen',
        { image: './assets/mark.png', imageWidth: 200, backgroundColor: DEEP_TEAL },
      ],
      [
        'expo-location',
        {
          locationWhenInUsePermission:
            'Multistop uses your location as a start or a stop when you ask.',
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
        },
      ],
      ['expo-secure-store', { faceIDPermission: false }],
      'expo-localization',
      '@react-native-community/datetimepicker',
      ['react-native-maps', { androidGoogleMapsApiKey: env.GOOGLE_MAPS_ANDROID_KEY }],
      ['@sentry/react-native/expo', { organization: env.SENTRY_ORG, project: env.SENTRY_PROJECT }],
      ['./plugins/withStorageSize', { megabytes: 512 }],
    ],
  };
};
