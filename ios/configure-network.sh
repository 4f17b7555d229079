#!/bin/sh
# An Xcode build phase. Debug builds may use cleartext HTTP on the local network,
# for Metro and the development server. Release builds need an HTTPS API_URL.
set -eu

if [ "$CONFIGURATION" = Debug ]; then
  plutil -replace NSAppTransportSecurity -json '{"NSAllowsLocalNetworking": true}' \
    "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
elif ! grep -Eq '^API_URL="?https://' "$SRCROOT/../${ENVFILE:-.env}"; then
  echo 'error: API_URL in .env must start with https://' >&2
  exit 1
fi
