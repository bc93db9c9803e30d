package httpapi

// getValue returns the zero value for an absent field.
func getValue[T any](pointer *T) T {
	if pointer == nil {
		var zero T
		return zero
	}
	return *pointer
}

// omitZero leaves a zero value out of the response.
func omitZero[T comparable](value T) *T {
	var zero T
	if value == zero {
		return nil
	}
	return &value
}
