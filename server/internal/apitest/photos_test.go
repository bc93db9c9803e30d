package apitest_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const maxPhotoBytes = 2 << 20

func buildPhoto(byteCount int) []byte {
	photo := make([]byte, byteCount)
	copy(photo, jpegPhoto)
	return photo
}

func TestGetCustomerPhoto_ReturnsUploadOfTheLargestSize(t *testing.T) {
	t.Parallel()
	fixture := newDeployedFixture(t)
	photoID, expected := uuid.New(), buildPhoto(maxPhotoBytes)
	fixture.putPhoto(photoID, expected).RequireStatus(http.StatusNoContent)

	actual := fixture.admin.Get(fixture.buildPhotoPath(photoID))

	assert.Equal(t, "image/jpeg", actual.Header.Get("Content-Type"))
	assert.Equal(t, expected, actual.Body)
}

func TestGetCustomerPhoto_RefusesUnknownPhotoID(t *testing.T) {
	t.Parallel()
	fixture := newDeployedFixture(t)

	fixture.admin.Get(fixture.buildPhotoPath(uuid.New())).RequireError(http.StatusNotFound, "not_found")
}

func TestPutCustomerPhoto_SendsPhotoIDInTheNextPull(t *testing.T) {
	t.Parallel()
	fixture := newDeployedFixture(t)
	cursor := getLatestCursor(fixture.admin)

	expected := fixture.addPhoto()

	customers := fixture.admin.Pull(cursor).Changes.Customers
	require.NotNil(t, customers)
	assert.Equal(t, &expected, (*customers)[0].PhotoID)
}

func TestPutCustomerPhoto_RefusesOneByteOverTheLimit(t *testing.T) {
	t.Parallel()

	response := newSaleFixture(t).putPhoto(uuid.New(), buildPhoto(maxPhotoBytes+1))

	response.RequireError(http.StatusRequestEntityTooLarge, "too_large")
}

func TestPutCustomerPhoto_RefusesOtherContent(t *testing.T) {
	t.Parallel()
	fixture := newSaleFixture(t)

	for _, content := range []string{"", "%PDF-1.7", `<svg xmlns="http://www.w3.org/2000/svg"/>`} {
		fixture.putPhoto(uuid.New(), []byte(content)).RequireError(http.StatusBadRequest, "unsupported_image")
	}
}

func TestPutCustomerPhoto_CanBeRetriedAfterS3Outage(t *testing.T) {
	t.Parallel()
	fixture := newDeployedFixture(t)
	photoID := uuid.New()
	fixture.deployment.S3.SetDown(true)
	fixture.putPhoto(photoID, jpegPhoto).RequireError(http.StatusServiceUnavailable, "unavailable")

	fixture.deployment.S3.SetDown(false)
	fixture.putPhoto(photoID, jpegPhoto).RequireStatus(http.StatusNoContent)

	assert.Equal(t, jpegPhoto, fixture.admin.Get(fixture.buildPhotoPath(photoID)).Body)
}
