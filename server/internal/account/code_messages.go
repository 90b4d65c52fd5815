package account

import (
	"context"
	"fmt"
	"time"

	"saaf.app/server/api"
	"saaf.app/server/internal/mail"
	"saaf.app/server/internal/sms"
)

const gatewayTimeout = 10 * time.Second

// codeTexts holds the message in each language; %s is the code. An SMS is always in English,
// because it must match the one text that is registered as its DLT template.
var codeTexts = map[api.Language]struct{ subject, body string }{
	api.LanguageEn: {"Your Saaf sign-in code", "%s is your Saaf sign-in code. It is valid for 10 minutes. Do not share it with anyone."},
	api.LanguageHi: {"आपका Saaf साइन-इन कोड", "%s आपका Saaf साइन-इन कोड है। यह 10 मिनट तक मान्य है। इसे किसी को न बताएँ।"},
	api.LanguageKn: {"ನಿಮ್ಮ Saaf ಸೈನ್-ಇನ್ ಕೋಡ್", "%s ನಿಮ್ಮ Saaf ಸೈನ್-ಇನ್ ಕೋಡ್. ಇದು 10 ನಿಮಿಷ ಮಾನ್ಯವಾಗಿರುತ್ತದೆ. ಇದನ್ನು ಯಾರಿಗೂ ಹೇಳಬೇಡಿ."},
	api.LanguageMr: {"तुमचा Saaf साइन-इन कोड", "%s हा तुमचा Saaf साइन-इन कोड आहे. तो 10 मिनिटे वैध आहे. तो कोणालाही सांगू नका."},
	api.LanguageTa: {"உங்கள் Saaf உள்நுழைவுக் குறியீடு", "%s உங்கள் Saaf உள்நுழைவுக் குறியீடு. இது 10 நிமிடங்கள் செல்லுபடியாகும். இதை யாரிடமும் பகிர வேண்டாம்."},
	api.LanguageBn: {"আপনার Saaf সাইন-ইন কোড", "%s আপনার Saaf সাইন-ইন কোড। এটি 10 মিনিট বৈধ থাকবে। এটি কাউকে জানাবেন না।"},
}

func (s *SignInService) deliverCode(ctx context.Context, code issuedCode, language *api.Language) error {
	ctx, cancel := context.WithTimeout(ctx, gatewayTimeout)
	defer cancel()
	text := codeTexts[api.LanguageEn]
	if code.destination.channel == api.OtpChannelSms {
		return s.SMS.Send(ctx, sms.Message{
			To: code.destination.address, Body: fmt.Sprintf(text.body, code.value), Template: sms.TemplateSignIn,
		})
	}
	if language != nil {
		text = codeTexts[*language]
	}
	return s.Mail.Send(ctx, mail.Message{
		To: code.destination.address, Subject: text.subject, Body: fmt.Sprintf(text.body, code.value),
	})
}
