#!/bin/sh
# Builds both release bundles and compiles them to bytecode, as Xcode and Gradle do.
set -eu

case "$(uname)" in
  Darwin) hermesc=node_modules/hermes-compiler/hermesc/osx-bin/hermesc ;;
  *) hermesc=node_modules/hermes-compiler/hermesc/linux64-bin/hermesc ;;
esac

for platform in ios android; do
  output_directory="out/bundle/$platform"
  npx react-native bundle --platform "$platform" --entry-file index.js --dev false --minify false \
    --bundle-output "$output_directory/index.js" --assets-dest "$output_directory"
  "$hermesc" -O -w -emit-binary -out "$output_directory/index.hbc" "$output_directory/index.js"
done
