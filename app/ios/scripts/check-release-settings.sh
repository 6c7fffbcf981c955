#!/bin/bash
set -e
[ "$CONFIGURATION" = Debug ] && exit 0

. "$REACT_NATIVE_PATH/scripts/xcode/with-environment.sh"
"$NODE_BINARY" "$SRCROOT/../../scripts/native/check-release-settings.mjs" ios
