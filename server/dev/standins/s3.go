package standins

import (
	"net/http/httptest"

	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3afero"

	"kakra/server/internal/config"
)

const bucketName = "kakra-photos"

// StartS3 serves one bucket from the files in directory, which it creates.
func StartS3(directory string) (settings config.S3, stop func(), err error) {
	files, err := s3afero.FsPath(directory, s3afero.FsPathCreateAll)
	if err != nil {
		return config.S3{}, nil, err
	}
	backend, err := s3afero.SingleBucket(bucketName, files, nil)
	if err != nil {
		return config.S3{}, nil, err
	}
	server := httptest.NewServer(gofakes3.New(backend).Server())
	return config.S3{Endpoint: server.URL, Region: "us-east-1", Bucket: bucketName, AccessKey: "dev", SecretKey: "dev"}, server.Close, nil
}
