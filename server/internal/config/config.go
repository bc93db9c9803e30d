// Package config reads the server's settings from the environment. No secret has a default.
package config

import (
	"fmt"
	"log/slog"

	"github.com/caarlos0/env/v11"

	"kakra/server/internal/encryption"
)

const (
	minTokenSecretLength = 32
	// Migrations hold their lock on one connection while they run on another.
	minPoolSize = 2
)

// Config holds every setting of a server process.
type Config struct {
	Host           string     `env:"HOST"`
	Port           int        `env:"PORT" envDefault:"8080"`
	MetricsAddress string     `env:"METRICS_ADDRESS" envDefault:"127.0.0.1:9090"`
	TrustedProxies []string   `env:"TRUSTED_PROXIES"`
	LogLevel       slog.Level `env:"LOG_LEVEL" envDefault:"info"`
	TokenSecret    string     `env:"TOKEN_SECRET,notEmpty"`
	Database       Database
	Redis          Redis `envPrefix:"REDIS_"`
	SMTP           SMTP  `envPrefix:"SMTP_"`
	S3             S3    `envPrefix:"S3_"`
}

// Database holds the settings that reading the stored records needs.
type Database struct {
	URL             string   `env:"DATABASE_URL,notEmpty"`
	PoolSize        int      `env:"DATABASE_POOL_SIZE" envDefault:"20"`
	EncryptionKeys  []string `env:"ENCRYPTION_KEYS,notEmpty"`
	EncryptionKeyID uint8    `env:"ENCRYPTION_KEY_ID" envDefault:"1"`
}

// Redis holds the settings of the job queue.
type Redis struct {
	URL   string `env:"URL,notEmpty"`
	Queue string `env:"QUEUE" envDefault:"kakra"`
}

// SMTP holds the settings of the mail server.
type SMTP struct {
	Host     string `env:"HOST,notEmpty"`
	Port     int    `env:"PORT" envDefault:"587"`
	Username string `env:"USERNAME"`
	Password string `env:"PASSWORD"`
	From     string `env:"FROM,notEmpty"`
}

// S3 holds the settings of the photo store.
type S3 struct {
	Endpoint  string `env:"ENDPOINT,notEmpty"`
	Region    string `env:"REGION" envDefault:"us-east-1"`
	Bucket    string `env:"BUCKET,notEmpty"`
	AccessKey string `env:"ACCESS_KEY,notEmpty"`
	SecretKey string `env:"SECRET_KEY,notEmpty"`
}

// Load parses environment, and names every missing setting in its error.
func Load(environment map[string]string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if err != nil {
		return Config{}, err
	}
	if length := len(config.TokenSecret); length < minTokenSecretLength {
		return Config{}, fmt.Errorf("TOKEN_SECRET must have at least %d characters, received %d", minTokenSecretLength, length)
	}
	if config.Database.PoolSize < minPoolSize {
		return Config{}, fmt.Errorf("DATABASE_POOL_SIZE must be at least %d, received %d", minPoolSize, config.Database.PoolSize)
	}
	return config, nil
}

// NewKeyring parses the encryption keys.
func (d Database) NewKeyring() (*encryption.Keyring, error) {
	keyring, err := encryption.NewKeyring(d.EncryptionKeys, d.EncryptionKeyID)
	if err != nil {
		return nil, fmt.Errorf("ENCRYPTION_KEYS: %w", err)
	}
	return keyring, nil
}
