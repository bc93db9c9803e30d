package apitest

import (
	"io"
	"net"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"
)

// Proxy forwards TCP connections to a dependency, so that one test can interrupt it without affecting the others.
type Proxy struct {
	Address *net.TCPAddr

	target      string
	mutex       sync.Mutex
	isDown      bool
	connections []net.Conn
}

func startProxy(t testing.TB, target string) *Proxy {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	proxy := &Proxy{Address: listener.Addr().(*net.TCPAddr), target: target}
	t.Cleanup(func() {
		_ = listener.Close()
		proxy.SetDown(true)
	})
	go func() {
		for {
			client, err := listener.Accept()
			if err != nil {
				return
			}
			go proxy.forward(client)
		}
	}()
	return proxy
}

// SetDown drops the open connections and, while isDown is true, every new one.
func (p *Proxy) SetDown(isDown bool) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.isDown = isDown
	for _, connection := range p.connections {
		_ = connection.Close()
	}
	p.connections = nil
}

func (p *Proxy) forward(client net.Conn) {
	defer client.Close()
	if !p.admit(client) {
		return
	}
	server, err := net.Dial("tcp", p.target)
	if err != nil {
		return
	}
	go func() {
		defer server.Close()
		_, _ = io.Copy(server, client)
	}()
	_, _ = io.Copy(client, server)
}

func (p *Proxy) admit(client net.Conn) bool {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if p.isDown {
		return false
	}
	p.connections = append(p.connections, client)
	return true
}

// StartUnreachableProxy stands for a dependency that is down throughout the test.
func StartUnreachableProxy(t testing.TB) *Proxy {
	t.Helper()
	proxy := startProxy(t, "")
	proxy.SetDown(true)
	return proxy
}
