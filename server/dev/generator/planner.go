package generator

import (
	"context"
	"encoding/binary"
	"fmt"
	"math/rand/v2"
	"strings"
	"time"

	"github.com/google/uuid"

	"kakra/server/internal/domain"
	"kakra/server/internal/service"
)

const (
	workdayStart  = 8 * time.Hour
	workdayLength = 10 * time.Hour

	// Parts of the workday, as fractions of it. Field work ends before cash is handed over.
	fieldWorkEnd     = 0.9
	handoverFraction = 0.94
	confirmFraction  = 0.98
)

// payload is an outbox payload, with the field names of the OpenAPI file.
type payload map[string]any

// event is an outbox item that actor's phone queues or, when action is set, a call that needs the server.
type event struct {
	time     time.Time
	actor    domain.Actor
	entity   domain.Entity
	recordID uuid.UUID
	isUpdate bool
	payload  payload
	// cashPesewas is what the event adds to actor's cash held.
	cashPesewas int64

	action func(ctx context.Context, svc *service.Service) error
}

// planner collects a firm's events. The same profile and time give the same events.
type planner struct {
	profile Profile
	staff   staff
	now     time.Time
	today   domain.Date
	source  *rand.ChaCha8
	random  *rand.Rand

	products []product
	sales    []*sale
	events   []event
}

func newPlanner(profile Profile, staff staff, now time.Time) *planner {
	var seed [32]byte
	binary.LittleEndian.PutUint64(seed[:], profile.Seed)
	source := rand.NewChaCha8(seed)
	return &planner{profile: profile, staff: staff, now: now, today: domain.DateOf(now), source: source, random: rand.New(source)}
}

func (p *planner) createID() uuid.UUID {
	return uuid.Must(uuid.NewRandomFromReader(p.source))
}

// addItem plans the creation of a record and returns the record's id.
func (p *planner) addItem(item event) uuid.UUID {
	item.recordID = p.createID()
	p.events = append(p.events, item)
	return item.recordID
}

func (p *planner) addAction(instant time.Time, action func(ctx context.Context, svc *service.Service) error) {
	p.events = append(p.events, event{time: instant, action: action})
}

// getTime returns the time at a fraction of the workday. Today's workday ends by now, at any hour.
func (p *planner) getTime(date domain.Date, fraction float64) time.Time {
	start := date.Time().Add(workdayStart)
	end := start.Add(workdayLength)
	if end.After(p.now) {
		end = p.now
		if end.Sub(start) < time.Hour {
			start = date.Time()
		}
	}
	return start.Add(time.Duration(fraction * float64(end.Sub(start)))).Truncate(time.Second)
}

func (p *planner) pickFieldTime(date domain.Date) time.Time {
	return p.getTime(date, p.random.Float64()*fieldWorkEnd)
}

func (p *planner) hasChance(percent int) bool {
	return p.random.IntN(100) < percent
}

func pickOne[T any](p *planner, choices []T) T {
	return choices[p.random.IntN(len(choices))]
}

// numberReceipts gives each payment and deposit its agent's next receipt number of the day.
func numberReceipts(events []event) {
	sequences := map[domain.FiguresKey]int{}
	for _, item := range events {
		for _, field := range []string{"receiptNo", "depositReceiptNo"} {
			if _, hasReceipt := item.payload[field]; hasReceipt {
				key := domain.FiguresKey{UserID: item.actor.UserID, Date: domain.DateOf(item.time)}
				sequences[key]++
				item.payload[field] = fmt.Sprintf("%s%s%04d", getInitials(item.actor.Name), item.time.Format("20060102"), sequences[key])
			}
		}
	}
}

func getInitials(name string) string {
	var initials []rune
	for word := range strings.FieldsSeq(name) {
		initials = append(initials, []rune(word)[0])
	}
	return string(initials)
}
