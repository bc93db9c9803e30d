package apitest_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"

	"kakra/server/internal/apitest"
)

// jpegPhoto is a JPEG signature followed by text that a search of the store could find.
var jpegPhoto = []byte("\xff\xd8\xff\xe0 the pixels of a portrait")

// deployedFixture is a saleFixture on a complete server, with jobs, mail and photos.
type deployedFixture struct {
	*saleFixture
	deployment *apitest.Deployment
	instance   *apitest.Instance
}

func newDeployedFixture(t testing.TB) *deployedFixture {
	t.Helper()
	deployment := apitest.NewDeployment(t)
	instance := deployment.StartInstance()
	return &deployedFixture{saleFixture: createFirmWithSale(instance.Server), deployment: deployment, instance: instance}
}

func (f *saleFixture) buildPhotoPath(photoID uuid.UUID) string {
	return "/customers/" + f.customer.RecordID.String() + "/photos/" + photoID.String()
}

func (f *saleFixture) putPhoto(photoID uuid.UUID, content []byte) *apitest.Response {
	return f.worker.Send(http.MethodPut, f.buildPhotoPath(photoID), "application/octet-stream", content)
}

func (f *saleFixture) addPhoto() uuid.UUID {
	photoID := uuid.New()
	f.putPhoto(photoID, jpegPhoto).RequireStatus(http.StatusNoContent)
	return photoID
}
