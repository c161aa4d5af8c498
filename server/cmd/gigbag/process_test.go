package main

import (
	"crypto/tls"
	"crypto/x509"
	"encoding/pem"
	"io"
	"maps"
	"net/http"
	"net/http/httptest"
	"os"
	"os/exec"
	"path/filepath"
	"regexp"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gigbag/server/internal/apptest"
)

const runMainVariable = "GIGBAG_TEST_RUN_MAIN"

// TestMain makes the test binary act as the gigbag command in a child process.
func TestMain(m *testing.M) {
	if os.Getenv(runMainVariable) != "" {
		main()
		return
	}
	os.Exit(m.Run())
}

func newCommand(environment map[string]string, arguments ...string) *exec.Cmd {
	command := exec.Command(os.Args[0], arguments...)
	command.Env = []string{runMainVariable + "=1"}
	for name, value := range environment {
		command.Env = append(command.Env, name+"="+value)
	}
	return command
}

// writeCertificate stores httptest's loopback certificate in environment, and returns a client configuration that trusts it.
func writeCertificate(t *testing.T, environment map[string]string) *tls.Config {
	source := httptest.NewTLSServer(nil)
	defer source.Close()
	keyBytes, err := x509.MarshalPKCS8PrivateKey(source.TLS.Certificates[0].PrivateKey)
	require.NoError(t, err)
	for variable, block := range map[string]*pem.Block{
		"TLS_CERT_FILE": {Type: "CERTIFICATE", Bytes: source.Certificate().Raw},
		"TLS_KEY_FILE":  {Type: "PRIVATE KEY", Bytes: keyBytes},
	} {
		environment[variable] = filepath.Join(t.TempDir(), "file.pem")
		require.NoError(t, os.WriteFile(environment[variable], pem.EncodeToMemory(block), 0o600))
	}
	roots := x509.NewCertPool()
	roots.AddCert(source.Certificate())
	return &tls.Config{RootCAs: roots}
}

// process is a running gigbag command. It shares its database with server, through which tests arrange data.
type process struct {
	server    *apptest.Server
	command   *exec.Cmd
	address   string
	tlsConfig *tls.Config
	logPath   string

	t *testing.T
}

func startProcess(t *testing.T) *process {
	server := apptest.NewServer(t)
	environment := maps.Clone(server.Setup.Environment)
	environment["HTTP_ADDR"], environment["METRICS_ADDR"] = "127.0.0.1:0", "127.0.0.1:0"
	started := &process{server: server, tlsConfig: writeCertificate(t, environment), logPath: filepath.Join(t.TempDir(), "log"), t: t}
	logFile, err := os.Create(started.logPath)
	require.NoError(t, err)
	defer logFile.Close()
	started.command = newCommand(environment)
	started.command.Stderr = logFile
	require.NoError(t, started.command.Start())
	t.Cleanup(func() {
		_ = started.command.Process.Kill()
		_ = started.command.Wait()
	})
	started.address = started.waitForLog(`"serving","address":"(.+?)"`)[1]
	return started
}

func (p *process) readLog() string {
	output, err := os.ReadFile(p.logPath)
	require.NoError(p.t, err)
	return string(output)
}

// waitForLog returns the first match of pattern, with its groups.
func (p *process) waitForLog(pattern string) []string {
	expression := regexp.MustCompile(pattern)
	require.EventuallyWithT(p.t, func(collect *assert.CollectT) {
		assert.Regexp(collect, expression, p.readLog())
	}, time.Minute, 20*time.Millisecond)
	return expression.FindStringSubmatch(p.readLog())
}

func (p *process) newRequest(method, path, token string, body io.Reader) *http.Request {
	request, err := http.NewRequest(method, "https://"+p.address+path, body)
	require.NoError(p.t, err)
	request.Header.Set("Authorization", "Bearer "+token)
	request.Header.Set("Content-Type", "application/json")
	return request
}

// sendRequest returns the status and headers of the response.
func (p *process) sendRequest(request *http.Request) (int, http.Header) {
	transport := &http.Transport{TLSClientConfig: p.tlsConfig, DisableKeepAlives: true, ExpectContinueTimeout: time.Minute}
	response, err := transport.RoundTrip(request)
	require.NoError(p.t, err)
	defer response.Body.Close()
	return response.StatusCode, response.Header
}

func (p *process) openSocket(token string) *websocket.Conn {
	dialer := websocket.Dialer{TLSClientConfig: p.tlsConfig}
	conn, response, err := dialer.Dial("wss://"+p.address+"/ws", http.Header{"Authorization": {"Bearer " + token}})
	require.NoError(p.t, err)
	defer response.Body.Close()
	p.t.Cleanup(func() { _ = conn.Close() })
	return conn
}
