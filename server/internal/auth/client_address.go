package auth

import (
	"context"
	"net/http"
	"net/netip"
	"strings"
)

// ipv6SubscriberBits is the length of the prefix that one IPv6 subscriber controls.
const ipv6SubscriberBits = 64

type clientAddressKey struct{}

// ResolveClientAddress is middleware for GetClientAddress. It trusts only the X-Forwarded-For
// entries that the deployment's own proxies appended; a client can forge the ones before them.
func ResolveClientAddress(trustedProxyCount int) func(http.Handler) http.Handler {
	return func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
			peer, _ := netip.ParseAddrPort(request.RemoteAddr)
			address := peer.Addr()
			hops := strings.Split(strings.Join(request.Header.Values("X-Forwarded-For"), ","), ",")
			if trustedProxyCount > 0 && trustedProxyCount <= len(hops) {
				if forwarded, err := netip.ParseAddr(strings.TrimSpace(hops[len(hops)-trustedProxyCount])); err == nil {
					address = forwarded
				}
			}
			if address = address.Unmap(); address.Is6() {
				address = netip.PrefixFrom(address, ipv6SubscriberBits).Masked().Addr()
			}
			next.ServeHTTP(writer, request.WithContext(context.WithValue(request.Context(), clientAddressKey{}, address)))
		})
	}
}

// GetClientAddress returns the IP address of the request's client, or its /64 prefix for IPv6.
func GetClientAddress(ctx context.Context) netip.Addr {
	address, _ := ctx.Value(clientAddressKey{}).(netip.Addr)
	return address
}
