// Package httpapi serves the API of api/openapi.yaml with Gin.
package httpapi

import (
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"
	"time"

	"github.com/gin-gonic/gin"
	"gorm.io/gorm"

	"crewsquare/internal/apperror"
	"crewsquare/internal/config"
	"crewsquare/internal/openapi"
	"crewsquare/internal/realtime"
)

func init() { gin.SetMode(gin.ReleaseMode) }

// NewRouter returns the API's handler and the hub that serves its WebSockets.
func NewRouter(db *gorm.DB, config config.Config) (http.Handler, *realtime.Hub, error) {
	operations, err := LoadOperations()
	if err != nil {
		return nil, nil, err
	}
	handlers := newHandlers(db, config)
	hub := realtime.NewHub(handlers.auth, handlers.notifications)

	router := gin.New()
	// Handlers pass *gin.Context on as a context.Context; without this it ignores cancellation.
	router.ContextWithFallback = true
	if err := router.SetTrustedProxies(config.TrustedProxies); err != nil {
		return nil, nil, fmt.Errorf("parse TRUSTED_PROXIES: %w", err)
	}
	router.Use(
		logRequest,
		gin.CustomRecoveryWithWriter(nil, recoverPanic),
		setResponseHeaders,
		findOperation(operations),
		limitSignInRate(),
		authorize(handlers.auth),
		validateRequest,
	)

	router.GET("/live", gin.WrapH(hub))
	strictHandler := openapi.NewStrictHandlerWithOptions(handlers, []openapi.StrictMiddlewareFunc{copyContext}, openapi.StrictGinServerOptions{
		RequestErrorHandlerFunc:  abortWithBadRequest,
		HandlerErrorFunc:         abortWithError,
		ResponseErrorHandlerFunc: abortWithError,
	})
	openapi.RegisterHandlersWithOptions(router, strictHandler, openapi.GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { abortWithBadRequest(c, err) },
	})
	return router, hub, nil
}

// copyContext gives a handler a context of its own. Gin reuses the original for the next
// request, while the goroutines of database/sql may still be watching it for cancellation.
func copyContext(handle openapi.StrictHandlerFunc, _ string) openapi.StrictHandlerFunc {
	return func(c *gin.Context, request any) (any, error) { return handle(c.Copy(), request) }
}

// logRequest leaves out the query string, which can hold sign-in codes and search text.
func logRequest(c *gin.Context) {
	startedAt := time.Now()
	c.Next()
	slog.Info("request", "method", c.Request.Method, "path", c.Request.URL.Path,
		"status", c.Writer.Status(), "duration", time.Since(startedAt))
}

func recoverPanic(c *gin.Context, value any) {
	abortWithError(c, fmt.Errorf("panic: %v\n%s", value, debug.Stack()))
}

func setResponseHeaders(c *gin.Context) {
	c.Header("X-Content-Type-Options", "nosniff")
	c.Header("Cache-Control", "no-store")
}

func abortWithBadRequest(c *gin.Context, err error) {
	abortWithError(c, apperror.New(http.StatusBadRequest, "invalid_input", "%s", err))
}
