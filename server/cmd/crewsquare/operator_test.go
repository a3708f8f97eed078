package main

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"crewsquare/internal/database"
	"crewsquare/internal/model"
	"crewsquare/internal/testserver"
)

func connectDatabase(t *testing.T, databaseURL string) *gorm.DB {
	t.Setenv("DATABASE_URL", databaseURL)
	db, err := database.Open(databaseURL, time.Now)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, database.Close(db)) })
	return db
}

func createCompany(t *testing.T, extraArgs ...string) error {
	args := []string{"--company-name", "Cedar", "--time-zone", "Europe/Berlin", "--admin-name", "Ada", "--admin-email", "ada@example.com"}
	return runCreateCompany(t.Context(), append(args, extraArgs...))
}

func TestMigratePreparesAnEmptyDatabase(t *testing.T) {
	connectDatabase(t, testserver.CreateEmptyDatabase(t))
	require.ErrorContains(t, createCompany(t), "run `crewsquare migrate`")

	require.NoError(t, runMigrate(t.Context(), nil))

	assert.NoError(t, createCompany(t))
}

func TestCreateCompanyAddsAnActiveAdmin(t *testing.T) {
	db := connectDatabase(t, testserver.CreateDatabase(t))

	require.NoError(t, createCompany(t))

	var admin model.Employee
	require.NoError(t, db.Where("active").Take(&admin).Error)
	assert.Equal(t, model.RoleAdmin, admin.Role)
}

func TestCreateCompanyDefaultsToUSD(t *testing.T) {
	db := connectDatabase(t, testserver.CreateDatabase(t))

	require.NoError(t, createCompany(t))

	var company model.Company
	require.NoError(t, db.Take(&company).Error)
	assert.Equal(t, "USD", company.Currency)
}

func TestCreateCompanyNamesAnInvalidOptionAndStoresNothing(t *testing.T) {
	db := connectDatabase(t, testserver.CreateDatabase(t))

	assert.ErrorContains(t, createCompany(t, "--admin-name", ""), "--admin-name is required")
	assert.ErrorContains(t, createCompany(t, "--time-zone", "Mars/Base"), `"Mars/Base" is not an IANA time zone name`)
	assert.ErrorContains(t, createCompany(t, "--admin-email", "ada"), `"ada" is not an email address`)

	assert.ErrorIs(t, db.Take(&model.Company{}).Error, gorm.ErrRecordNotFound)
}

func TestLinkEmployeeStoresTheSignInID(t *testing.T) {
	db := connectDatabase(t, testserver.CreateDatabase(t))
	require.NoError(t, createCompany(t))

	require.NoError(t, runLinkEmployee(t.Context(), []string{"--email", "ADA@example.com", "--auth-subject", "entra-id"}))

	var admin model.Employee
	require.NoError(t, db.Take(&admin).Error)
	assert.Equal(t, "entra-id", *admin.AuthSubject)
}

func TestLinkEmployeeNamesAnUnknownEmail(t *testing.T) {
	connectDatabase(t, testserver.CreateDatabase(t))

	err := runLinkEmployee(t.Context(), []string{"--email", "nobody@example.com", "--auth-subject", "entra-id"})

	assert.ErrorContains(t, err, `no active employee has email "nobody@example.com"`)
}
