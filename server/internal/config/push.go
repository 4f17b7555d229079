package config

// Push configures APNs and FCM. Each is optional, because the app also fetches pending challenges.
type Push struct {
	APNsKey      string `env:"APNS_KEY_FILE,file"`
	APNsKeyID    string `env:"APNS_KEY_ID"`
	APNsTeamID   string `env:"APNS_TEAM_ID"`
	APNsBundleID string `env:"APNS_BUNDLE_ID" envDefault:"app.florin"`
	APNsURL      string `env:"APNS_URL"       envDefault:"https://api.push.apple.com"`

	FCMServiceAccountKey string `env:"FCM_SERVICE_ACCOUNT_FILE,file"`
}
