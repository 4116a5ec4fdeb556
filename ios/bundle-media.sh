#!/bin/bash
# An Xcode build phase: builds the media engine that the hidden WebView loads,
# and puts it in the app's main bundle as media/.
set -e

# Sets NODE_BINARY from .xcode.env, since Xcode does not have the shell's PATH.
source "$REACT_NATIVE_PATH/scripts/xcode/with-environment.sh"

cd "$SRCROOT/.."
"$NODE_BINARY" scripts/build-media.js

destination="$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/media"
rm -rf "$destination"
cp -R public/media "$destination"
