package service

// runSteps runs steps in order until one fails.
func runSteps(steps ...func() error) error {
	for _, step := range steps {
		if err := step(); err != nil {
			return err
		}
	}
	return nil
}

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
