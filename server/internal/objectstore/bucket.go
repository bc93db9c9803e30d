// Package objectstore keeps encrypted objects in an S3-compatible store.
package objectstore

import (
	"bytes"
	"context"
	"errors"
	"io"
	"time"

	"github.com/aws/aws-sdk-go-v2/aws"
	"github.com/aws/aws-sdk-go-v2/service/s3"
	"github.com/aws/aws-sdk-go-v2/service/s3/types"

	"kakra/server/internal/config"
	"kakra/server/internal/domain"
	"kakra/server/internal/encryption"
)

const requestTimeout = 15 * time.Second

// Bucket encrypts each object with its key as associated data, so the store sees ciphertext only.
type Bucket struct {
	client  *s3.Client
	name    string
	keyring *encryption.Keyring
}

// NewClient returns an S3 client that takes credentials from settings and nowhere else.
func NewClient(settings config.S3) *s3.Client {
	return s3.New(s3.Options{
		BaseEndpoint: &settings.Endpoint,
		Region:       settings.Region,
		Credentials: aws.CredentialsProviderFunc(func(context.Context) (aws.Credentials, error) {
			return aws.Credentials{AccessKeyID: settings.AccessKey, SecretAccessKey: settings.SecretKey}, nil
		}),
		// The phone retries, so a failure is reported at once.
		RetryMaxAttempts: 1,
		// Compatible stores need these three.
		UsePathStyle:               true,
		RequestChecksumCalculation: aws.RequestChecksumCalculationWhenRequired,
		ResponseChecksumValidation: aws.ResponseChecksumValidationWhenRequired,
	})
}

// NewBucket makes no request, so the server starts while the store is down.
func NewBucket(settings config.S3, keyring *encryption.Keyring) *Bucket {
	return &Bucket{client: NewClient(settings), name: settings.Bucket, keyring: keyring}
}

// Put creates or replaces the object.
func (b *Bucket) Put(ctx context.Context, key string, content []byte) error {
	ctx, cancel := context.WithTimeout(ctx, requestTimeout)
	defer cancel()
	body := bytes.NewReader(b.keyring.Encrypt(content, []byte(key)))
	if _, err := b.client.PutObject(ctx, &s3.PutObjectInput{Bucket: &b.name, Key: &key, Body: body}); err != nil {
		return wrapUnavailable(err)
	}
	return nil
}

// Get returns a not_found Error for a missing object.
func (b *Bucket) Get(ctx context.Context, key string) ([]byte, error) {
	ctx, cancel := context.WithTimeout(ctx, requestTimeout)
	defer cancel()
	object, err := b.client.GetObject(ctx, &s3.GetObjectInput{Bucket: &b.name, Key: &key})
	if _, isMissing := errors.AsType[*types.NoSuchKey](err); isMissing {
		return nil, domain.NewNotFoundError("photoId")
	}
	if err != nil {
		return nil, wrapUnavailable(err)
	}
	defer object.Body.Close()
	ciphertext, err := io.ReadAll(object.Body)
	if err != nil {
		return nil, wrapUnavailable(err)
	}
	return b.keyring.Decrypt(ciphertext, []byte(key))
}

func wrapUnavailable(cause error) error {
	return errors.Join(domain.NewError(domain.CodeUnavailable, "the photo store is unavailable"), cause)
}
