// Command faultrun sends payments through two server instances while it kills them, crashes
// PostgreSQL and flushes Redis, then checks that no money was lost. It starts its own PostgreSQL and
// Redis on loopback, so it needs pg_config and redis-server on the PATH.
package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"math/rand/v2"
	"os"
	"os/signal"
	"sync"
	"time"
)

const (
	clientCount = 16
	// Access tokens last five minutes, and the clients do not refresh them.
	maxLoadDuration = 4 * time.Minute
)

func main() {
	faultCount := flag.Int("faults", 60, "number of faults")
	seed := flag.Uint64("seed", 1, "seed of the fault sequence and the payments")
	flag.Parse()

	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt)
	err := runFaults(ctx, *faultCount, *seed)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runFaults(ctx context.Context, faultCount int, seed uint64) (err error) {
	system := &system{}
	defer func() { err = errors.Join(err, system.stop()) }()
	if err := system.start(ctx); err != nil {
		return err
	}

	loadCtx, endLoad := context.WithTimeout(ctx, maxLoadDuration)
	defer endLoad()
	var group sync.WaitGroup
	clients := make([]*client, clientCount)
	for index := range clients {
		clients[index] = &client{system: system, random: rand.New(rand.NewPCG(seed, uint64(index+1)))}
		group.Go(func() { clients[index].sendPayments(loadCtx) })
	}
	partnerCtx, stopPartner := context.WithCancel(ctx)
	defer stopPartner()
	go system.advancePayouts(partnerCtx)

	countsByFault, err := injectFaults(loadCtx, system, rand.New(rand.NewPCG(seed, 0)), faultCount)
	endLoad()
	group.Wait()
	if err != nil {
		return err
	}
	fmt.Printf("faults: %v\n", countsByFault)

	if err := waitUntilSettled(ctx, system); err != nil {
		return err
	}
	return verifyOutcome(system, clients)
}

var faults = []struct {
	name   string
	inject func(*system, context.Context) error
}{
	{"kill server", func(s *system, _ context.Context) error { return s.restartInstance(0) }},
	{"kill server", func(s *system, _ context.Context) error { return s.restartInstance(1) }},
	{"crash PostgreSQL", (*system).crashPostgres},
	{"flush Redis", (*system).flushRedis},
}

func injectFaults(ctx context.Context, system *system, random *rand.Rand, faultCount int) (map[string]int, error) {
	countsByFault := map[string]int{}
	for index := range faultCount {
		time.Sleep(time.Duration(300+random.IntN(700)) * time.Millisecond)
		fault := faults[random.IntN(len(faults))]
		if err := errors.Join(ctx.Err(), fault.inject(system, ctx)); err != nil {
			return nil, fmt.Errorf("fault index=%d name=%q: %w", index, fault.name, err)
		}
		countsByFault[fault.name]++
	}
	return countsByFault, nil
}
