// Package currency validates ISO 4217 codes.
package currency

import (
	"slices"

	"golang.org/x/text/currency"

	"gigbag/server/internal/apierror"
)

// recentCodes were assigned after CLDR 32, from which x/text takes its table.
var recentCodes = []string{"MRU", "SLE", "UYW", "VED", "VES", "XCG", "ZWG"}

// ValidateCode returns a 400 that names field unless code is an ISO 4217 code.
func ValidateCode(field, code string) error {
	if _, err := currency.ParseISO(code); err != nil && !slices.Contains(recentCodes, code) {
		return apierror.NewFieldError(field, "is not an ISO 4217 code")
	}
	return nil
}
