#!/bin/sh
# Fails the build on invalid settings. Without .env.mobile, react-native-config
# falls back to .env and would embed the server's secrets in the app.
set -eu

settings_file="$SRCROOT/../.env.mobile"

if [ ! -f "$settings_file" ]; then
  echo "error: .env.mobile is missing. Copy .env.mobile.example and set API_URL."
  exit 1
fi

if [ "$CONFIGURATION" = Release ] && ! grep -Eq "^API_URL=[\"']?https://" "$settings_file"; then
  echo "error: API_URL in .env.mobile must start with https:// in a Release build."
  exit 1
fi
