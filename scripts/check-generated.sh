#!/usr/bin/env bash
# Fails if regenerating the code from the OpenAPI files changes it.
set -euo pipefail

hash_generated_files() {
  find server src -name '*.gen.*' -exec cksum {} + | sort
}

hashes_before=$(hash_generated_files)
npm run --silent generate
if [ "$hashes_before" != "$(hash_generated_files)" ]; then
  echo 'The generated code was stale. It is now regenerated: commit the changes.' >&2
  exit 1
fi
