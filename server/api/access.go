package api

import "github.com/getkin/kin-openapi/openapi3"

// Access is what an operation's security requirements demand of the caller.
type Access int

// The values of Access.
const (
	// AccessMember needs a bearer token.
	AccessMember Access = iota
	// AccessConfirmed needs a bearer token and a confirmation.
	AccessConfirmed
	// AccessConditionallyConfirmed needs a bearer token; the handler decides whether it needs a confirmation.
	AccessConditionallyConfirmed
	// AccessPartner needs the partner's signature.
	AccessPartner
	// AccessPublic needs nothing.
	AccessPublic
)

// GetAccess interprets the security requirements of operation.
func GetAccess(document *openapi3.T, operation *openapi3.Operation) Access {
	requirements := document.Security
	if operation.Security != nil {
		requirements = *operation.Security
	}
	countsByScheme := map[string]int{}
	for _, requirement := range requirements {
		for scheme := range requirement {
			countsByScheme[scheme]++
		}
	}

	switch {
	case len(requirements) == 0:
		return AccessPublic
	case countsByScheme["partnerSignature"] > 0:
		return AccessPartner
	case countsByScheme["confirmation"] == len(requirements):
		return AccessConfirmed
	case countsByScheme["confirmation"] > 0:
		return AccessConditionallyConfirmed
	default:
		return AccessMember
	}
}
