// Command crewsquare is the Crewsquare server and its operator commands.
package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"os"
	"os/signal"
	"syscall"
)

const usage = `Usage: crewsquare COMMAND [OPTIONS]

Commands:
  migrate          Apply the database migrations
  serve            Serve the API and run the background tasks
  create-company   Create an empty company and its first admin
  link-employee    Link a sign-in id to an employee

Settings come from environment variables. "crewsquare COMMAND -h" lists a command's options.
`

var commands = map[string]func(ctx context.Context, args []string) error{
	"migrate":        runMigrate,
	"serve":          runServe,
	"create-company": runCreateCompany,
	"link-employee":  runLinkEmployee,
}

func main() {
	if len(os.Args) < 2 || commands[os.Args[1]] == nil {
		fmt.Fprint(os.Stderr, usage)
		os.Exit(2)
	}
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := commands[os.Args[1]](ctx, os.Args[2:])
	stop()
	if err != nil && !errors.Is(err, flag.ErrHelp) {
		fmt.Fprintf(os.Stderr, "crewsquare %s: %v\n", os.Args[1], err)
		os.Exit(1)
	}
}
