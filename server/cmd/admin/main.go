// Command admin is the operator's tool. It reads the same environment variables as the server,
// and ADMIN_OPERATOR, the name under which it records changes in the audit table.
package main

import (
	"context"
	"errors"
	"fmt"
	"io"
	"os"
	"os/signal"
	"slices"
	"strings"
	"syscall"
	"text/tabwriter"

	"gorm.io/gorm"

	"florin/server/internal/clock"
	"florin/server/internal/config"
	"florin/server/internal/database"
)

const maxConnectionCount = 2

type settings struct {
	DatabaseURL string `env:"DATABASE_URL,notEmpty"`
	Operator    string `env:"ADMIN_OPERATOR"`
}

// tool holds what every command needs. A command loads any further settings itself.
type tool struct {
	settings
	db     *gorm.DB
	clock  clock.Clock
	output io.Writer
}

type command struct {
	name       string
	parameters []string
	summary    string
	isAudited  bool
	run        func(t *tool, ctx context.Context, args []string) error
}

var commands = []command{
	{"migrate", nil, "apply the pending schema migrations", false, (*tool).migrateSchema},
	{"find-user", []string{"email-or-phone"}, "print the ID and state of a user", false, (*tool).findUser},
	{"list-checks", nil, "list the pending identity checks, oldest first", false, (*tool).listChecks},
	{"show-check", []string{"user-id", "output-directory"}, "print the latest check and write its photos", true, (*tool).showCheck},
	{"approve", []string{"user-id"}, "approve a check and open the account", true, (*tool).approveCheck},
	{"reject", []string{"user-id", "reason-code"}, "reject a check", true, (*tool).rejectCheck},
	{"freeze", []string{"user-id", "reason"}, "stop an account from sending money", true, (*tool).freezeAccount},
	{"unfreeze", []string{"user-id", "reason"}, "let a frozen account send money again", true, (*tool).unfreezeAccount},
	{"list-payables", nil, "list the closed accounts that are owed money", false, (*tool).listPayables},
	{"settle-payable", []string{"user-id", "amount-minor", "payment-reference"}, "record the payout of a payable amount", true, (*tool).settlePayable},
	{"list-audit", []string{"user-id"}, "list the audit records about a user", false, (*tool).listAuditRecords},
	{"reconcile", nil, "check the ledger; exit with 1 on a mismatch", false, (*tool).reconcileLedger},
	{"reencrypt", nil, "move stored data to the first of ENCRYPTION_KEYS", true, (*tool).reencryptData},
}

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	exitCode := runCLI(ctx, os.Args[1:], os.Stdout, os.Stderr)
	stop()
	os.Exit(exitCode)
}

// runCLI returns 0 on success, 1 on failure and 2 for wrong usage.
func runCLI(ctx context.Context, args []string, output, errorOutput io.Writer) int {
	index := slices.IndexFunc(commands, func(c command) bool {
		return len(args) == 1+len(c.parameters) && args[0] == c.name
	})
	if index < 0 {
		_ = writeTable(errorOutput, formatUsage())
		return 2
	}
	if err := runCommand(ctx, commands[index], args[1:], output); err != nil {
		_, _ = fmt.Fprintf(errorOutput, "admin %s: %v\n", args[0], err)
		return 1
	}
	return 0
}

func runCommand(ctx context.Context, c command, args []string, output io.Writer) error {
	loaded, err := config.Load[settings]()
	if err != nil {
		return err
	}
	if c.isAudited && loaded.Operator == "" {
		return errors.New("ADMIN_OPERATOR must name the operator for the audit table")
	}
	db, err := database.Open(loaded.DatabaseURL, maxConnectionCount)
	if err != nil {
		return err
	}
	t := &tool{settings: loaded, db: db.WithContext(ctx), clock: clock.System{}, output: output}
	return errors.Join(c.run(t, ctx, args), database.Close(db))
}

func formatUsage() [][]any {
	rows := [][]any{{"Usage: admin <command> [arguments]"}, {}}
	for _, c := range commands {
		synopsis := c.name
		for _, parameter := range c.parameters {
			synopsis += " <" + parameter + ">"
		}
		rows = append(rows, []any{"  " + synopsis, c.summary})
	}
	return rows
}

// writeTable writes rows in aligned columns.
func writeTable(output io.Writer, rows [][]any) error {
	table := tabwriter.NewWriter(output, 0, 0, 2, ' ', 0)
	for _, row := range rows {
		cells := make([]string, len(row))
		for index, value := range row {
			cells[index] = fmt.Sprint(value)
		}
		if _, err := fmt.Fprintln(table, strings.Join(cells, "\t")); err != nil {
			return err
		}
	}
	return table.Flush()
}

func (t *tool) printLine(format string, args ...any) error {
	_, err := fmt.Fprintf(t.output, format+"\n", args...)
	return err
}
