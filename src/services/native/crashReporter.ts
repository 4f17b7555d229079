import { addBreadcrumb, captureException, init } from '@sentry/react-native';
import type { CrashReporter } from '../system';
import {
  filterBreadcrumb,
  NAVIGATION_CATEGORY,
  scrubEvent,
} from './scrubEvent';

/** Without `dsn`, the SDK is not started and its functions do nothing. */
export function startCrashReporter(dsn: string | undefined): CrashReporter {
  if (dsn) {
    init({
      dsn,
      sendDefaultPii: false,
      enableAutoSessionTracking: false,
      // Native crash reports bypass `beforeSend`, and these breadcrumbs would hold
      // request URLs and pressed keypad keys.
      enableNetworkBreadcrumbs: false,
      enableAutoBreadcrumbTracking: false,
      enableUserInteractionBreadcrumbs: false,
      beforeBreadcrumb: filterBreadcrumb,
      beforeSend: scrubEvent,
    });
  }

  return {
    captureError: (error) => captureException(error),
    recordNavigation: (routeName) =>
      addBreadcrumb({
        type: 'navigation',
        category: NAVIGATION_CATEGORY,
        message: routeName,
      }),
  };
}
