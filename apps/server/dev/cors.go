package main

import (
	"net/http"
	"net/netip"
	"net/url"
	"time"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"
)

// allowPreviewOrigins lets the browser preview call the API from another port.
func allowPreviewOrigins() gin.HandlerFunc {
	return cors.New(cors.Config{
		AllowOriginFunc: isLocalOrigin,
		AllowMethods:    []string{http.MethodGet, http.MethodPost, http.MethodDelete},
		AllowHeaders:    []string{"Authorization", "Content-Type", "X-Forwarded-For"},
		ExposeHeaders:   []string{"Date", "Retry-After", "X-Request-Number"},
		MaxAge:          time.Hour,
	})
}

// isLocalOrigin reports whether origin is on this computer or its private network.
func isLocalOrigin(origin string) bool {
	originURL, err := url.Parse(origin)
	if err != nil {
		return false
	}
	address, err := netip.ParseAddr(originURL.Hostname())
	if err != nil {
		return originURL.Hostname() == "localhost"
	}
	return address.IsLoopback() || address.IsPrivate()
}
