package httpapi

import (
	"context"
	"net/http"
	"slices"
	"strings"

	"github.com/gin-gonic/gin"

	"crewsquare/internal/access"
	"crewsquare/internal/apperror"
	"crewsquare/internal/auth"
)

const accountKey = "account"

// authorize refuses every caller that the operation's x-roles does not list.
func authorize(service *auth.Service) gin.HandlerFunc {
	return func(c *gin.Context) {
		roles := getOperation(c).Roles
		if slices.Contains(roles, "public") {
			return
		}
		account, err := service.Authenticate(c.Request.Context(), strings.TrimPrefix(c.GetHeader("Authorization"), "Bearer "))
		if err == nil {
			err = requireRole(account, roles)
		}
		if err != nil {
			abortWithError(c, err)
			return
		}
		renewedToken, err := service.RenewToken(c.Request.Context(), account)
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
