import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native';

const IDENTIFIER = /^[\w$.<>#[\]]+$/;
const BUNDLE = /^\S+\.(js|bundle|jsbundle)$/;

const asIdentifier = (name?: string) => (name && IDENTIFIER.test(name) ? name : undefined);

/** The stack parser also takes lines of a long message for frames. */
const isInBundle = ({ filename = '', lineno }: StackFrame) =>
  BUNDLE.test(filename) && lineno !== undefined;

function scrubException({ type, mechanism, stacktrace }: Exception): Exception {
  const frames = stacktrace?.frames?.filter(isInBundle).map((frame) => ({
    filename: frame.filename,
    function: asIdentifier(frame.function),
    lineno: frame.lineno,
    colno: frame.colno,
    in_app: frame.in_app,
  }));
  return {
    type: asIdentifier(type) ?? 'Error',
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: frames?.length ? { frames } : undefined,
  };
}

/**
 * Rebuilds an event from the fields that can't hold a driver's data: which kind of error, where in
 * the code, in which build. Messages are left out, since any of them may quote an address.
 */
export function scrubEvent(event: ErrorEvent): ErrorEvent | null {
  if (!event.exception?.values) return null;
  const { os, device } = event.contexts ?? {};
  return {
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    environment: event.environment,
    release: event.release,
    dist: event.dist,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    contexts: {
      os: os && { name: os.name, version: os.version },
      device: device && { model: device.model },
    },
    exception: { values: event.exception.values.map(scrubException) },
  };
}
