#!/bin/sh
# An Xcode build phase: what differs between a debug build and a release.
set -e

if [ "$CONFIGURATION" = Debug ]; then
  # Metro and the Firebase emulators speak plain HTTP.
  plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool YES "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
  exit
fi

for setting in FIREBASE_PROJECT_ID FIREBASE_API_KEY; do
  if ! grep -Eqs "^(export +)?$setting *= *[\"']?[[:alnum:]]" "$SRCROOT/../.env"; then
    echo "error: Firebase settings are missing. Set $setting in app/.env (see docs/building.md)." >&2
    exit 1
  fi
done
