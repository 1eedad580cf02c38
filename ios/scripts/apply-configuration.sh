#!/bin/sh
# An Xcode build phase: checks a release build's API host, lets a debug build reach Metro, and adds
# Firebase's optional configuration.
set -eu

if [ "$CONFIGURATION" = "Release" ]; then
  api_host=$(plutil -extract apiHost raw "$SRCROOT/../app.json")
  case "$api_host" in
    *.example)
      echo "error: apiHost in app.json is the placeholder $api_host" >&2
      exit 1
      ;;
  esac
  if [ "$api_host" != "$NEWEL_API_HOST" ]; then
    echo "error: the build setting NEWEL_API_HOST is $NEWEL_API_HOST, but apiHost in app.json is $api_host" >&2
    exit 1
  fi
fi

if [ "$CONFIGURATION" = "Debug" ]; then
  plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool YES \
    "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
fi

firebase_config="$SRCROOT/GoogleService-Info.plist"
resources_directory="$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH"
mkdir -p "$resources_directory"
if [ -f "$firebase_config" ]; then
  cp "$firebase_config" "$resources_directory/"
else
  rm -f "$resources_directory/GoogleService-Info.plist"
fi
