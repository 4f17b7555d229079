package otp

import (
	"testing"
	"unicode/utf8"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"florin/server/internal/user"
)

func TestRenderMessage_NamesEveryPurposeWithin160Characters(t *testing.T) {
	for _, language := range []user.Language{user.English, user.French} {
		for purpose := range channelsByPurpose {
			verification := Verification{Request: Request{Purpose: purpose, UserID: new(uuid.New()), Language: language}}

			body := renderMessage(verification, "482913").Body

			assert.NotEmpty(t, actionTexts[language][purpose], purpose)
			assert.LessOrEqual(t, utf8.RuneCountInString(body), 160, body)
		}
	}
}
