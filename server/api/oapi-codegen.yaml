package: openapi
output: internal/openapi/openapi.gen.go
generate:
  models: true
  gin-server: true
  strict-server: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  nullable-type: true
  # The WebSocket needs the raw connection, so httpapi registers it itself.
  exclude-operation-ids: [openLiveConnection]
compatibility:
  always-prefix-enum-values: true
