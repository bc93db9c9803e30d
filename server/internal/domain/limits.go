package domain

// The limits of a sale's terms and of any amount.
const (
	MaxAmountPesewas     = 1_000_000_000
	MaxInstalmentCount   = 104
	MaxMarkupBasisPoints = 20_000
)
