package: apigen
output: ../internal/httpapi/apigen/api.gen.go
generate:
  models: true
  echo-server: true
  strict-server: true
compatibility:
  always-prefix-enum-values: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  additional-initialisms: [IBAN, BIC, CVV, PIN, ATM, OTP, KYC, FX]
  skip-prune: true
