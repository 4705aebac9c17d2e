#!/bin/sh
# Writes the reversed INKSPRIG_GOOGLE_IOS_CLIENT_ID to the built Info.plist.
# Google Sign-In raises an exception if that URL scheme is missing.
set -eu

env_path="$SRCROOT/../.env"
[ -f "$env_path" ] || exit 0

client_id=$(sed -nE 's/^INKSPRIG_GOOGLE_IOS_CLIENT_ID[^0-9]*([0-9]+-[0-9a-z]+).*/\1/p' "$env_path")
[ -n "$client_id" ] || exit 0

/usr/libexec/PlistBuddy \
  -c "Set :CFBundleURLTypes:0:CFBundleURLSchemes:0 com.googleusercontent.apps.$client_id" \
  "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
