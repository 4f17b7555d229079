version: '2'

linters:
  enable:
    - bodyclose
    - depguard
    - errorlint
    - nilerr
    - nolintlint
    - sqlclosecheck
    - unconvert
    - unparam
    - usestdlibvars
  settings:
    depguard:
      rules:
        production:
          files: ['**/cmd/**', '**/internal/**', '!$test']
          deny:
            - pkg: florin/server/dev
              desc: production code must not import development code
        domain:
          files:
            - '**/internal/**'
            - '!$test'
            - '!**/internal/app/**'
            - '!**/internal/httpapi/**'
          deny:
            - pkg: florin/server/internal/app$
              desc: only entry points import app
            - pkg: florin/server/internal/httpapi
              desc: only app imports the HTTP layer
            - pkg: github.com/labstack/echo
              desc: only httpapi depends on Echo
  exclusions:
    presets: [std-error-handling]

formatters:
  enable: [gofmt]
