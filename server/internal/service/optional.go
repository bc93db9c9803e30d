package service

// assignIfSet copies an optional value into target.
func assignIfSet[Value any](target, value *Value) {
	if value != nil {
		*target = *value
	}
}

func listIfSet[Value any](value *Value) []Value {
	if value == nil {
		return nil
	}
	return []Value{*value}
}
