#!/bin/sh
# The file is optional, so it cannot be a member of the Resources build phase.
set -eu

config_file="$SRCROOT/GoogleService-Info.plist"

if [ -f "$config_file" ]; then
  cp "$config_file" "$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/"
fi
