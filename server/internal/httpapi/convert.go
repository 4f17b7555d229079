package httpapi

// omitZero returns nil for the zero value, which leaves an optional field out of the response.
func omitZero[Value comparable](value Value) *Value {
	var zero Value
	if value == zero {
		return nil
	}
	return &value
}

// valueOrZero returns the value of an optional request field.
func valueOrZero[Value any](pointer *Value) Value {
	var value Value
	if pointer != nil {
		value = *pointer
	}
	return value
}

// mapSlice converts each element. The result is never nil, so it encodes as a JSON array.
func mapSlice[From, To any](elements []From, convert func(*From) To) []To {
	result := make([]To, len(elements))
	for index := range elements {
		result[index] = convert(&elements[index])
	}
	return result
}
