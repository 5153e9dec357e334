// Package caller carries the client's address and bearer token from the router to the handlers.
package caller

import (
	"context"
	"net/netip"
)

// ipv6PrefixLength is the size of the network that one IPv6 subscriber controls.
const ipv6PrefixLength = 64

// Caller describes the sender of a request.
type Caller struct {
	// Address is the key for per-address limits: an IPv4 address or an IPv6 /64 prefix.
	Address string
	// Authorization is the unverified Authorization header, or empty.
	Authorization string
}

type contextKey struct{}

// NewContext returns a context that carries the caller with the given IP address and Authorization header.
func NewContext(ctx context.Context, clientIP, authorization string) context.Context {
	return context.WithValue(ctx, contextKey{}, Caller{Address: normalizeAddress(clientIP), Authorization: authorization})
}

// FromContext returns the caller of the request, or the zero value outside a request.
func FromContext(ctx context.Context) Caller {
	requestCaller, _ := ctx.Value(contextKey{}).(Caller)
	return requestCaller
}

func normalizeAddress(clientIP string) string {
	address, err := netip.ParseAddr(clientIP)
	if err != nil {
		return clientIP
	}
	if address = address.Unmap(); address.Is4() {
		return address.String()
	}
	return netip.PrefixFrom(address, ipv6PrefixLength).Masked().String()
}
