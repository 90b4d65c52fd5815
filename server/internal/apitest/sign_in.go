package apitest

import (
	"regexp"

	"github.com/stretchr/testify/require"

	"saaf.app/server/api"
)

var codePattern = regexp.MustCompile(`\d{6}`)

// RequestCode sends POST /auth/otp/request.
func (s *Server) RequestCode(destination string) *Response {
	s.t.Helper()
	return s.NewAnonymousClient().Post("/auth/otp/request", api.OtpRequest{Destination: destination})
}

// VerifyCode sends POST /auth/otp/verify.
func (s *Server) VerifyCode(destination, code string) *Response {
	s.t.Helper()
	return s.NewAnonymousClient().Post("/auth/otp/verify", api.OtpVerification{Destination: destination, Code: code})
}

// ReadCode returns the newest code that was sent to a normalized destination.
func (s *Server) ReadCode(destination string) string {
	s.t.Helper()
	bodyByRecipient := map[string]string{}
	for _, message := range s.SMS.ListMessages() {
		bodyByRecipient[message.To] = message.Body
	}
	for _, message := range s.Mail.ListMessages() {
		bodyByRecipient[message.To] = message.Body
	}
	require.Contains(s.t, bodyByRecipient, destination)
	return codePattern.FindString(bodyByRecipient[destination])
}

// ObtainCode requests a code and returns it.
func (s *Server) ObtainCode(destination string) string {
	s.t.Helper()
	return s.ReadCode(Decode[api.OtpChallenge](s.RequestCode(destination)).Destination)
}

// SignInWithCode requests a code and verifies it.
func (s *Server) SignInWithCode(destination string) api.Session {
	s.t.Helper()
	return Decode[api.Session](s.VerifyCode(destination, s.ObtainCode(destination)))
}
