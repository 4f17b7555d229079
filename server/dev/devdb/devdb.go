// Package devdb creates and drops databases for development, tests and benchmarks.
package devdb

import (
	"context"
	"fmt"
	"net/url"
	"strconv"
	"strings"

	"github.com/jackc/pgx/v5"

	"florin/server/internal/config"
)

// Addresses locates PostgreSQL and Redis, by default on this machine.
type Addresses struct {
	DatabaseURL string `env:"DATABASE_URL" envDefault:"postgres://postgres@127.0.0.1:5432/florin?sslmode=disable"`
	RedisURL    string `env:"REDIS_URL" envDefault:"redis://127.0.0.1:6379/0"`
}

// Cluster is the PostgreSQL server and the Redis server of Addresses.
type Cluster struct {
	Addresses
	// DatabaseName is the database in DatabaseURL. Test databases use it as their prefix.
	DatabaseName string
	// Connection is to the maintenance database.
	Connection *pgx.Conn

	databaseURL, redisURL url.URL
}

// Connect reads Addresses from the environment and connects to PostgreSQL. Close Connection afterwards.
func Connect(ctx context.Context) (*Cluster, error) {
	addresses, err := config.Load[Addresses]()
	if err != nil {
		return nil, err
	}
	databaseURL, err := url.Parse(addresses.DatabaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	redisURL, err := url.Parse(addresses.RedisURL)
	if err != nil {
		return nil, fmt.Errorf("parse REDIS_URL: %w", err)
	}

	cluster := &Cluster{Addresses: addresses, DatabaseName: strings.TrimPrefix(databaseURL.Path, "/"), databaseURL: *databaseURL, redisURL: *redisURL}
	if cluster.Connection, err = pgx.Connect(ctx, cluster.GetDatabaseURL("postgres")); err != nil {
		return nil, fmt.Errorf("PostgreSQL is unreachable at %s; start it or set DATABASE_URL: %w", databaseURL.Redacted(), err)
	}
	return cluster, nil
}

// GetDatabaseURL returns the URL of another database on the same server.
func (c *Cluster) GetDatabaseURL(name string) string {
	address := c.databaseURL
	address.Path = "/" + name
	return address.String()
}

// GetRedisURL returns the URL of another database number on the same server.
func (c *Cluster) GetRedisURL(number int) string {
	address := c.redisURL
	address.Path = "/" + strconv.Itoa(number)
	return address.String()
}

// EnsureDatabase creates the database if it is missing.
func (c *Cluster) EnsureDatabase(ctx context.Context, name string) error {
	var exists bool
	if err := c.Connection.QueryRow(ctx, "SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)", name).Scan(&exists); err != nil {
		return fmt.Errorf("find database name=%s: %w", name, err)
	}
	if exists {
		return nil
	}
	return c.RecreateDatabase(ctx, name, "template0")
}

// RecreateDatabase replaces the database with a copy of templateName.
func (c *Cluster) RecreateDatabase(ctx context.Context, name, templateName string) error {
	if err := c.DropDatabase(ctx, name); err != nil {
		return err
	}
	statement := fmt.Sprintf("CREATE DATABASE %s TEMPLATE %s ENCODING 'UTF8'", pgx.Identifier{name}.Sanitize(), pgx.Identifier{templateName}.Sanitize())
	if _, err := c.Connection.Exec(ctx, statement); err != nil {
		return fmt.Errorf("create database name=%s: %w", name, err)
	}
	return nil
}

// DropDatabase drops the database if it exists, and disconnects its clients.
func (c *Cluster) DropDatabase(ctx context.Context, name string) error {
	if _, err := c.Connection.Exec(ctx, fmt.Sprintf("DROP DATABASE IF EXISTS %s WITH (FORCE)", pgx.Identifier{name}.Sanitize())); err != nil {
		return fmt.Errorf("drop database name=%s: %w", name, err)
	}
	return nil
}
