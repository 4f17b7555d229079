package main

import (
	"context"
	"fmt"
	"os"
	"os/exec"
	"os/user"
	"path/filepath"
	"strconv"
	"strings"
	"syscall"
	"time"

	"florin/server/dev/deployment"
	"florin/server/internal/database"
)

const pollInterval = 50 * time.Millisecond

// postgresServer is a PostgreSQL cluster in a temporary directory.
type postgresServer struct {
	url             string
	binaryDirectory string
	dataDirectory   string
	port            string
	// credential is set when this process is root, as which PostgreSQL refuses to run.
	credential *syscall.Credential
	process    *exec.Cmd
}

func createPostgres(ctx context.Context) (*postgresServer, error) {
	binaryDirectory, err := exec.CommandContext(ctx, "pg_config", "--bindir").Output()
	if err != nil {
		return nil, fmt.Errorf("run pg_config: %w", err)
	}
	address, err := deployment.FindFreeAddress()
	if err != nil {
		return nil, err
	}
	server := &postgresServer{url: "postgres://postgres@" + address + "/postgres?sslmode=disable", binaryDirectory: strings.TrimSpace(string(binaryDirectory))}
	_, server.port, _ = strings.Cut(address, ":")
	if server.dataDirectory, err = os.MkdirTemp("", "florin-postgres-"); err != nil {
		return nil, err
	}
	if os.Geteuid() == 0 {
		if err := server.dropPrivileges(); err != nil {
			return nil, err
		}
	}
	if output, err := server.newCommand("initdb", "--username=postgres", "--auth=trust", "--encoding=UTF8").CombinedOutput(); err != nil {
		return nil, fmt.Errorf("run initdb: %w\n%s", err, output)
	}
	return server, nil
}

func (p *postgresServer) dropPrivileges() error {
	account, err := user.Lookup("nobody")
	if err != nil {
		return err
	}
	userID, err := strconv.Atoi(account.Uid)
	if err != nil {
		return err
	}
	p.credential = &syscall.Credential{Uid: uint32(userID), Gid: uint32(userID)}
	return os.Chown(p.dataDirectory, userID, userID)
}

func (p *postgresServer) newCommand(name string, arguments ...string) *exec.Cmd {
	command := exec.Command(filepath.Join(p.binaryDirectory, name), append(arguments, "-D", p.dataDirectory)...)
	command.Dir, command.SysProcAttr = p.dataDirectory, &syscall.SysProcAttr{Credential: p.credential}
	return command
}

func (p *postgresServer) start(ctx context.Context) error {
	p.process = p.newCommand("postgres", "-h", "127.0.0.1", "-p", p.port, "-k", "")
	if err := p.process.Start(); err != nil {
		return fmt.Errorf("start postgres: %w", err)
	}
	return retryUntilSuccess(ctx, time.Minute, func() error {
		db, err := database.Open(p.url, 1)
		if err != nil {
			return err
		}
		return database.Close(db)
	})
}

// crash is PostgreSQL's immediate shutdown: no checkpoint, so the next start replays the log.
func (p *postgresServer) crash() {
	_ = p.process.Process.Signal(syscall.SIGQUIT)
	_ = p.process.Wait()
}

// startRedis returns the process and the URL of a Redis server without persistence.
func startRedis() (*exec.Cmd, string, error) {
	address, err := deployment.FindFreeAddress()
	if err != nil {
		return nil, "", err
	}
	host, port, _ := strings.Cut(address, ":")
	process := exec.Command("redis-server", "--bind", host, "--port", port, "--save", "", "--appendonly", "no")
	return process, "redis://" + address + "/0", process.Start()
}

// retryUntilSuccess returns the last error of attempt if it has not succeeded within timeout.
func retryUntilSuccess(ctx context.Context, timeout time.Duration, attempt func() error) error {
	deadline := time.Now().Add(timeout)
	for {
		err := attempt()
		if err == nil || ctx.Err() != nil || time.Now().After(deadline) {
			return err
		}
		time.Sleep(pollInterval)
	}
}
