package mail_test

import (
	"io"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kakra/server/dev/standins"
	"kakra/server/internal/config"
	"kakra/server/internal/mail"
)

func TestSendResetCode_RefusesServerWithoutTLS(t *testing.T) {
	inbox, err := standins.StartSMTP(io.Discard)
	require.NoError(t, err)
	defer inbox.Close()
	mailer, err := mail.New(config.SMTP{Host: "127.0.0.1", Port: inbox.Address.Port, From: "no-reply@example.com"})
	require.NoError(t, err)

	err = mailer.SendResetCode(t.Context(), "ama@example.com", "ABCD2345", time.Hour)

	require.ErrorContains(t, err, "STARTTLS")
	assert.Empty(t, inbox.ListMails("ama@example.com"))
}

func TestNew_RefusesMalformedSender(t *testing.T) {
	_, err := mail.New(config.SMTP{Host: "127.0.0.1", Port: 587, From: "Kakra"})

	assert.ErrorContains(t, err, "SMTP_FROM")
}
