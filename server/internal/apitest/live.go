package apitest

import (
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"
)

// LiveConnection is an open /live socket.
type LiveConnection struct {
	connection *websocket.Conn
	t          testing.TB
}

// OpenLive opens a socket that closes with the test.
func (c *Client) OpenLive() *LiveConnection {
	t := c.server.t
	t.Helper()
	connection, response, err := websocket.DefaultDialer.Dial(strings.Replace(c.server.URL, "http", "ws", 1)+"/live", c.buildHeader())
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	t.Cleanup(func() { _ = connection.Close() })
	return &LiveConnection{connection: connection, t: t}
}

// ReadMessage waits for the next message.
func (l *LiveConnection) ReadMessage() string {
	l.t.Helper()
	message, err := l.read()
	require.NoError(l.t, err)
	return string(message)
}

// RequireClose skips messages until the server closes the socket.
func (l *LiveConnection) RequireClose() {
	l.t.Helper()
	for {
		if _, err := l.read(); err != nil {
			require.True(l.t, websocket.IsCloseError(err, websocket.CloseGoingAway), "expected a close frame, received %v", err)
			return
		}
	}
}

func (l *LiveConnection) read() ([]byte, error) {
	if err := l.connection.SetReadDeadline(time.Now().Add(WaitTimeout)); err != nil {
		return nil, err
	}
	_, message, err := l.connection.ReadMessage()
	return message, err
}
