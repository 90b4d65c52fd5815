// Package contact normalizes phone numbers and e-mail addresses as people type them.
package contact

import (
	"errors"
	"net/mail"
	"strings"
	"unicode"

	"github.com/nyaruka/phonenumbers"
)

const (
	// defaultRegion is the country of a number that has no country code.
	defaultRegion = "IN"
	// maxEmailBytes is the limit of RFC 5321.
	maxEmailBytes = 254
)

var (
	errInvalidPhone = errors.New("the value is not a valid phone number")
	errInvalidEmail = errors.New("the value is not a valid e-mail address")
)

// NormalizePhone returns the number in E.164 form.
func NormalizePhone(text string) (string, error) {
	// The parser would read letters as keypad digits.
	if strings.ContainsFunc(text, unicode.IsLetter) {
		return "", errInvalidPhone
	}
	number, err := phonenumbers.Parse(NormalizeDigits(text), defaultRegion)
	if err != nil || !phonenumbers.IsValidNumber(number) {
		return "", errInvalidPhone
	}
	return phonenumbers.Format(number, phonenumbers.E164), nil
}

// GetPhoneCountry returns the ISO 3166 code of an E.164 number, or "" if it has none.
func GetPhoneCountry(phone string) string {
	number, err := phonenumbers.Parse(phone, defaultRegion)
	if err != nil {
		return ""
	}
	return phonenumbers.GetRegionCodeForNumber(number)
}

// NormalizeEmail returns the address in lower case, without surrounding spaces.
func NormalizeEmail(text string) (string, error) {
	email := strings.ToLower(strings.TrimSpace(text))
	parsed, err := mail.ParseAddress(email)
	if err != nil || parsed.Address != email || len(email) > maxEmailBytes {
		return "", errInvalidEmail
	}
	if _, domain, _ := strings.Cut(email, "@"); !strings.Contains(domain, ".") || strings.HasPrefix(domain, "[") {
		return "", errInvalidEmail
	}
	return email, nil
}

// NormalizeDigits replaces the decimal digits of other scripts, such as Devanagari, with ASCII.
func NormalizeDigits(text string) string {
	return strings.Map(func(character rune) rune {
		// Each range of the category starts at a zero.
		for _, digits := range unicode.Nd.R16 {
			if zero := rune(digits.Lo); character >= zero && character <= rune(digits.Hi) {
				return '0' + (character-zero)%10
			}
		}
		return character
	}, text)
}
