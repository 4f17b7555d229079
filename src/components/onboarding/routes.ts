export type OnboardingRouteParams = {
  Welcome: undefined;
};
