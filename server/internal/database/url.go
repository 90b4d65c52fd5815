package database

import (
	"fmt"
	"net/url"
)

// ReplaceDatabaseName returns the URL of another database on the server at databaseURL.
func ReplaceDatabaseName(databaseURL, name string) (string, error) {
	parsed, err := url.Parse(databaseURL)
	if err != nil || parsed.Scheme == "" {
		return "", fmt.Errorf("DATABASE_URL must have the form postgres://user:password@host/%s", name)
	}
	parsed.Path = "/" + name
	return parsed.String(), nil
}
