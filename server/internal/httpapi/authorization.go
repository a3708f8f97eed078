package httpapi

import (
	"context"
	"net/http"
	"slices"
	"strings"

	"github.com/gin-gonic/gin"
	lru "github.com/hashicorp/golang-lru/v2"
	"github.com/samber/lo"
	"golang.org/x/time/rate"

	"crewsquare/internal/access"
	"crewsquare/internal/apperror"
	"crewsquare/internal/auth"
)

const (
	accountKey = "account"

	// One sign-in is three requests, and a whole crew may share an address.
	signInBurst             = 600
	signInRequestsPerSecond = 5
	maxTrackedAddressCount  = 10_000
)

// authorize refuses every caller that the operation's x-roles does not list.
func authorize(service *auth.Service) gin.HandlerFunc {
	return func(c *gin.Context) {
		roles := getOperation(c).Roles
		if slices.Contains(roles, "public") {
			return
		}
		account, err := service.Authenticate(c, strings.TrimPrefix(c.GetHeader("Authorization"), "Bearer "))
		if err == nil {
			err = requireRole(account, roles)
		}
		if err != nil {
			abortWithError(c, err)
			return
		}
		renewedToken, err := service.RenewToken(c, account)
		if err != nil {
			abortWithError(c, err)
			return
		}
		c.Header("X-Renewed-Token", renewedToken) // Gin omits an empty header.
		c.Set(accountKey, account)
		if account.Caller != nil {
			c.Request = c.Request.WithContext(access.WithCaller(c.Request.Context(), *account.Caller))
		}
	}
}

func requireRole(account auth.Account, roles []string) error {
	switch {
	case slices.Contains(roles, "account"):
		return nil
	case account.Caller == nil:
		return newNotLinkedError(http.StatusForbidden, account)
	case !slices.Contains(roles, string(account.Caller.Role)):
		return apperror.Forbidden("role %s may not call this operation", account.Caller.Role)
	}
	return nil
}

func newNotLinkedError(status int, account auth.Account) error {
	return apperror.New(status, "account_not_linked", "no active employee has this account's authSubject").
		With("authSubject", account.AuthSubject).With("email", account.Email)
}

func getAccount(ctx context.Context) auth.Account { return ctx.Value(accountKey).(auth.Account) }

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
