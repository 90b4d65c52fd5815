package contact_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"saaf.app/server/internal/contact"
)

func TestPhoneNumbersAreAcceptedAsPeopleTypeThem(t *testing.T) {
	t.Parallel()
	for _, text := range []string{
		"9876543210", "098765 43210", "+91 98765-43210", "919876543210", "0091 9876543210", " (98765) 43210 ",
		"९८७६५४३२१०", "೯೮೭೬೫೪೩೨೧೦", "৯৮৭৬৫৪৩২১০", "௯௮௭௬௫௪௩௨௧௦",
	} {
		actual, err := contact.NormalizePhone(text)

		require.NoError(t, err, text)
		assert.Equal(t, "+919876543210", actual, text)
	}
}

func TestInvalidPhoneNumbersAreRefused(t *testing.T) {
	t.Parallel()
	for _, text := range []string{"", "98765", "987654321012345", "98765 HELLO", "+0 123"} {
		_, err := contact.NormalizePhone(text)

		assert.Error(t, err, text)
	}
}

func TestEmailIgnoresCaseAndSurroundingSpaces(t *testing.T) {
	t.Parallel()
	actual, err := contact.NormalizeEmail(" Asha.Rao+saaf@Example.ORG\n")

	require.NoError(t, err)
	assert.Equal(t, "asha.rao+saaf@example.org", actual)
}

func TestInvalidEmailAddressesAreRefused(t *testing.T) {
	t.Parallel()
	for _, text := range []string{
		"@", "asha@", "asha@localhost", "Asha <asha@example.org>", "a@example.org,b@example.org", "a@example.org\r\nBcc: b@example.org",
	} {
		_, err := contact.NormalizeEmail(text)

		assert.Error(t, err, text)
	}
}

func FuzzNormalizedContactsAreStable(f *testing.F) {
	f.Add("०98765 43210")
	f.Add(" Asha@Example.org")
	f.Fuzz(func(t *testing.T, text string) {
		for _, normalize := range []func(string) (string, error){contact.NormalizePhone, contact.NormalizeEmail} {
			if expected, err := normalize(text); err == nil {
				actual, err := normalize(expected)
				require.NoError(t, err)
				assert.Equal(t, expected, actual)
				assert.False(t, strings.ContainsAny(actual, "\x00\r\n"))
			}
		}
	})
}
