//go:build unix

package main_test

import (
	"os"
	"os/exec"
	"path/filepath"
	"regexp"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"kakra/server/api"
	"kakra/server/internal/apitest"
)

var listeningLogPattern = regexp.MustCompile(`"msg":"listening","address":"([^"]+)"`)

type process struct {
	command *exec.Cmd
	logPath string
	t       *testing.T
}

func launchProcess(t *testing.T, cluster *cluster) *process {
	t.Helper()
	logFile, err := os.Create(filepath.Join(t.TempDir(), "server.log"))
	require.NoError(t, err)
	defer logFile.Close()
	command := exec.Command(binaryPath)
	command.Env = buildEnvironment(t, cluster.databaseURL)
	command.Stdout, command.Stderr = logFile, logFile
	require.NoError(t, command.Start())

	p := &process{command: command, logPath: logFile.Name(), t: t}
	t.Cleanup(func() {
		p.kill()
		if t.Failed() {
			t.Log(p.readLog())
		}
	})
	return p
}

func (p *process) readLog() string {
	content, err := os.ReadFile(p.logPath)
	require.NoError(p.t, err)
	return string(content)
}

func (p *process) waitForServer() *apitest.Server {
	p.t.Helper()
	var match []string
	apitest.WaitUntil(p.t, "the server listens", func() bool {
		match = listeningLogPattern.FindStringSubmatch(p.readLog())
		return match != nil
	})
	return apitest.Connect(p.t, "http://"+match[1])
}

// kill ignores the errors of a process that has already ended.
func (p *process) kill() {
	_ = p.command.Process.Kill()
	_ = p.command.Wait()
}

// installation is a cluster and a server process, with a firm that has sold on GHS 1,200.00 of instalments.
type installation struct {
	cluster *cluster
	process *process
	server  *apitest.Server
	admin   *apitest.Client
	saleID  uuid.UUID
	t       *testing.T
}

func startInstallation(t *testing.T) *installation {
	t.Helper()
	i := &installation{cluster: startCluster(t), t: t}
	i.process = launchProcess(t, i.cluster)
	i.server = i.process.waitForServer()
	i.admin = i.server.CreateFirm().Admin
	product, customer := i.server.NewProduct(), i.server.NewCustomer()
	sale := i.server.NewSale(customer.RecordID, product.RecordID)
	i.admin.PushAccepted(product, customer, sale)
	i.saleID = sale.RecordID
	return i
}

func (i *installation) restartProcess() {
	i.t.Helper()
	i.process.kill()
	i.process = launchProcess(i.t, i.cluster)
	i.server = i.process.waitForServer()
	i.admin = i.admin.Via(i.server)
}

func (i *installation) pushPayment(amountPesewas int64) apitest.Item {
	i.t.Helper()
	payment := i.server.NewPayment(i.saleID, amountPesewas)
	i.admin.PushAccepted(payment)
	return payment
}

func (i *installation) getTotalPaid() int64 {
	i.t.Helper()
	return apitest.Decode[api.AgreementDetail](i.admin.Get("/agreements/" + i.saleID.String())).TotalPaidPesewas
}
