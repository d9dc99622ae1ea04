package: api
output: api.gen.go
generate:
  models: true
  gin-server: true
  strict-server: true
compatibility:
  always-prefix-enum-values: true
  # Embeds the base struct of an allOf, so that one converter serves every schema that extends it.
  schema-merging-behavior: v1
output-options:
  skip-prune: true
  name-normalizer: ToCamelCaseWithInitialisms
