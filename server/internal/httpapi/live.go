package httpapi

import (
	"context"
	"net/http"
	"time"

	"github.com/gorilla/websocket"

	"kakra/server/api"
	"kakra/server/internal/domain"
)

const (
	// livePingInterval is under the 60 s after which common proxies close an idle connection.
	livePingInterval = 50 * time.Second
	livePongTimeout  = 2 * livePingInterval
	liveWriteTimeout = 10 * time.Second
	// Neither side sends more than a few bytes.
	liveBufferBytes = 256

	changedMessage = `{"type":"changed"}`
)

var upgrader = websocket.Upgrader{ReadBufferSize: liveBufferBytes, WriteBufferSize: liveBufferBytes}

// liveResponse takes over the connection in place of writing a body.
type liveResponse func(writer http.ResponseWriter)

func (serve liveResponse) VisitOpenLiveResponse(writer http.ResponseWriter) error {
	serve(writer)
	return nil
}

// OpenLive implements GET /live.
func (h *Handler) OpenLive(ctx context.Context, _ api.OpenLiveRequestObject) (api.OpenLiveResponseObject, error) {
	c := getGinContext(ctx)
	if !websocket.IsWebSocketUpgrade(c.Request) {
		return nil, domain.NewError(domain.CodeValidationFailed, "the request must be a WebSocket upgrade")
	}
	return liveResponse(func(writer http.ResponseWriter) {
		h.serveLive(writer, c.Request, getActor(ctx), getBearerToken(c))
	}), nil
}

func (h *Handler) serveLive(writer http.ResponseWriter, request *http.Request, actor domain.Actor, token string) {
	ctx, cancel := context.WithCancel(request.Context())
	defer cancel()
	// Subscribing before the handshake guarantees a message for every commit after it.
	firmChanges := h.service.SubscribeToFirm(ctx, actor)
	userChanges := h.service.SubscribeToUser(ctx, actor)
	connection, err := upgrader.Upgrade(writer, request, nil)
	if err != nil {
		return // Upgrade has written the response.
	}
	defer connection.Close()
	h.liveConnections.Inc()
	defer h.liveConnections.Dec()
	go readUntilClosed(connection, cancel)

	pingTicker := time.NewTicker(livePingInterval)
	defer pingTicker.Stop()
	// The token may have been revoked between its authorization and the subscription.
	isOpen := h.isTokenUsable(ctx, token)
	for isOpen {
		select {
		case <-firmChanges:
			isOpen = sendMessage(connection, websocket.TextMessage, changedMessage)
		case <-userChanges:
			// The message makes the phone pull, and so learn why it is being disconnected.
			isOpen = sendMessage(connection, websocket.TextMessage, changedMessage) && h.isTokenUsable(ctx, token)
		case <-pingTicker.C:
			isOpen = sendMessage(connection, websocket.PingMessage, "")
		case <-h.shutdown:
			isOpen = false
		case <-ctx.Done():
			return
		}
	}
	sendMessage(connection, websocket.CloseMessage, string(websocket.FormatCloseMessage(websocket.CloseGoingAway, "")))
}

func (h *Handler) isTokenUsable(ctx context.Context, token string) bool {
	authentication, err := h.service.Authenticate(ctx, token)
	return err == nil && authentication.User.Status() == domain.UserActive
}

// sendMessage reports whether the connection is still writable.
func sendMessage(connection *websocket.Conn, messageType int, payload string) bool {
	return connection.SetWriteDeadline(time.Now().Add(liveWriteTimeout)) == nil &&
		connection.WriteMessage(messageType, []byte(payload)) == nil
}

// readUntilClosed discards messages. Reading is what makes the library handle pongs and close frames.
func readUntilClosed(connection *websocket.Conn, onClosed func()) {
	defer onClosed()
	extendDeadline := func(string) error { return connection.SetReadDeadline(time.Now().Add(livePongTimeout)) }
	connection.SetReadLimit(liveBufferBytes)
	connection.SetPongHandler(extendDeadline)
	for err := extendDeadline(""); err == nil; {
		_, _, err = connection.NextReader()
	}
}
