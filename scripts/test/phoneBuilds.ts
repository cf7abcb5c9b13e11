import { cp, mkdir, readFile, rm, symlink } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { ROOT, type Shell } from './shell';

const FRONTEND = join(ROOT, 'frontend');

/** Bundling for the phones catches imports that only the browser accepts. */
export function bundleForPhones(shell: Shell): Promise<void> {
  // Hermes's compiler is shipped for x64 and for macOS only.
  const bytecode = process.arch === 'x64' || process.platform === 'darwin' ? '' : '--no-bytecode';
  return shell(`expo export -p ios -p android --output-dir .cache/bundles ${bytecode}`, {
    cwd: FRONTEND,
  });
}

const RELEASE_SETTINGS = {
  RELEASE_BUILD: '1',
  EXPO_PUBLIC_API_URL: 'https://routes.example.com',
  GOOGLE_MAPS_ANDROID_KEY: 'test-maps-key',
  SENTRY_ORG: 'test-org',
  SENTRY_PROJECT: 'test-project',
};

/** What the config plugins must leave in the generated projects. */
const EXPECTED: Record<string, RegExp[]> = {
  'android/app/src/main/AndroidManifest.xml': [
    /com\.google\.android\.geo\.API_KEY" android:value="test-maps-key"/,
    /ACCESS_FINE_LOCATION/,
    /secure_store_backup_rules/,
  ],
  'android/app/src/main/res/values/styles.xml': [/windowSplashScreenAnimatedIcon/],
  'android/gradle.properties': [/^AsyncStorage_db_size_in_MB=\d{3,}$/m],
  'android/sentry.properties': [/defaults\.project=test-project/],
  'ios/Multistop/Info.plist': [/NSLocationWhenInUseUsageDescription<\/key>\s*<string>Multistop/],
  'ios/Multistop/SplashScreen.storyboard': [/SplashScreenLogo/],
  'ios/sentry.properties': [/defaults\.project=test-project/],
};

/** Generates both native projects in a scratch copy, since prebuild edits the folder it runs in. */
export async function checkNativeProjects(shell: Shell): Promise<void> {
  const copy = join(ROOT, '.cache', 'prebuild');
  await rm(copy, { recursive: true, force: true });
  const generated = /^(node_modules|dist|android|ios|\.cache|\.expo)$/;
  await cp(FRONTEND, copy, { recursive: true, filter: (path) => !generated.test(basename(path)) });
  await mkdir(join(FRONTEND, 'node_modules'), { recursive: true });
  await symlink(join(FRONTEND, 'node_modules'), join(copy, 'node_modules'), 'junction');

  await shell('expo prebuild --no-install', { cwd: copy, env: RELEASE_SETTINGS });
  for (const [file, patterns] of Object.entries(EXPECTED)) {
    const text = await readFile(join(copy, file), 'utf8');
    const missing = patterns.filter((pattern) => !pattern.test(text));
    if (missing.length > 0) throw new Error(`${join(copy, file)} lacks ${missing.join(', ')}`);
  }
  await rm(copy, { recursive: true });
}
