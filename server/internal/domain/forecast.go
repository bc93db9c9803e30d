package domain

import (
	"math/big"

	"github.com/google/uuid"
)

// UnpaidAmount is what one collector has yet to collect of the instalments due on one date.
type UnpaidAmount struct {
	FiguresKey

	UnpaidPesewas int64
}

// BuildForecast weights each collector's unpaid instalments by that collector's on-time rate, else the
// firm's, else 100%. Each day is summed as an exact fraction and then rounded half up.
func BuildForecast(today Date, upcoming []UnpaidAmount, recentByCollector map[uuid.UUID]Figures, recentFirm Figures) []DatedAmount {
	weights := map[uuid.UUID]*big.Rat{}
	for _, amount := range upcoming {
		if weights[amount.UserID] == nil {
			weights[amount.UserID] = getForecastWeight(recentByCollector[amount.UserID], recentFirm)
		}
	}
	numerators, denominator := toCommonDenominator(weights)

	sums := make([]big.Int, ForecastDayCount)
	for _, amount := range upcoming {
		sum, weighted := &sums[amount.Date-today], big.NewInt(amount.UnpaidPesewas)
		sum.Add(sum, weighted.Mul(weighted, numerators[amount.UserID]))
	}

	half := new(big.Int).Rsh(denominator, 1)
	points := make([]DatedAmount, ForecastDayCount)
	for offset := range points {
		shifted := new(big.Int).Add(&sums[offset], half)
		points[offset] = DatedAmount{Date: today.AddDays(offset), AmountPesewas: shifted.Quo(shifted, denominator).Int64()}
	}
	return points
}

func getForecastWeight(collector, firm Figures) *big.Rat {
	switch {
	case collector.DueCount > 0:
		return big.NewRat(collector.OnTimeCount, collector.DueCount)
	case firm.DueCount > 0:
		return big.NewRat(firm.OnTimeCount, firm.DueCount)
	default:
		return big.NewRat(1, 1)
	}
}

// toCommonDenominator lets weights be summed as integers. big.Rat reduces after every addition, which is far slower.
func toCommonDenominator(weights map[uuid.UUID]*big.Rat) (numerators map[uuid.UUID]*big.Int, denominator *big.Int) {
	denominator = big.NewInt(1)
	for _, weight := range weights {
		denominator.Mul(denominator, weight.Denom())
	}
	numerators = make(map[uuid.UUID]*big.Int, len(weights))
	for userID, weight := range weights {
		scale := new(big.Int).Quo(denominator, weight.Denom())
		numerators[userID] = scale.Mul(scale, weight.Num())
	}
	return numerators, denominator
}
