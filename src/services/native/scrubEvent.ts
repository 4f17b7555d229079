import type { Breadcrumb, ErrorEvent, Exception } from '@sentry/react-native';

export const NAVIGATION_CATEGORY = 'route';

const REDACTED = '[redacted]';

// The engine words these messages from identifiers. Any other may quote user data.
const ENGINE_ERROR_TYPES = ['TypeError', 'ReferenceError'];

export function filterBreadcrumb(breadcrumb: Breadcrumb): Breadcrumb | null {
  return breadcrumb.category === NAVIGATION_CATEGORY ? breadcrumb : null;
}

function scrubException({
  type,
  value,
  stacktrace,
  mechanism,
}: Exception): Exception {
  const isEngineError = ENGINE_ERROR_TYPES.includes(type ?? '');
  return {
    type,
    // A property name can still be data, such as a number or an e-mail address.
    value: isEngineError ? value?.replace(/\S*[\d@]\S*/g, REDACTED) : REDACTED,
    stacktrace,
    mechanism: mechanism && { ...mechanism, data: undefined },
  };
}

/** Rebuilds `event` from an allow-list of fields that hold no user data. */
export function scrubEvent(event: ErrorEvent): ErrorEvent {
  const { app, device, os } = event.contexts ?? {};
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
    exception: { values: event.exception?.values?.map(scrubException) },
    breadcrumbs: event.breadcrumbs?.filter(filterBreadcrumb),
    contexts: {
      app: { app_version: app?.app_version },
      device: { model: device?.model },
      os: { name: os?.name, version: os?.version },
    },
  };
}
