package main

import (
	"crypto/x509"
	"encoding/pem"
	"net/http"
	"net/http/httptest"
	"os"
	"path/filepath"
	"strconv"
	"testing"

	"github.com/stretchr/testify/require"

	"florin/server/dev/apiclient"
	"florin/server/dev/deployment"
	"florin/server/dev/smtpinbox"
	"florin/server/dev/testenv"
)

// binaries are built once, outside the checkout.
type binaries struct {
	serverPath, adminPath string
}

func buildBinaries(t *testing.T) binaries {
	t.Helper()
	outputDirectory := t.TempDir()
	serverPath, err := deployment.BuildCommand(t.Context(), "server", outputDirectory)
	require.NoError(t, err)
	adminPath, err := deployment.BuildCommand(t.Context(), "admin", outputDirectory)
	require.NoError(t, err)
	return binaries{serverPath: serverPath, adminPath: adminPath}
}

// testDeployment is the server binary on its own TLS, with a local SMTP server and the partner simulator.
type testDeployment struct {
	binaries
	t           *testing.T
	environment deployment.Environment
	server      *deployment.Server
	client      *apiclient.Client
	smtp        *smtpinbox.Server
}

func startDeployment(t *testing.T, built binaries) *testDeployment {
	t.Helper()
	d := &testDeployment{binaries: built, t: t, smtp: smtpinbox.Start(t)}
	partner := deployment.NewPartner()
	t.Cleanup(partner.Stop)
	var err error
	d.environment, err = deployment.NewEnvironment(testenv.NewStorage(t), partner.URL)
	require.NoError(t, err)
	d.environment["SMTP_PORT"] = strconv.Itoa(d.smtp.Port)
	httpClient := configureTLS(t, d.environment)
	d.client = &apiclient.Client{BaseURL: d.environment.GetAPIURL(), HTTPClient: httpClient}
	partner.Start(d.client)

	d.server, err = deployment.StartServer(built.serverPath, d.environment, httpClient)
	require.NoError(t, err)
	t.Cleanup(d.server.Kill)
	return d
}

// configureTLS gives the server httptest's loopback certificate and returns a client that trusts it.
func configureTLS(t *testing.T, environment deployment.Environment) *http.Client {
	t.Helper()
	certificateSource := httptest.NewTLSServer(nil)
	defer certificateSource.Close()
	certificate := certificateSource.TLS.Certificates[0]
	key, err := x509.MarshalPKCS8PrivateKey(certificate.PrivateKey)
	require.NoError(t, err)

	for name, block := range map[string]*pem.Block{
		"TLS_CERT_FILE": {Type: "CERTIFICATE", Bytes: certificate.Certificate[0]},
		"TLS_KEY_FILE":  {Type: "PRIVATE KEY", Bytes: key},
	} {
		environment[name] = filepath.Join(t.TempDir(), "file.pem")
		require.NoError(t, os.WriteFile(environment[name], pem.EncodeToMemory(block), 0o600))
	}
	delete(environment, "TLS_PROXY_NETWORKS")
	return certificateSource.Client()
}

func (d *testDeployment) runAdmin(arguments ...string) {
	d.t.Helper()
	d.environment["ADMIN_OPERATOR"] = "test-operator"
	output, err := deployment.NewCommand(d.adminPath, d.environment, arguments...).CombinedOutput()
	require.NoError(d.t, err, "%s", output)
}

func (d *testDeployment) readLogs() string {
	d.t.Helper()
	logs, err := os.ReadFile(d.server.LogPath)
	require.NoError(d.t, err)
	return string(logs)
}

func callAPI[Result any](d *testDeployment, request apiclient.Request) Result {
	d.t.Helper()
	var result Result
	require.NoError(d.t, d.client.Call(d.t.Context(), request, &result))
	return result
}
