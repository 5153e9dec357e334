package httpserver

import (
	"fmt"
	"math"
	"runtime/debug"
	"strconv"

	"github.com/gin-gonic/gin"

	"mohar/server/api"
	"mohar/server/internal/apierror"
)

var (
	errRouteNotFound  = apierror.New(api.ErrorCodeNotFound, "no route has this method and path")
	errInvalidRequest = apierror.New(api.ErrorCodeInvalidRequest, "request does not match the OpenAPI schema")
	errBodyTooLarge   = apierror.New(api.ErrorCodeRequestTooLarge, fmt.Sprintf("request body exceeds %d bytes", maxBodyBytes))
)

// writeError ends the request with the coded form of err, and attaches it for the request log.
func writeError(c *gin.Context, err error) {
	apiError := apierror.From(err)
	_ = c.Error(apiError)
	if c.Writer.Written() {
		c.Abort()
		return
	}
	if apiError.RetryAfter > 0 {
		c.Header("Retry-After", strconv.Itoa(int(math.Ceil(apiError.RetryAfter.Seconds()))))
	}
	c.AbortWithStatusJSON(apiError.Status(), api.Error{Code: apiError.Code, Message: apiError.Message})
}

func recoverPanics() gin.HandlerFunc {
	// A nil writer disables Gin's own report, which includes the URL and headers.
	return gin.CustomRecoveryWithWriter(nil, func(c *gin.Context, recovered any) {
		writeError(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
	})
}
