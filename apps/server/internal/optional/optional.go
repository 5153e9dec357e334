// Package optional reads the optional fields of generated request types.
package optional

// GetOrDefault returns *field, or defaultValue if the field is absent.
func GetOrDefault[T any](field *T, defaultValue T) T {
	if field == nil {
		return defaultValue
	}
	return *field
}
