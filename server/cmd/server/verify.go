package main

import (
	"context"
	"fmt"

	"kakra/server/internal/service"
)

// verifyLedgers prints each stored value that differs from its recomputation, and fails if there is any.
func verifyLedgers(ctx context.Context) error {
	store, err := openStore(ctx)
	if err != nil {
		return err
	}
	defer store.Close()
	firmIDs, err := store.ListFirmIDs(ctx)
	if err != nil {
		return err
	}
	differenceCount := 0
	for _, firmID := range firmIDs {
		differences, err := service.VerifyFirm(ctx, store, firmID)
		if err != nil {
			return fmt.Errorf("verify firm %s: %w", firmID, err)
		}
		for _, difference := range differences {
			fmt.Printf("firm %s, %s\n  stored:   %s\n  computed: %s\n", firmID, difference.Subject, difference.Stored, difference.Computed)
		}
		differenceCount += len(differences)
	}
	if differenceCount > 0 {
		return fmt.Errorf("firms verified: %d, differences: %d", len(firmIDs), differenceCount)
	}
	fmt.Printf("firms verified: %d, differences: 0\n", len(firmIDs))
	return nil
}
