package otp

import (
	"fmt"

	"mohar/server/api"
	"mohar/server/internal/apierror"
	"mohar/server/internal/resident"
)

type totpPolicy int

const (
	totpNever totpPolicy = iota
	totpWithToken
	totpAlways
)

type purposeRule struct {
	// action completes "your code to …" in the messages that the resident reads.
	action string
	kinds  resident.IdentifierKinds
	totp   totpPolicy
	// needsUnlockedNumber is false for whatever the holder of a locked number needs to recover.
	needsUnlockedNumber bool
}

var purposeRules = map[api.Purpose]purposeRule{
	api.PurposeDocument:      newServiceRule("download your identity document", totpAlways),
	api.PurposeEkyc:          newServiceRule("download your offline eKYC", totpAlways),
	api.PurposeReprint:       newServiceRule("order a reprint of your card", totpAlways),
	api.PurposeAddressLetter: newServiceRule("request an address validation letter", totpAlways),
	api.PurposeAddressUpdate: newServiceRule("update your address", totpWithToken),

	api.PurposeRegister: {action: "register your profile on a phone", kinds: resident.NumberOnly, totp: totpNever},
	api.PurposeRetrieve: {action: "retrieve your identity number or enrolment ID", totp: totpNever},

	api.PurposeVirtualID:            newProtectionRule("view or regenerate your virtual ID"),
	api.PurposeLockNumber:           newProtectionRule("lock your identity number"),
	api.PurposeUnlockNumber:         newProtectionRule("unlock your identity number"),
	api.PurposeEnableBiometricLock:  newProtectionRule("enable your biometric lock"),
	api.PurposeUnlockBiometrics:     newProtectionRule("unlock your biometrics for 10 minutes"),
	api.PurposeDisableBiometricLock: newProtectionRule("disable your biometric lock"),
}

var errTOTPNotAllowed = apierror.New(api.ErrorCodeTotpNotAllowed, "channel totp is not allowed for this request")

func newServiceRule(action string, totp totpPolicy) purposeRule {
	return purposeRule{action: action, kinds: resident.AnyIdentifier, totp: totp, needsUnlockedNumber: true}
}

func newProtectionRule(action string) purposeRule {
	return purposeRule{action: action, kinds: resident.NumberOrVirtualID, totp: totpWithToken}
}

func (r purposeRule) allowsTOTP(hasToken bool) bool {
	return r.totp == totpAlways || (r.totp == totpWithToken && hasToken)
}

// checkResident returns the reason why the purpose is closed to the resident, if there is one.
func (r purposeRule) checkResident(target resident.Resident) error {
	if err := target.CheckActive(); err != nil {
		return err
	}
	if r.needsUnlockedNumber {
		return target.CheckUnlocked()
	}
	return nil
}

func (r purposeRule) formatCodeText(code string) string {
	return fmt.Sprintf("%s is your Mohar code to %s. It is valid for %.0f minutes. Do not share it with anyone.",
		code, r.action, challengeLifetime.Minutes())
}

func (r purposeRule) formatTOTPNotice() string {
	return fmt.Sprintf("Your Mohar TOTP was used away from your registered phone to %s. "+
		"If this was not you, lock your identity number in the Mohar app.", r.action)
}
