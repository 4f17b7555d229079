const { getDefaultConfig } = require('@react-native/metro-config');
const { withSentryConfig } = require('@sentry/react-native/metro');

// Sentry gives each bundle the debug ID that links it to its source map.
module.exports = withSentryConfig(getDefaultConfig(__dirname), {
  includeWebFeedback: false,
  includeWebReplay: false,
});
