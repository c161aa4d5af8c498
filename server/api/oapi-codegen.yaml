package: api
output: internal/api/api.gen.go
generate:
  gin-server: true
  strict-server: true
  models: true
compatibility:
  always-prefix-enum-values: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  prefer-skip-optional-pointer-on-container-types: true
  skip-prune: true
  # The socket handshake needs the raw connection, so package app routes it.
  exclude-operation-ids: [openSocket]
