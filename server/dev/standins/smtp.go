// Package standins runs in-process substitutes for SMTP and S3, on loopback, for development and tests.
package standins

import (
	"fmt"
	"io"
	"mime/quotedprintable"
	"net"
	"net/mail"
	"slices"
	"strings"
	"sync"

	"github.com/emersion/go-smtp"
)

// SMTP is a mail server without TLS that keeps what it receives. It refuses domains that end in ".invalid".
type SMTP struct {
	Address *net.TCPAddr

	server           *smtp.Server
	output           io.Writer
	mutex            sync.Mutex
	textsByRecipient map[string][]string
}

// StartSMTP starts a server that also prints each mail to output.
func StartSMTP(output io.Writer) (*SMTP, error) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		return nil, err
	}
	inbox := &SMTP{Address: listener.Addr().(*net.TCPAddr), output: output, textsByRecipient: map[string][]string{}}
	inbox.server = smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &smtpSession{inbox: inbox}, nil
	}))
	go func() { _ = inbox.server.Serve(listener) }()
	return inbox, nil
}

// ListMails returns the texts sent to recipient, oldest first.
func (s *SMTP) ListMails(recipient string) []string {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Clone(s.textsByRecipient[recipient])
}

// Close stops the server.
func (s *SMTP) Close() error {
	return s.server.Close()
}

type smtpSession struct {
	inbox     *SMTP
	recipient string
}

func (s *smtpSession) Mail(string, *smtp.MailOptions) error { return nil }
func (s *smtpSession) Reset()                               {}
func (s *smtpSession) Logout() error                        { return nil }

func (s *smtpSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	if strings.HasSuffix(recipient, ".invalid") {
		return &smtp.SMTPError{Code: 550, Message: "no mailbox for " + recipient}
	}
	s.recipient = recipient
	return nil
}

func (s *smtpSession) Data(reader io.Reader) error {
	message, err := mail.ReadMessage(reader)
	if err != nil {
		return err
	}
	text, err := io.ReadAll(quotedprintable.NewReader(message.Body))
	if err != nil {
		return err
	}
	s.inbox.mutex.Lock()
	defer s.inbox.mutex.Unlock()
	s.inbox.textsByRecipient[s.recipient] = append(s.inbox.textsByRecipient[s.recipient], string(text))
	_, err = fmt.Fprintf(s.inbox.output, "\nMail to %s\n\n%s\n", s.recipient, text)
	return err
}
