// Package generator creates sample firms. It plans a firm's history from a seed, then replays the
// history through the service layer with the clock set to each event's time.
package generator

import (
	"context"
	"database/sql"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"kakra/server/internal/domain"
	"kakra/server/internal/service"
)

// Password is the password of every generated user.
const Password = "kakra-demo"

const emailExistsCondition = "EXISTS (SELECT FROM users WHERE email = $1)"

// Profile describes a firm to generate.
type Profile struct {
	FirmName string
	// EmailDomain makes the logins unique to this firm.
	EmailDomain string
	Seed        uint64

	AgentCount     int
	CustomerCount  int
	AgreementCount int
	// MinPaymentCount and MinInteractionCount are reached by splitting payments and adding notes.
	MinPaymentCount     int
	MinInteractionCount int
	HistoryDayCount     int
	// SyncIntervalDays is how often a phone pushed. A longer interval seeds faster.
	SyncIntervalDays int
	// OnlineDayCount is the number of most recent days on which each item was pushed at once.
	OnlineDayCount int
	// HasIncidents adds voids, cancellations and review items.
	HasIncidents bool
}

// Login signs one generated user in.
type Login struct {
	Name     string `json:"name"`
	Email    string `json:"email"`
	Password string `json:"password"`
}

// Logins lists the users of a generated firm.
type Logins struct {
	Admin   Login   `json:"admin"`
	Workers []Login `json:"workers"`
}

// Generate creates the firm with a history that ends at now, unless its Admin already exists.
// The users get their emails last, so an interrupted run leaves a firm that no login reaches, and the next starts afresh.
func Generate(ctx context.Context, svc *service.Service, database *sql.DB, profile Profile, now time.Time) (Logins, error) {
	logins := buildLogins(profile)
	var exists bool
	if err := database.QueryRowContext(ctx, "SELECT "+emailExistsCondition, logins.Admin.Email).Scan(&exists); err != nil || exists {
		return logins, err
	}

	draft := profile
	draft.EmailDomain = uuid.NewString() + ".invalid"
	firmID, err := createFirm(ctx, svc, draft, now)
	if err != nil {
		return Logins{}, fmt.Errorf("generate %s: %w", profile.FirmName, err)
	}
	// Another process may have generated the firm meanwhile.
	_, err = database.ExecContext(ctx, "UPDATE users SET email = replace(email, $2, $3) WHERE firm_id = $4 AND NOT "+emailExistsCondition,
		logins.Admin.Email, draft.EmailDomain, profile.EmailDomain, firmID)
	return logins, err
}

func createFirm(ctx context.Context, svc *service.Service, profile Profile, now time.Time) (firmID uuid.UUID, err error) {
	openingTime := domain.DateOf(now).AddDays(-profile.HistoryDayCount - 1).Time()
	staff, err := createStaff(ctx, svc.WithClock(func() time.Time { return openingTime }), profile, buildLogins(profile))
	if err != nil {
		return uuid.Nil, fmt.Errorf("create the users: %w", err)
	}
	if err := replayEvents(ctx, svc, planHistory(profile, staff, now), profile, now); err != nil {
		return uuid.Nil, fmt.Errorf("replay the history: %w", err)
	}
	return staff.admin.FirmID, recordSyncs(ctx, svc, staff.agents, now)
}

func planHistory(profile Profile, staff staff, now time.Time) []event {
	p := newPlanner(profile, staff, now)
	p.planProducts()
	p.planSales()
	p.planPayments()
	p.planInteractions()
	p.planTasks()
	if profile.HasIncidents {
		p.planIncidents()
	}
	p.planHandovers()

	slices.SortStableFunc(p.events, func(left, right event) int { return left.time.Compare(right.time) })
	numberReceipts(p.events)
	return p.events
}
