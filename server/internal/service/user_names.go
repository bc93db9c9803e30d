package service

import (
	"github.com/google/uuid"

	"kakra/server/internal/postgres"
)

func getUserNames(tx *postgres.Tx) (map[uuid.UUID]string, error) {
	users, err := tx.ListUsers()
	names := make(map[uuid.UUID]string, len(users))
	for _, user := range users {
		names[user.ID] = user.Name
	}
	return names, err
}
