#!/usr/bin/env bash
set -euo pipefail
cd server

unformatted_files=$(gofmt -l .)
if [ -n "$unformatted_files" ]; then
  printf 'Run gofmt on:\n%s\n' "$unformatted_files" >&2
  exit 1
fi
go vet ./...

tool_directory="$PWD/../.cache/bin"
GOBIN="$tool_directory" go install github.com/golangci/golangci-lint/v2/cmd/golangci-lint@v2.15.0
"$tool_directory/golangci-lint" run
