package apitest

// ListAllItems follows nextCursor from target, which must have a query, and returns every item.
func ListAllItems[T any](client *Client, target string) []T {
	client.server.t.Helper()
	type page struct {
		Items      []T
		NextCursor *string
	}
	current := Decode[page](client.Get(target))
	items := current.Items
	for current.NextCursor != nil {
		current = Decode[page](client.Get(target + "&cursor=" + *current.NextCursor))
		items = append(items, current.Items...)
	}
	return items
}
