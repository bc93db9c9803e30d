package apitest

import (
	"crypto/rand"
	"errors"
	"net/url"
	"os"
	"sync"
	"testing"

	"github.com/alicebob/miniredis/v2"
	"github.com/aws/aws-sdk-go-v2/service/s3"
	"github.com/aws/aws-sdk-go-v2/service/s3/types"
	"github.com/stretchr/testify/require"

	"kakra/server/dev/standins"
	"kakra/server/internal/config"
	"kakra/server/internal/objectstore"
)

var bucketCreation sync.Mutex

// prepareRedis uses TEST_REDIS_URL when it is set, with a queue of the test's own, and a stand-in otherwise.
func prepareRedis(t testing.TB) config.Redis {
	t.Helper()
	settings := config.Redis{URL: os.Getenv("TEST_REDIS_URL"), Queue: "test-" + rand.Text()}
	if settings.URL == "" {
		settings.URL = "redis://" + miniredis.RunT(t).Addr()
	}
	return settings
}

// prepareS3 uses TEST_S3_ENDPOINT when it is set, and a stand-in otherwise.
func prepareS3(t testing.TB) config.S3 {
	t.Helper()
	if os.Getenv("TEST_S3_ENDPOINT") == "" {
		settings, stop, err := standins.StartS3(t.TempDir())
		require.NoError(t, err)
		t.Cleanup(stop)
		return settings
	}

	settings := config.S3{
		Endpoint:  os.Getenv("TEST_S3_ENDPOINT"),
		Region:    "us-east-1",
		Bucket:    "kakra-test",
		AccessKey: os.Getenv("TEST_S3_ACCESS_KEY"),
		SecretKey: os.Getenv("TEST_S3_SECRET_KEY"),
	}
	bucketCreation.Lock()
	defer bucketCreation.Unlock()
	client := objectstore.NewClient(settings)
	_, err := client.HeadBucket(t.Context(), &s3.HeadBucketInput{Bucket: &settings.Bucket})
	if _, isMissing := errors.AsType[*types.NotFound](err); isMissing {
		_, err = client.CreateBucket(t.Context(), &s3.CreateBucketInput{Bucket: &settings.Bucket})
	}
	require.NoError(t, err)
	return settings
}

// routeThroughProxy replaces the host in *address with that of a new Proxy.
func routeThroughProxy(t testing.TB, address *string) *Proxy {
	t.Helper()
	parsedURL, err := url.Parse(*address)
	require.NoError(t, err)
	proxy := startProxy(t, parsedURL.Host)
	parsedURL.Host = proxy.Address.String()
	*address = parsedURL.String()
	return proxy
}
