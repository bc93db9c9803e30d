package service

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"kakra/server/internal/domain"
	"kakra/server/internal/importfile"
	"kakra/server/internal/postgres"
)

// ImportRequest is an uploaded file of running agreements.
type ImportRequest struct {
	FileName string
	Content  []byte
	IsDryRun bool
}

// ImportResult has either problems, or the plan that was applied or, in a dry run, would be.
type ImportResult struct {
	Problems []importfile.Problem
	Plan     importfile.Plan
}

// ImportAgreements imports all of a file's new rows in one transaction, or nothing if any row has a problem.
func (s *Service) ImportAgreements(ctx context.Context, actor domain.Actor, request ImportRequest) (result ImportResult, err error) {
	if err := actor.RequireAdmin(); err != nil {
		return result, err
	}
	err = runFileJob(ctx, s.importSlots, func() (err error) {
		result, err = s.importFile(ctx, actor, request)
		return err
	})
	return result, err
}

func (s *Service) importFile(ctx context.Context, actor domain.Actor, request ImportRequest) (ImportResult, error) {
	// The file is parsed outside the firm's lock, which payments wait for.
	file, err := s.parseImportFile(ctx, actor, request.Content)
	if err != nil || len(file.Problems) > 0 {
		return ImportResult{Problems: file.Problems}, err
	}

	runTransaction := s.write
	if request.IsDryRun {
		runTransaction = s.read
	}
	var plan importfile.Plan
	err = runTransaction(ctx, actor, func(tx *postgres.Tx) error {
		planner := importfile.NewPlanner(actor, s.now(), tx.Firm.GraceDays)
		if err := addExistingRecords(tx, planner); err != nil {
			return err
		}
		plan = planner.BuildPlan(file.Rows)
		if request.IsDryRun || len(plan.Agreements) == 0 {
			return nil
		}
		if err := saveImportPlan(tx, plan); err != nil {
			return err
		}
		changes := domain.AuditChanges{}.Add("createdCount", len(plan.Agreements)).Add("balancePesewas", plan.SumTotals().BalancePesewas)
		return tx.InsertAuditEntries(domain.NewAuditEntry(actor, domain.AuditAgreementsImported, uuid.Nil, request.FileName, changes, s.now()))
	})
	return ImportResult{Plan: plan}, err
}

func (s *Service) parseImportFile(ctx context.Context, actor domain.Actor, content []byte) (importfile.File, error) {
	var users []domain.User
	err := s.read(ctx, actor, func(tx *postgres.Tx) (err error) {
		users, err = tx.ListUsers()
		return err
	})
	if err != nil {
		return importfile.File{}, err
	}
	activeUsers := slices.DeleteFunc(users, func(user domain.User) bool { return user.Status() != domain.UserActive })
	return importfile.Parse(content, importfile.Options{Today: domain.DateOf(s.now()), Collectors: activeUsers})
}

func addExistingRecords(tx *postgres.Tx, planner *importfile.Planner) error {
	products, err := tx.ListProducts()
	if err != nil {
		return err
	}
	for _, product := range products {
		planner.AddProduct(product)
	}
	for customer, err := range tx.IterateCustomers() {
		if err != nil {
			return err
		}
		planner.AddCustomer(customer)
	}
	importedPhones, err := tx.ListImportedPhones()
	if err != nil {
		return err
	}
	for agreement, err := range tx.IterateAgreements() {
		if err != nil {
			return err
		}
		planner.AddAgreement(&agreement, importedPhones[agreement.ID])
	}
	return nil
}

func saveImportPlan(tx *postgres.Tx, plan importfile.Plan) error {
	if err := tx.SaveProducts(plan.Products); err != nil {
		return err
	}
	if err := tx.SaveCustomers(plan.Customers); err != nil {
		return err
	}
	if err := tx.InsertAgreements(plan.Agreements); err != nil {
		return err
	}
	if err := tx.InsertImportedPhones(plan.Phones); err != nil {
		return err
	}
	figures := domain.DailyFigures{}
	for index := range plan.Agreements {
		figures.AddAgreement(&plan.Agreements[index], nil, tx.Firm.GraceDays)
	}
	return tx.AddDailyFigures(figures)
}
