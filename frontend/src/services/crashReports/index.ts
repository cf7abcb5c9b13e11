import { captureException, init } from '@sentry/react-native';
import { scrubEvent } from './scrubEvent';

/** Without a DSN the SDK stays off, on the native side too. */
export function startCrashReports(): void {
  init({
    dsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
    beforeSend: scrubEvent,
    // Breadcrumbs hold search URLs and the text of whatever was tapped.
    maxBreadcrumbs: 0,
    sendDefaultPii: false,
    sendClientReports: false,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    // The native SDKs only store and deliver our events. Their own would bypass `beforeSend`, and
    // a native exception can quote the link that hands a stop to the navigation app.
    enableNativeCrashHandling: false,
    enableNdk: false,
    enableAppHangTracking: false,
    enableWatchdogTerminationTracking: false,
    enableCaptureFailedRequests: false,
  });
}

export function reportCrash(error: unknown): void {
  captureException(error);
}
