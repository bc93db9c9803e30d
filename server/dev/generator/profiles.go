package generator

import "fmt"

// DemoProfile is the firm that the dev server starts with.
var DemoProfile = Profile{
	FirmName: "Adom Appliances", EmailDomain: "adom.example", Seed: 1,
	AgentCount: 4, CustomerCount: 80, AgreementCount: 104, MinInteractionCount: 90,
	HistoryDayCount: 182, SyncIntervalDays: 1, OnlineDayCount: 3, HasIncidents: true,
}

// The large benchmark firm has ten times the records of the typical one.
var benchmarkScales = map[string]int{"typical": 1, "large": 10}

// NewBenchmarkProfile returns the profile of the typical or the large benchmark firm.
func NewBenchmarkProfile(size string, seed uint64) (Profile, error) {
	scale, isKnown := benchmarkScales[size]
	if !isKnown {
		return Profile{}, fmt.Errorf("size must be typical or large, received %q", size)
	}
	return Profile{
		FirmName: fmt.Sprintf("Benchmark %s %d", size, seed), EmailDomain: fmt.Sprintf("%s-%d.example", size, seed), Seed: seed,
		AgentCount: 10 * scale, CustomerCount: 2000 * scale, AgreementCount: 2500 * scale,
		MinPaymentCount: 40_000 * scale, MinInteractionCount: 5000 * scale,
		HistoryDayCount: 365, SyncIntervalDays: daysPerWeek,
	}, nil
}
