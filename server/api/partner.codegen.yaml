package: partnergen
output: ../internal/partner/partnergen/partner.gen.go
generate:
  models: true
  client: true
compatibility:
  always-prefix-enum-values: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  additional-initialisms: [IBAN, BIC, CVV, PIN, ATM]
