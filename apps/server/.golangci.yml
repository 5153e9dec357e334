version: '2'

linters:
  default: standard
  enable:
    - bodyclose
    - copyloopvar
    - depguard
    - durationcheck
    - errname
    - errorlint
    - exhaustive
    - gocritic
    - godox
    - gosec
    - intrange
    - misspell
    - nilerr
    - noctx
    - nolintlint
    - revive
    - rowserrcheck
    - sloglint
    - sqlclosecheck
    - testifylint
    - unconvert
    - unparam
    - usestdlibvars
    - usetesting
  settings:
    depguard:
      rules:
        production:
          files: ['**/apps/server/api/**', '**/apps/server/cmd/**', '**/apps/server/internal/**', '!$test']
          deny:
            - { pkg: mohar/server/dev, desc: Production code must work with dev/ deleted. }
            - { pkg: mohar/server/test, desc: Production code must work with test/ deleted. }
            - { pkg: github.com/gin-contrib/cors, desc: Only the browser preview needs CORS. }
    exhaustive:
      default-signifies-exhaustive: true
    misspell:
      ignore-rules: [centre, enrol]
    nolintlint:
      require-explanation: true
      require-specific: true
  exclusions:
    generated: strict
    presets: [std-error-handling]
    rules:
      - { path: _test\.go$, linters: [gosec] }

formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [mohar/server]
  exclusions:
    generated: strict

issues:
  max-issues-per-linter: 0
  max-same-issues: 0

run:
  allow-parallel-runners: true
