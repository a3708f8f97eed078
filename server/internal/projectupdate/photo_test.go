package projectupdate_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"crewsquare/internal/model"
	"crewsquare/internal/openapi"
	"crewsquare/internal/testserver"
)

func TestPhotosAreServedInTheOrderOfUpload(t *testing.T) {
	f := newFixture(t)
	update := f.createUpdate(f.Field, testserver.JSON{"photoCount": 4})

	expected := lo.Times(3, func(int) string {
		return testserver.Decode[openapi.UpdatePhoto](uploadPhoto(f.Field, update, uuid.New())).URL
	})

	actual := getUpdate(f.Office, update)
	assert.Equal(t, expected, actual.PhotoUrls)
	assert.Equal(t, encodePhoto(), f.Office.Get(actual.PhotoUrls[0]).Body)
}

func TestPhotoCountIncludesThePhotosStillToBeUploaded(t *testing.T) {
	f := newFixture(t)
	update := f.createUpdate(f.Field, testserver.JSON{"photoCount": 4})
	uploadPhoto(f.Field, update, uuid.New()).RequireStatus(http.StatusCreated)

	actual := getUpdate(f.Office, update)

	assert.Equal(t, 4, actual.PhotoCount)
}

func TestReplayedPhotoIsStoredOnce(t *testing.T) {
	f := newFixture(t)
	update, id := f.createUpdate(f.Field, nil), uuid.New()

	uploadPhoto(f.Field, update, id).RequireStatus(http.StatusCreated)
	uploadPhoto(f.Field, update, id).RequireStatus(http.StatusCreated)

	assert.Len(t, getUpdate(f.Office, update).PhotoUrls, 1)
}

func TestEleventhPhotoIsRefused(t *testing.T) {
	f := newFixture(t)
	update := f.createUpdate(f.Field, nil)
	for range 10 {
		uploadPhoto(f.Field, update, uuid.New()).RequireStatus(http.StatusCreated)
	}

	actual := uploadPhoto(f.Field, update, uuid.New()).RequireFieldError("file", "too_many")

	assert.EqualValues(t, 10, *actual.Limit)
	assert.Equal(t, 10, f.Server.CountRows("files"))
}

func TestPhotoIsTypedByItsContent(t *testing.T) {
	f := newFixture(t)
	svg := []byte(`<svg xmlns="http://www.w3.org/2000/svg"></svg>`)

	f.Field.Upload(getPath(f.createUpdate(f.Field, nil))+"/photos", map[string]string{"id": uuid.NewString()}, "site.jpg", svg).
		RequireFieldError("file", "not_a_photo")
}

func TestOnlyTheAuthorAddsAPhoto(t *testing.T) {
	f := newFixture(t)

	uploadPhoto(f.Field, f.createUpdate(f.Office, nil), uuid.New()).RequireProblem(http.StatusForbidden, "forbidden")
}

func TestUpdateAndPhotoAreUnreadableOutsideTheJob(t *testing.T) {
	f := newFixture(t)
	update := f.createUpdate(f.Field, nil)
	photo := testserver.Decode[openapi.UpdatePhoto](uploadPhoto(f.Field, update, uuid.New()))
	siblingCrew, otherAdmin := f.CreateUser("Sid Sibling", model.RoleField), f.Server.CreateCompany().Admin
	f.assignUser(siblingCrew, f.createSiblingWorkOrder())
	f.CancelStoredAssignment(f.assignment)

	for _, path := range []string{getPath(update), photo.URL} {
		siblingCrew.Get(path).RequireProblem(http.StatusForbidden, "forbidden")
		f.Field.Get(path).RequireProblem(http.StatusForbidden, "forbidden")
		otherAdmin.Get(path).RequireProblem(http.StatusNotFound, "not_found")
	}
}

func TestDeletingAnUpdateDeletesItsPhotos(t *testing.T) {
	f := newFixture(t)
	update := f.createUpdate(f.Field, nil)
	photo := testserver.Decode[openapi.UpdatePhoto](uploadPhoto(f.Field, update, uuid.New()))

	f.Office.Delete(getPath(update)).RequireStatus(http.StatusNoContent)

	f.Office.Get(photo.URL).RequireProblem(http.StatusNotFound, "not_found")
}

func TestPhotoOfADeletedUpdateIsDropped(t *testing.T) {
	f := newFixture(t)
	update := f.createUpdate(f.Field, nil)
	f.Office.Delete(getPath(update))

	uploadPhoto(f.Field, update, uuid.New()).RequireStatus(http.StatusNoContent)

	assert.Zero(t, f.Server.CountRows("files"))
}
