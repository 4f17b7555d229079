// Package modeltest runs random operations against the real server and a small reference model,
// and compares the two after each one. The model restates the pricing rules with its own literals.
//
// For a long run: go test ./dev/modeltest -timeout 1h -seeds 200
package modeltest
