package main

import (
	"context"
	"encoding/json"
	"flag"
	"fmt"
	"os"
	"time"

	"kakra/server/dev/generator"
	"kakra/server/internal/app"
)

var (
	benchmarkSize = flag.String("benchmark-firm", "", "create the typical or large benchmark firm, print its logins as JSON and exit")
	benchmarkSeed = flag.Uint64("benchmark-seed", 1, "the seed of the benchmark firm")
)

func seedDemoFirm(ctx context.Context, server *app.App) error {
	logins, err := generator.Generate(ctx, server.Service, server.Store.Pool(), generator.DemoProfile, time.Now())
	if err != nil {
		return err
	}
	fmt.Printf("Demo firm %s, password %s\n", generator.DemoProfile.FirmName, generator.Password)
	fmt.Printf("  Admin:  %s\n", logins.Admin.Email)
	for _, worker := range logins.Workers {
		fmt.Printf("  Worker: %s\n", worker.Email)
	}
	return nil
}

func seedBenchmarkFirm(ctx context.Context, server *app.App) error {
	profile, err := generator.NewBenchmarkProfile(*benchmarkSize, *benchmarkSeed)
	if err != nil {
		return err
	}
	logins, err := generator.Generate(ctx, server.Service, server.Store.Pool(), profile, time.Now())
	if err != nil {
		return err
	}
	return json.NewEncoder(os.Stdout).Encode(logins)
}
