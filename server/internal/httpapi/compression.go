package httpapi

import (
	"compress/gzip"
	"errors"
	"net/http"

	"github.com/klauspost/compress/gzhttp"
)

const (
	// Below this size, gzip's header and framing outweigh its saving.
	minCompressedBytes = 256

	// A first sync is most of the data that an agent pays for. This level makes it 5% smaller than
	// the default does, which is not worth the time on other routes.
	syncGzipLevel = 8
)

// compressResponses does not use gin-contrib/gzip, which with a minimum length drops a short first
// write, such as a CSV's byte order mark.
func compressResponses(handler http.Handler) (http.Handler, error) {
	syncHandler, syncErr := wrapWithGzip(handler, syncGzipLevel)
	defaultHandler, defaultErr := wrapWithGzip(handler, gzip.DefaultCompression)
	return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		if request.URL.Path == "/sync" {
			syncHandler.ServeHTTP(writer, request)
		} else {
			defaultHandler.ServeHTTP(writer, request)
		}
	}), errors.Join(syncErr, defaultErr)
}

func wrapWithGzip(handler http.Handler, level int) (http.Handler, error) {
	wrap, err := gzhttp.NewWrapper(gzhttp.MinSize(minCompressedBytes), gzhttp.CompressionLevel(level), gzhttp.EnableZstd(false))
	if err != nil {
		return nil, err
	}
	return wrap(handler), nil
}
