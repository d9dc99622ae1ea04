version: '2'
linters:
  enable:
    - bodyclose
    - copyloopvar
    - depguard
    - errorlint
    - gocritic
    - nilerr
    - revive
    - unconvert
    - unparam
  settings:
    depguard:
      rules:
        production:
          files: ['**/internal/**', '**/cmd/**', '!$test']
          deny:
            - pkg: katouri/server/dev
              desc: production code links nothing from dev/
  exclusions:
    presets: [std-error-handling]
    rules:
      # openapi.yaml documents the operations that these methods implement.
      - linters: [revive]
        text: exported method Handlers\.
formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [katouri/server]
