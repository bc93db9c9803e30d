package service

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"kakra/server/internal/domain"
	"kakra/server/internal/postgres"
)

type userEdit func(tx *postgres.Tx, user *domain.User) error

// UpdateProfile renames the actor.
func (s *Service) UpdateProfile(ctx context.Context, actor domain.Actor, name string) (domain.User, error) {
	name, err := domain.RequireText("name", name)
	if err != nil {
		return domain.User{}, err
	}
	return s.editUser(ctx, actor, actor.UserID, func(_ *postgres.Tx, user *domain.User) error {
		user.Name = name
		return nil
	})
}

// SetUserStatus keeps the time of an earlier deactivation, which decides the fate of the user's unsent records.
func (s *Service) SetUserStatus(ctx context.Context, actor domain.Actor, userID uuid.UUID, status domain.UserStatus) error {
	return s.editUserAsAdmin(ctx, actor, userID, func(tx *postgres.Tx, user *domain.User) error {
		changes := domain.AuditChanges{}.Compare("status", user.Status(), status)
		if len(changes) == 0 {
			return nil
		}
		user.DeactivatedAt = nil
		if status == domain.UserDeactivated {
			user.DeactivatedAt = new(s.now())
			if err := revokePrivileges(tx, *user); err != nil {
				return err
			}
		}
		return s.auditUser(tx, actor, domain.AuditStatusChanged, *user, changes)
	})
}

// SetUserRole applies to the user's next request.
func (s *Service) SetUserRole(ctx context.Context, actor domain.Actor, userID uuid.UUID, role domain.Role) error {
	return s.editUserAsAdmin(ctx, actor, userID, func(tx *postgres.Tx, user *domain.User) error {
		changes := domain.AuditChanges{}.Compare("role", user.Role, role)
		if len(changes) == 0 {
			return nil
		}
		user.Role = role
		if role == domain.RoleWorker {
			if err := revokePrivileges(tx, *user); err != nil {
				return err
			}
		}
		return s.auditUser(tx, actor, domain.AuditRoleChanged, *user, changes)
	})
}

// SignOutUser revokes the user's tokens. Their phones delete the firm's data at their next request.
func (s *Service) SignOutUser(ctx context.Context, actor domain.Actor, userID uuid.UUID) error {
	return s.editUserAsAdmin(ctx, actor, userID, func(tx *postgres.Tx, user *domain.User) error {
		user.RevokeTokens(s.now())
		return s.auditUser(tx, actor, domain.AuditUserSignedOut, *user, nil)
	})
}

// IssueResetCode refuses the actor's own account: a token alone must not be enough to change its password.
func (s *Service) IssueResetCode(ctx context.Context, actor domain.Actor, userID uuid.UUID) (resetCode domain.ResetCode, err error) {
	if userID == actor.UserID {
		return resetCode, domain.NewValidationError("id", "id must be another user's; use /auth/change-password")
	}
	err = s.writeAsAdmin(ctx, actor, func(tx *postgres.Tx) error {
		user, err := tx.GetUser(userID)
		if err != nil {
			return err
		}
		// user_deactivated would tell the Admin's phone to sign out.
		if user.Status() == domain.UserDeactivated {
			return domain.NewValidationError("id", "id must be an active user's")
		}
		if resetCode, err = s.createResetCode(tx, user, domain.ResetByAdmin); err != nil {
			return err
		}
		return s.auditUser(tx, actor, domain.AuditResetCodeIssued, user, nil)
	})
	return resetCode, err
}

func (s *Service) editUserAsAdmin(ctx context.Context, actor domain.Actor, userID uuid.UUID, edit userEdit) error {
	if err := actor.RequireAdmin(); err != nil {
		return err
	}
	_, err := s.editUser(ctx, actor, userID, edit)
	return err
}

// editUser saves the edited user and has their /live connections check their tokens again.
func (s *Service) editUser(ctx context.Context, actor domain.Actor, userID uuid.UUID, edit userEdit) (user domain.User, err error) {
	err = s.write(ctx, actor, func(tx *postgres.Tx) error {
		if user, err = tx.GetUser(userID); err != nil {
			return err
		}
		if err := edit(tx, &user); err != nil {
			return err
		}
		return tx.UpdateUser(&user)
	})
	if err != nil {
		return domain.User{}, err
	}
	s.hub.Notify(userID.String())
	return user, nil
}

// revokePrivileges prepares a deactivation or demotion. It refuses to leave the firm without an Admin,
// and deletes the codes with which the user could get back in.
func revokePrivileges(tx *postgres.Tx, user domain.User) error {
	users, err := tx.ListUsers()
	if err != nil {
		return err
	}
	hasOtherAdmin := slices.ContainsFunc(users, func(other domain.User) bool {
		return other.ID != user.ID && other.Role == domain.RoleAdmin && other.Status() == domain.UserActive
	})
	if !hasOtherAdmin {
		return domain.NewError(domain.CodeLastAdmin, "the firm must keep one active Admin")
	}
	if err := tx.DeleteInvitesCreatedBy(user.ID); err != nil {
		return err
	}
	return tx.DeleteResetCodes(user.ID)
}

func (s *Service) auditUser(tx *postgres.Tx, actor domain.Actor, action domain.AuditAction, user domain.User, changes domain.AuditChanges) error {
	return tx.InsertAuditEntries(domain.NewAuditEntry(actor, action, user.ID, user.Name, changes, s.now()))
}
