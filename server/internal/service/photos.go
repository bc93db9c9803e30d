package service

import (
	"context"
	"fmt"
	"net/http"
	"slices"

	"github.com/google/uuid"

	"kakra/server/internal/domain"
	"kakra/server/internal/postgres"
)

var photoContentTypes = []string{"image/jpeg", "image/png", "image/webp"}

// PutCustomerPhoto stores content and makes it the customer's photo. Repeating the call is harmless.
func (s *Service) PutCustomerPhoto(ctx context.Context, actor domain.Actor, customerID, photoID uuid.UUID, content []byte) error {
	if contentType := http.DetectContentType(content); !slices.Contains(photoContentTypes, contentType) {
		return domain.NewError(domain.CodeUnsupportedImage, "the body must be a JPEG, PNG or WebP image, received %s", contentType)
	}
	if err := s.requirePhotoOwner(ctx, actor, customerID); err != nil {
		return err
	}
	// The upload precedes the firm's lock, so that a slow store never delays a payment.
	if err := s.photos.Put(ctx, buildPhotoKey(actor, customerID, photoID), content); err != nil {
		return err
	}
	return s.write(ctx, actor, func(tx *postgres.Tx) error {
		customer, err := tx.GetCustomer(customerID)
		if err != nil {
			return err
		}
		customer.PhotoID = &photoID
		return tx.SaveCustomers([]domain.Customer{customer})
	})
}

// GetCustomerPhoto also serves a replaced photo, to which a phone that has not synced still refers.
func (s *Service) GetCustomerPhoto(ctx context.Context, actor domain.Actor, customerID, photoID uuid.UUID) ([]byte, error) {
	if err := s.requirePhotoOwner(ctx, actor, customerID); err != nil {
		return nil, err
	}
	return s.photos.Get(ctx, buildPhotoKey(actor, customerID, photoID))
}

func (s *Service) requirePhotoOwner(ctx context.Context, actor domain.Actor, customerID uuid.UUID) error {
	return s.read(ctx, actor, func(tx *postgres.Tx) error {
		_, err := tx.GetCustomer(customerID)
		return err
	})
}

func buildPhotoKey(actor domain.Actor, customerID, photoID uuid.UUID) string {
	return fmt.Sprintf("%s/%s/%s", actor.FirmID, customerID, photoID)
}
