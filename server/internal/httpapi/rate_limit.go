package httpapi

import (
	"net/http"
	"strings"

	"github.com/gin-gonic/gin"
	lru "github.com/hashicorp/golang-lru/v2"
	"github.com/samber/lo"
	"golang.org/x/time/rate"

	"crewsquare/internal/apperror"
)

const (
	// One sign-in is three requests, and a whole crew may share an address.
	signInBurst             = 600
	signInRequestsPerSecond = 5
	maxTrackedAddressCount  = 10_000
)

func limitSignInRate() gin.HandlerFunc {
	limitersByAddress := lo.Must(lru.New[string, *rate.Limiter](maxTrackedAddressCount))
	return func(c *gin.Context) {
		if !strings.HasPrefix(c.FullPath(), "/auth/") {
			return
		}
		limiter, ok := limitersByAddress.Get(c.ClientIP())
		if !ok {
			limiter = rate.NewLimiter(signInRequestsPerSecond, signInBurst)
			limitersByAddress.Add(c.ClientIP(), limiter)
		}
		if !limiter.Allow() {
			c.Header("Retry-After", "10")
			abortWithError(c, apperror.New(http.StatusTooManyRequests, "rate_limited", "too many sign-in requests from this address"))
		}
	}
}
