package generator

import (
	"context"
	"fmt"
	"strings"
	"time"

	"kakra/server/internal/domain"
	"kakra/server/internal/service"
)

const (
	adminName   = "Abena Owusu"
	firmPhone   = "0320000140"
	firmAddress = "Prempeh II Street, Adum, Kumasi"
	noticeText  = "The goods remain our property until the hire purchase price is paid in full. " +
		"Please keep them at the address above, and tell us before you move. " +
		"Ask for a receipt for every payment, and call our office if a receipt does not match what you paid."
)

const syncSpacing = 7 * time.Minute

var agentNames = []string{"Kofi Mensah", "Akosua Frimpong", "Yaw Darko", "Esi Quaye"}

type staff struct {
	admin  domain.Actor
	agents []domain.Actor
}

func buildLogins(profile Profile) Logins {
	logins := Logins{Admin: Login{Name: adminName, Email: "admin@" + profile.EmailDomain, Password: Password}}
	for index := range profile.AgentCount {
		name := givenNames[index%len(givenNames)] + " " + familyNames[index%len(familyNames)]
		mailbox := fmt.Sprintf("agent%d", index+1)
		if index < len(agentNames) {
			name = agentNames[index]
			mailbox = strings.ToLower(strings.Fields(name)[0])
		}
		logins.Workers = append(logins.Workers, Login{Name: name, Email: mailbox + "@" + profile.EmailDomain, Password: Password})
	}
	return logins
}

func createStaff(ctx context.Context, svc *service.Service, profile Profile, logins Logins) (staff, error) {
	session, err := svc.SignUp(ctx, service.SignUp{
		Email: logins.Admin.Email, Password: Password, FirmName: profile.FirmName, Name: logins.Admin.Name,
	})
	if err != nil {
		return staff{}, err
	}
	created := staff{admin: session.User.Actor()}

	firm := service.FirmEdit{Phone: new(firmPhone), Address: new(firmAddress), NoticeText: new(noticeText)}
	if _, err := svc.UpdateFirm(ctx, created.admin, firm); err != nil {
		return staff{}, err
	}

	for _, login := range logins.Workers {
		invite, err := svc.CreateInvite(ctx, created.admin, domain.Login{Email: login.Email}, domain.RoleWorker)
		if err != nil {
			return staff{}, err
		}
		session, err := svc.AcceptInvite(ctx, service.InviteAcceptance{Code: invite.Code, Name: login.Name, Password: Password})
		if err != nil {
			return staff{}, err
		}
		created.agents = append(created.agents, session.User.Actor())
	}
	return created, nil
}

// recordSyncs gives each agent a recent last sync, each a few minutes older than the one before.
func recordSyncs(ctx context.Context, svc *service.Service, agents []domain.Actor, now time.Time) error {
	for index, agent := range agents {
		syncTime := now.Add(-time.Duration(index) * syncSpacing)
		err := svc.WithClock(func() time.Time { return syncTime }).RecordSync(ctx, domain.User{ID: agent.UserID, FirmID: agent.FirmID})
		if err != nil {
			return err
		}
	}
	return nil
}
