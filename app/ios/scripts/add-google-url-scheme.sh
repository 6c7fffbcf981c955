#!/bin/bash
# Google sign-in returns to the app by a URL scheme made from GOOGLE_IOS_CLIENT_ID.
set -e

. "$REACT_NATIVE_PATH/scripts/xcode/with-environment.sh"
url_types=$("$NODE_BINARY" "$SRCROOT/../../scripts/native/print-url-types.mjs")
plutil -replace CFBundleURLTypes -json "$url_types" "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
