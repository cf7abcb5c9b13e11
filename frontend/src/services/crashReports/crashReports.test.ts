const ADDRESS = '12 Hawthorn Avenue';

/** The real SDK, over a stand-in for its native half. */
function launch(dsn) {
  jest.resetModules();
  const native = new Proxy(
    {
      initNativeSdk: jest.fn(async () => true),
      captureEnvelope: jest.fn(async () => true),
      addBreadcrumb: jest.fn(),
      fetchNativeRelease: async () => ({ id: 'app', version: '1', build: '1' }),
      fetchNativeDeviceContexts: async () => ({
        contexts: { device: { model: 'Pixel', name: "Quillon's phone" } },
        user: { id: 'installation' },
        breadcrumbs: [{ category: 'http', data: { url: `/places?q=${ADDRESS}` } }],
      }),
    },
    { get: (known, name) => known[name] ?? (async () => null) },
  );
  jest.requireActual('react-native').NativeModules.RNSentry = native;
  if (dsn) process.env.EXPO_PUBLIC_SENTRY_DSN = dsn;
  else delete process.env.EXPO_PUBLIC_SENTRY_DSN;
  const { startCrashReports, reportCrash } = jest.requireActual('.');
  const sentry = jest.requireActual('@sentry/react-native');
  startCrashReports();

  async function report(error) {
    sentry.addBreadcrumb({ message: ADDRESS });
    reportCrash(error);
    await jest.advanceTimersByTimeAsync(1000);
    return native.captureEnvelope.mock.calls.map(([bytes]) => atob(bytes)).join('\n');
  }
  return { native, report };
}

beforeAll(() => {
  jest.useFakeTimers();
  // On any other engine the SDK replaces Promise.
  global.HermesInternal = { hasPromise: () => true, enablePromiseRejectionTracker() {} };
  // A development build would ask Metro to symbolicate.
  global.__DEV__ = false;
});

test('without a DSN nothing starts and nothing is sent', async () => {
  const { native, report } = launch(undefined);
  expect(await report(new Error('Broken'))).toBe('');
  expect(native.initNativeSdk).not.toHaveBeenCalled();
});

test('the native SDK is handed the kind of error and its place in the code, and no more', async () => {
  const { native, report } = launch('http://key@127.0.0.1:9/1');
  const error = new TypeError(`No ETA for ${ADDRESS}`, { cause: new Error(ADDRESS) });
  error.stack = `TypeError: No ETA\n    at ${ADDRESS}:1:2\n    at timetableOf (address at index.android.bundle:1:5120)`;

  const sent = await report(Object.assign(error, { stop: { address: ADDRESS } }));

  expect(sent).toMatch(/"type":"TypeError".*"function":"timetableOf"/);
  expect(sent).toContain('Pixel');
  expect(sent).not.toMatch(/Hawthorn|Quillon|installation|places/);
  expect(native.addBreadcrumb).not.toHaveBeenCalled();
  expect(native.initNativeSdk.mock.lastCall[0]).toMatchObject({
    maxBreadcrumbs: 0,
    enableNativeCrashHandling: false,
    enableCaptureFailedRequests: false,
    enableAutoSessionTracking: false,
  });
});
