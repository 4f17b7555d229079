package partner

import (
	"crypto/hmac"
	"crypto/sha256"
	"fmt"
	"strconv"
	"strings"
	"time"

	"florin/server/internal/apperror"
)

// SignatureHeader carries the result of SignWebhook.
const SignatureHeader = "X-Partner-Signature"

// CodeInvalidSignature reports a webhook that the partner did not sign recently.
const CodeInvalidSignature apperror.Code = "invalid_signature"

const timestampTolerance = 5 * time.Minute

// SignWebhook returns the SignatureHeader value of a webhook. It covers the path, so an event
// cannot be replayed to another webhook.
func SignWebhook(secret, path string, body []byte, signedAt time.Time) string {
	mac := hmac.New(sha256.New, []byte(secret))
	mac.Write(fmt.Appendf(nil, "%d\n%s\n", signedAt.Unix(), path))
	mac.Write(body)
	return fmt.Sprintf("%d:%x", signedAt.Unix(), mac.Sum(nil))
}

// VerifyWebhook checks a SignatureHeader value and that its timestamp is close to now.
func VerifyWebhook(secret, signature, path string, body []byte, now time.Time) error {
	timestamp, _, _ := strings.Cut(signature, ":")
	signedAtSec, err := strconv.ParseInt(timestamp, 10, 64)
	signedAt := time.Unix(signedAtSec, 0)
	if err != nil || !hmac.Equal([]byte(signature), []byte(SignWebhook(secret, path, body, signedAt))) {
		return apperror.Unauthorized(CodeInvalidSignature, "%s does not match the request", SignatureHeader)
	}
	if now.Sub(signedAt).Abs() > timestampTolerance {
		return apperror.Unauthorized(CodeInvalidSignature, "%s timestamp is more than %s from the server's time", SignatureHeader, timestampTolerance)
	}
	return nil
}
