package faults_test

import (
	"io"
	"net"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"
)

// proxy forwards TCP connections from a loopback port, and can cut them.
type proxy struct {
	address string

	mutex                        sync.Mutex
	targetNetwork, targetAddress string
	isDown                       bool
	connections                  []net.Conn
}

func newProxy(t *testing.T, targetNetwork, targetAddress string) *proxy {
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	p := &proxy{address: listener.Addr().String(), targetNetwork: targetNetwork, targetAddress: targetAddress}
	t.Cleanup(func() {
		_ = listener.Close()
		p.disconnect()
	})
	go func() {
		for {
			client, err := listener.Accept()
			if err != nil {
				return
			}
			p.forwardConnection(client)
		}
	}()
	return p
}

func (p *proxy) forwardConnection(client net.Conn) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if p.isDown {
		_ = client.Close()
		return
	}
	target, err := net.Dial(p.targetNetwork, p.targetAddress) //nolint:noctx // The target is local.
	if err != nil {
		_ = client.Close()
		return
	}
	p.connections = append(p.connections, client, target)
	go copyUntilClosed(client, target)
	go copyUntilClosed(target, client)
}

func copyUntilClosed(destination, source net.Conn) {
	_, _ = io.Copy(destination, source)
	_, _ = destination.Close(), source.Close()
}

func (p *proxy) setTarget(address string) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.targetAddress = address
}

// disconnect cuts the open connections, and closes each new one until reconnect.
func (p *proxy) disconnect() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.isDown = true
	for _, connection := range p.connections {
		_ = connection.Close()
	}
	p.connections = nil
}

func (p *proxy) reconnect() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.isDown = false
}
