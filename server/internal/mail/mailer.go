// Package mail sends mail over SMTP.
package mail

import (
	"context"
	"errors"
	"fmt"
	"time"

	gomail "github.com/wneessen/go-mail"

	"kakra/server/internal/config"
	"kakra/server/internal/domain"
)

const resetText = `Your Kakra reset code is %s

Enter it in the app with your new password. It works once, for %.0f minutes.

If you did not ask for it, ignore this mail. Your password has not changed.
`

// Mailer opens one connection for each mail.
type Mailer struct {
	client *gomail.Client
	sender string
}

// New returns a Mailer that requires TLS: implicit on port 465, and STARTTLS on any other.
func New(settings config.SMTP, extraOptions ...gomail.Option) (*Mailer, error) {
	if err := gomail.NewMsg().From(settings.From); err != nil {
		return nil, fmt.Errorf("SMTP_FROM: %w", err)
	}
	options := []gomail.Option{gomail.WithPort(settings.Port)}
	if settings.Port == gomail.DefaultPortSSL {
		options = append(options, gomail.WithSSL())
	}
	if settings.Username != "" {
		options = append(options, gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(settings.Username), gomail.WithPassword(settings.Password))
	}
	client, err := gomail.NewClient(settings.Host, append(options, extraOptions...)...)
	return &Mailer{client: client, sender: settings.From}, err
}

// SendResetCode returns a validation Error when the recipient can never be reached.
// Its errors omit the recipient, since they reach the logs and Redis.
func (m *Mailer) SendResetCode(ctx context.Context, recipient, code string, lifetime time.Duration) error {
	message := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	if err := message.From(m.sender); err != nil {
		return err
	}
	if message.To(recipient) != nil {
		return domain.NewValidationError("email", "the recipient is not a mail address")
	}
	message.Subject("Your Kakra reset code")
	message.SetBodyString(gomail.TypeTextPlain, fmt.Sprintf(resetText, code, lifetime.Minutes()))

	err := m.client.DialAndSendWithContext(ctx, message)
	sendError, ok := errors.AsType[*gomail.SendError](err)
	switch {
	case !ok:
		return err
	case sendError.Reason == gomail.ErrSMTPRcptTo && sendError.ErrorCode() >= 500:
		return domain.NewValidationError("email", "the SMTP server refused the recipient with code %d", sendError.ErrorCode())
	default:
		return fmt.Errorf("%s: SMTP code %d", sendError.Reason, sendError.ErrorCode())
	}
}
