package: api
output: server.gen.go
generate:
  gin-server: true
  strict-server: true
output-options:
  skip-prune: true
  name-normalizer: ToCamelCaseWithInitialisms
compatibility:
  always-prefix-enum-values: true
