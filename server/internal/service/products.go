package service

import (
	"context"
	"encoding/json"

	"github.com/google/uuid"

	"kakra/server/internal/domain"
	"kakra/server/internal/postgres"
)

// ListProducts returns every product by name, archived ones included.
func (s *Service) ListProducts(ctx context.Context, actor domain.Actor) (products []domain.Product, err error) {
	err = s.read(ctx, actor, func(tx *postgres.Tx) error {
		products, err = tx.ListProducts()
		return err
	})
	return products, err
}

// PutProduct creates or edits a product from a domain.ProductPayload.
func (s *Service) PutProduct(ctx context.Context, actor domain.Actor, id uuid.UUID, payload json.RawMessage) (domain.Product, error) {
	batch, err := s.applyRouteItem(ctx, actor, domain.EntityProduct, id, payload)
	product, _ := batch.products.get(id)
	return product, err
}

// putProduct creates the product, or edits the fields that payload has.
func (b *outboxBatch) putProduct(id uuid.UUID, payload *domain.ProductPayload) error {
	edit := &domain.ProductUpdatePayload{
		Name: &payload.Name, CashPricePesewas: &payload.CashPricePesewas,
		DefaultMarkupBasisPoints: payload.DefaultMarkupBasisPoints, Archived: payload.Archived,
	}
	if b.products.has(id) {
		return b.updateProduct(id, edit)
	}
	if err := b.actor.RequireAdmin(); err != nil {
		return err
	}
	b.products.put(id, editProduct(domain.Product{ID: id}, edit))
	return nil
}

func (b *outboxBatch) updateProduct(id uuid.UUID, payload *domain.ProductUpdatePayload) error {
	if err := b.actor.RequireAdmin(); err != nil {
		return err
	}
	stored, exists := b.products.get(id)
	if !exists {
		return domain.NewNotFoundError("recordId")
	}
	product := editProduct(stored, payload)
	b.auditEdit(domain.AuditProductEdited, id, product.Name, domain.AuditChanges{}.
		Compare("name", stored.Name, product.Name).
		Compare("cashPricePesewas", stored.CashPricePesewas, product.CashPricePesewas).
		Compare("defaultMarkupBasisPoints", stored.DefaultMarkupBasisPoints, product.DefaultMarkupBasisPoints).
		Compare("archived", stored.Archived, product.Archived))
	b.products.put(id, product)
	return nil
}

func editProduct(product domain.Product, payload *domain.ProductUpdatePayload) domain.Product {
	assignIfSet(&product.Name, payload.Name)
	assignIfSet(&product.CashPricePesewas, payload.CashPricePesewas)
	assignIfSet(&product.DefaultMarkupBasisPoints, payload.DefaultMarkupBasisPoints)
	assignIfSet(&product.Archived, payload.Archived)
	return product
}
