package apitest

import (
	"crypto/rand"
	"net/netip"

	"github.com/google/uuid"

	"kakra/server/api"
	"kakra/server/internal/domain"
)

// Password is that of every test user.
const Password = "correct horse battery"

// Firm is a firm that belongs to one test.
type Firm struct {
	ID    uuid.UUID
	Admin *Client
}

// GenerateEmail returns an address that no other test uses.
func GenerateEmail() string {
	return uuid.NewString() + "@example.com"
}

// NewClient returns a signed-out device with an address of its own.
func (s *Server) NewClient() *Client {
	// 2001:db8::/32 is reserved for documentation.
	address := [16]byte{0x20, 0x01, 0x0d, 0xb8}
	_, _ = rand.Read(address[4:])
	return &Client{server: s, Address: netip.AddrFrom16(address).String()}
}

// StartSession posts body to an auth route from a new device, and returns that device signed in.
func (s *Server) StartSession(path string, body Object) *Client {
	s.t.Helper()
	client := s.NewClient()
	session := Decode[api.Session](client.Post(path, body))
	client.Token, client.UserID = session.Token, session.User.ID
	client.Actor = domain.Actor{
		FirmID: session.Firm.ID, UserID: session.User.ID, Name: session.User.Name, Role: domain.Role(session.User.Role),
	}
	if session.User.Email != nil {
		client.Email = *session.User.Email
	}
	return client
}

// CreateFirm signs up "Adom Electricals" and its Admin, "Ama Owusu".
func (s *Server) CreateFirm() *Firm {
	s.t.Helper()
	admin := s.StartSession("/auth/signup", Object{
		"email": GenerateEmail(), "password": Password, "firmName": "Adom Electricals", "name": "Ama Owusu",
	})
	return &Firm{ID: admin.Actor.FirmID, Admin: admin}
}

// AddWorker invites a worker and accepts the invite.
func (f *Firm) AddWorker(name string) *Client {
	f.Admin.server.t.Helper()
	return f.AddUser(name, api.RoleWorker)
}

// AddUser invites a user with the role and accepts the invite.
func (f *Firm) AddUser(name string, role api.Role) *Client {
	f.Admin.server.t.Helper()
	invite := Decode[api.Invite](f.Admin.Post("/invites", Object{"email": GenerateEmail(), "role": role}))
	return f.Admin.server.StartSession("/auth/accept-invite", Object{"code": invite.Code, "name": name, "password": Password})
}
