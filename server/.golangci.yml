version: '2'

linters:
  default: standard
  enable:
    - bodyclose
    - depguard
    - errorlint
    - gocritic
    - misspell
    - nilerr
    - nolintlint
    - revive
    - rowserrcheck
    - sqlclosecheck
    - testifylint
    - unconvert
    - unparam
    - usestdlibvars
  exclusions:
    presets: [std-error-handling]
  settings:
    misspell:
      ignore-rules: [instalment, instalments]
    depguard:
      rules:
        gorm:
          files: [$all, '!**/internal/postgres/**']
          deny:
            - { pkg: gorm.io, desc: only internal/postgres uses GORM }
        gin:
          files: [$all, '!**/internal/httpapi/**', '!**/server/api/**']
          deny:
            - { pkg: github.com/gin-gonic, desc: only internal/httpapi uses Gin }
        dev:
          files: [$all, '!$test', '!**/server/dev/**', '!**/internal/apitest/**']
          deny:
            - { pkg: kakra/server/dev, desc: the release must build without dev/ }
            - { pkg: kakra/server/internal/apitest, desc: apitest is for tests }
        domain:
          files: ['**/internal/domain/**', '!$test']
          deny:
            - { pkg: kakra/server, desc: domain imports no other package of the server }
        postgres:
          files: ['**/internal/postgres/**', '!$test']
          deny:
            - { pkg: kakra/server/api, desc: imports go from httpapi to service to postgres to domain }
            - { pkg: kakra/server/internal/service, desc: imports go from service to postgres }
        service:
          files: ['**/internal/service/**', '!$test']
          deny:
            - { pkg: kakra/server/api, desc: httpapi converts between API and domain types }
            - { pkg: kakra/server/internal/httpapi, desc: imports go from httpapi to service }
            - { pkg: kakra/server/internal/jobs, desc: imports go from jobs to service }

formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [kakra/server]

issues:
  max-issues-per-linter: 0
  max-same-issues: 0
