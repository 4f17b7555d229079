package testenv

import (
	"bytes"
	"image"
	"image/png"
	"maps"
	"mime/multipart"
	"net/http"

	"github.com/stretchr/testify/require"

	"florin/server/dev/apiclient"
	"florin/server/dev/devserver"
	"florin/server/dev/inbox"
	"florin/server/internal/httpapi/apigen"
)

// CreateProspect returns a signed-in user who has not started the identity check.
func (e *Env) CreateProspect(options devserver.MemberOptions) *devserver.Member {
	e.t.Helper()
	prospect, err := e.Server.CreateProspect(e.t.Context(), options)
	require.NoError(e.t, err)
	return prospect
}

// GetMe returns the reply to GET /me.
func (e *Env) GetMe(member *devserver.Member) apigen.Me {
	e.t.Helper()
	return Decode[apigen.Me](e.Get(member, "/me"))
}

// GetLatestMessage returns the last e-mail or SMS to recipient, or to anyone if recipient is empty.
func (e *Env) GetLatestMessage(recipient string) inbox.Item {
	e.t.Helper()
	items := e.Inbox.ListItems(recipient)
	require.NotEmpty(e.t, items, "no message to recipient=%q", recipient)
	return items[0]
}

// ListSubjects sends the outbox and returns the subjects of the e-mails to recipient.
func (e *Env) ListSubjects(recipient string) []string {
	e.t.Helper()
	e.RunPeriodicTasks()
	var subjects []string
	for _, item := range e.Inbox.ListItems(recipient) {
		subjects = append(subjects, item.Subject)
	}
	return subjects
}

// SendCode submits a one-time code.
func (e *Env) SendCode(verification apigen.Verification, code string) Response {
	e.t.Helper()
	return e.Send(nil, http.MethodPost, "/otp/verify", apigen.OTPVerifyRequest{VerificationID: verification.ID, Code: code})
}

// SendLatestCode submits the code that the server sent last.
func (e *Env) SendLatestCode(verification apigen.Verification) Response {
	e.t.Helper()
	return e.SendCode(verification, e.GetLatestMessage("").Code)
}

// CompleteVerification submits every code of the verification in response and returns its outcome.
func (e *Env) CompleteVerification(response Response) apigen.VerificationResult {
	e.t.Helper()
	result := apigen.VerificationResult{Next: new(Decode[apigen.Verification](response))}
	for result.Next != nil {
		result = Decode[apigen.VerificationResult](e.SendLatestCode(*result.Next))
	}
	return result
}

// SignUp runs a whole sign-up and returns the prospect.
func (e *Env) SignUp(request apigen.SignUpRequest) *devserver.Member {
	e.t.Helper()
	return toMember(*e.CompleteVerification(e.Send(nil, http.MethodPost, "/signup", request)).Session, request.Password)
}

// SignIn runs a whole sign-in on a device named after its ID, and returns the new session, which has no code key.
func (e *Env) SignIn(member *devserver.Member, deviceID string) *devserver.Member {
	e.t.Helper()
	request := apigen.SignInRequest{Email: member.Email, Password: member.Password, DeviceID: deviceID, DeviceName: &deviceID}
	return toMember(*e.CompleteVerification(e.Send(nil, http.MethodPost, "/signin", request)).Session, member.Password)
}

// ResetPassword runs a whole password reset and returns the new session, which has the code key of member.
func (e *Env) ResetPassword(member *devserver.Member, newPassword string) *devserver.Member {
	e.t.Helper()
	result := e.CompleteVerification(e.Send(nil, http.MethodPost, "/recovery/password", apigen.PasswordResetRequest{Email: member.Email}))
	request := apigen.PasswordReset{ResetToken: *result.ResetToken, NewPassword: newPassword, DeviceID: "reset-device"}
	session := toMember(Decode[apigen.SessionGrant](e.Send(nil, http.MethodPut, "/recovery/password", request)), newPassword)
	session.CodeKey = member.CodeKey
	e.Send(session, http.MethodPost, "/confirmation-keys", apigen.KeyRegistration{EnrollmentToken: session.EnrollmentToken, CodeKey: session.CodeKey}).RequireSuccess()
	return session
}

// SubmitIdentityCheck posts the valid form of a French resident, with changedFields replaced.
func (e *Env) SubmitIdentityCheck(prospect *devserver.Member, changedFields map[string]string) Response {
	e.t.Helper()
	fields := map[string]string{
		"firstName": "Inès", "lastName": "Moreau", "dateOfBirth": "1990-05-17",
		"line1": "3 place Bellecour", "city": "Lyon", "postalCode": "69002",
		"documentType": "passport", "documentCountry": "FR",
		"documentPhoto": e.EncodePhoto(), "selfie": e.EncodePhoto(),
	}
	maps.Copy(fields, changedFields)
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	for name, value := range fields {
		require.NoError(e.t, form.WriteField(name, value))
	}
	require.NoError(e.t, form.Close())
	return e.SendRequest(apiclient.Request{
		Method: http.MethodPost, Path: "/kyc", Body: body.Bytes(), AccessToken: prospect.AccessToken,
		Header: http.Header{"Content-Type": {form.FormDataContentType()}},
	})
}

// EncodePhoto returns a small PNG file without metadata.
func (e *Env) EncodePhoto() string {
	e.t.Helper()
	var file bytes.Buffer
	require.NoError(e.t, png.Encode(&file, image.NewGray(image.Rect(0, 0, 8, 8))))
	return file.String()
}

// ApproveIdentity approves the pending identity check of prospect.
func (e *Env) ApproveIdentity(prospect *devserver.Member) {
	e.t.Helper()
	require.NoError(e.t, e.App.Services.Onboarding.Approve(e.t.Context(), prospect.UserID, "test-operator"))
}

func toMember(grant apigen.SessionGrant, password string) *devserver.Member {
	return &devserver.Member{
		UserID: grant.User.ID, Email: grant.User.Email, Phone: grant.User.Phone, Password: password, ReferralCode: grant.User.ReferralCode,
		AccessToken: grant.AccessToken, RefreshToken: grant.RefreshToken, EnrollmentToken: grant.EnrollmentToken,
	}
}
