package: authority
output: types.gen.go
generate:
  models: true
compatibility:
  always-prefix-enum-values: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  additional-initialisms: [OTP, TOTP, SMS]
  prefer-skip-optional-pointer: true
