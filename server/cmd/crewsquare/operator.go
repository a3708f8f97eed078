package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"strings"
	"time"

	"gorm.io/gorm"

	"crewsquare/internal/company"
	"crewsquare/internal/config"
	"crewsquare/internal/database"
	"crewsquare/internal/employee"
)

func runMigrate(ctx context.Context, args []string) error {
	if err := parseFlags(flag.NewFlagSet("migrate", flag.ContinueOnError), args); err != nil {
		return err
	}
	return withDatabase(func(db *gorm.DB) error { return database.Migrate(ctx, db) })
}

func runCreateCompany(ctx context.Context, args []string) error {
	flags := flag.NewFlagSet("create-company", flag.ContinueOnError)
	companyName := flags.String("company-name", "", "the company's name")
	timeZone := flags.String("time-zone", "", "the company's IANA time zone, such as America/Chicago")
	currency := flags.String("currency", "USD", "the company's ISO 4217 currency code")
	adminName := flags.String("admin-name", "", "the first admin's name")
	adminEmail := flags.String("admin-email", "", "the email that the first admin signs in with")
	if err := parseFlags(flags, args); err != nil {
		return err
	}
	err := withTransaction(ctx, func(tx *gorm.DB) error {
		created, err := company.Create(tx, *companyName, *timeZone, *currency)
		if err != nil {
			return err
		}
		return employee.CreateFirstAdmin(tx, created.ID, *adminName, *adminEmail)
	})
	if err == nil {
		fmt.Printf("Created %s. %s can now sign in.\n", *companyName, *adminEmail)
	}
	return err
}

func runLinkEmployee(ctx context.Context, args []string) error {
	flags := flag.NewFlagSet("link-employee", flag.ContinueOnError)
	email := flags.String("email", "", "the active employee's email")
	authSubject := flags.String("auth-subject", "", "the sign-in id that the app shows")
	if err := parseFlags(flags, args); err != nil {
		return err
	}
	err := withTransaction(ctx, func(tx *gorm.DB) error { return employee.LinkAccount(tx, *email, *authSubject) })
	if err == nil {
		fmt.Printf("Linked %s.\n", *email)
	}
	return err
}

// parseFlags parses args and requires every flag to have a value.
func parseFlags(flags *flag.FlagSet, args []string) error {
	if err := flags.Parse(args); err != nil {
		return err
	}
	if flags.NArg() > 0 {
		return fmt.Errorf("unexpected argument %q", flags.Arg(0))
	}
	var missing []error
	flags.VisitAll(func(option *flag.Flag) {
		if strings.TrimSpace(option.Value.String()) == "" {
			missing = append(missing, fmt.Errorf("--%s is required", option.Name))
		}
	})
	return errors.Join(missing...)
}

func withTransaction(ctx context.Context, write func(tx *gorm.DB) error) error {
	return withDatabase(func(db *gorm.DB) error {
		if err := database.RequireMigrated(ctx, db); err != nil {
			return err
		}
		return db.WithContext(ctx).Transaction(write)
	})
}

func withDatabase(run func(db *gorm.DB) error) error {
	settings, err := config.LoadDatabase()
	if err != nil {
		return err
	}
	db, err := database.Open(settings.DatabaseURL, time.Now)
	if err != nil {
		return err
	}
	return errors.Join(run(db), database.Close(db))
}
