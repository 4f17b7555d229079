import { createNavigationContainerRef } from '@react-navigation/native';

import type { AppRouteParams } from './types';

/** The root navigator, for code outside a screen. */
export const navigationRef = createNavigationContainerRef<AppRouteParams>();
