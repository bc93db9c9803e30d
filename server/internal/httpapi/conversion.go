package httpapi

import (
	"strconv"

	"github.com/oapi-codegen/runtime/types"

	"kakra/server/internal/domain"
)

// convertList never returns nil, so that an empty list is encoded as [].
func convertList[From, To any](values []From, convert func(From) To) []To {
	converted := make([]To, len(values))
	for index, value := range values {
		converted[index] = convert(value)
	}
	return converted
}

// convertOptionalList returns nil for an empty list, which the response then omits.
func convertOptionalList[From, To any](values []From, convert func(From) To) *[]To {
	if len(values) == 0 {
		return nil
	}
	return new(convertList(values, convert))
}

func toDate(date domain.Date) types.Date {
	return types.Date{Time: date.Time()}
}

func toOptionalDate(date *domain.Date) *types.Date {
	if date == nil {
		return nil
	}
	return new(toDate(*date))
}

func fromOptionalDate(date *types.Date) *domain.Date {
	if date == nil {
		return nil
	}
	return new(domain.DateOf(date.Time))
}

func toCoordinates(location *domain.Location) (lat, lng *float64) {
	if location == nil {
		return nil, nil
	}
	return &location.Lat, &location.Lng
}

// parsePageCursor returns the domain.Page.NextNumber that formatPageCursor encoded, or 0 for the first page.
func parsePageCursor(cursor *string) (int64, error) {
	if getValue(cursor) == "" {
		return 0, nil
	}
	number, err := strconv.ParseInt(*cursor, 10, 64)
	if err != nil || number < 1 {
		return 0, domain.NewValidationError("cursor", "cursor must be the nextCursor of an earlier response")
	}
	return number, nil
}

func formatPageCursor(nextNumber int64) *string {
	if nextNumber == 0 {
		return nil
	}
	return new(strconv.FormatInt(nextNumber, 10))
}
