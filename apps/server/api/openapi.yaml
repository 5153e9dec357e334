openapi: 3.0.3
info:
  title: Mohar API
  version: 1.0.0
  description: The API between the Mohar app and its server.
paths:
  /healthz:
    get:
      operationId: getHealth
      summary: Report whether the server can serve requests
      responses:
        '200':
          description: The server is healthy.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /captcha:
    get:
      operationId: createCaptcha
      summary: Create a single-use captcha
      responses:
        '200':
          description: The captcha.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Captcha' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /captcha/{captchaId}/audio:
    get:
      operationId: getCaptchaAudio
      summary: Speak the digits of a captcha in English
      parameters:
        - { name: captchaId, in: path, required: true, schema: { $ref: '#/components/schemas/OpaqueId' } }
      responses:
        '200':
          description: A WAV file.
          content:
            audio/wav:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /otp:
    post:
      operationId: createChallenge
      summary: Start a one-time-code challenge
      description: >-
        Needs `captcha` or the resident's token. Purpose `retrieve` takes `name` and `contact`
        in place of `residentIdentifier`.
      security: [{}, { identityToken: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ChallengeRequest' }
      responses:
        '200':
          description: The challenge.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Challenge' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /otp/{challengeId}/resend:
    post:
      operationId: resendChallenge
      summary: Send a new code for a challenge
      security: [{}, { identityToken: [] }]
      parameters:
        - { name: challengeId, in: path, required: true, schema: { $ref: '#/components/schemas/OpaqueId' } }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ResendRequest' }
      responses:
        '200':
          description: The challenge with its new times.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Challenge' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /service/{type}:
    post:
      operationId: runService
      summary: Run a dashboard service
      security: [{}, { identityToken: [] }]
      parameters:
        - { name: type, in: path, required: true, schema: { $ref: '#/components/schemas/ServiceType' } }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ServiceRequest' }
      responses:
        '200':
          description: A receipt, or the protected file for `document` and `ekyc`.
          headers:
            X-Request-Number:
              required: true
              schema: { $ref: '#/components/schemas/RequestNumber' }
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ServiceReceipt' }
            application/pdf:
              schema: { type: string, format: binary }
            application/zip:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /verify:
    post:
      operationId: verifyResident
      summary: Verify a number, and optionally a contact
      security: [{}, { identityToken: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VerificationRequest' }
      responses:
        '200':
          description: The result. An unknown number is `notFound`, not an error.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Verification' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /retrieve:
    post:
      operationId: retrieveIdentifier
      summary: Send a lost number or enrolment ID to the registered contact
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RetrievalRequest' }
      responses:
        '200':
          description: The receipt, which never holds the identifier.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RetrievalReceipt' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /status/{requestNumber}:
    get:
      operationId: getRequestStatus
      summary: Get the status of a request
      parameters:
        - { name: requestNumber, in: path, required: true, schema: { $ref: '#/components/schemas/RequestNumber' } }
      responses:
        '200':
          description: The status.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StatusReport' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /events:
    get:
      operationId: openEventStream
      summary: Receive status changes over a WebSocket
      description: >-
        The client sends an `EventSubscription`, which replaces its previous one. The server sends a
        `StatusReport` for each known request at once, and again whenever its status changes.
      responses:
        '101':
          description: The connection is now a WebSocket.
        default: { $ref: '#/components/responses/ErrorResponse' }
  /profile/register:
    post:
      operationId: registerProfile
      summary: Register a phone for a resident and revoke the previous registration
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RegistrationRequest' }
      responses:
        '200':
          description: The registration.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Registration' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /session:
    post:
      operationId: createSession
      summary: Exchange a device secret for an identity token
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SessionRequest' }
      responses:
        '200':
          description: A token that is valid for 15 minutes.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /profile/refresh:
    post:
      operationId: refreshProfile
      summary: Get the current profile and rotate the TOTP seed
      security: [{ identityToken: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RefreshRequest' }
      responses:
        '200':
          description: The current profile.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ProfileRefresh' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /profile:
    delete:
      operationId: revokeRegistration
      summary: Revoke the registration of the token
      security: [{ identityToken: [] }]
      responses:
        '204':
          description: The registration is revoked.
        default: { $ref: '#/components/responses/ErrorResponse' }
  /virtual-id:
    post:
      operationId: getVirtualId
      summary: Get or regenerate the virtual ID
      description: >-
        Needs the resident's token, or `challengeId` and `otp`.
      security: [{}, { identityToken: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VirtualIdRequest' }
      responses:
        '200':
          description: The current virtual ID.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/VirtualIdResult' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /lock:
    post:
      operationId: lockNumber
      summary: Lock the identity number
      security: [{}, { identityToken: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/LockRequest' }
      responses:
        '200':
          description: The new state.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NumberLockResult' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /unlock:
    post:
      operationId: unlockNumber
      summary: Unlock the identity number
      security: [{}, { identityToken: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Credentials' }
      responses:
        '200':
          description: The new state.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NumberLockResult' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /biometric-lock:
    post:
      operationId: changeBiometricLock
      summary: Change the biometric lock
      security: [{}, { identityToken: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BiometricLockRequest' }
      responses:
        '200':
          description: The new state.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BiometricLockResult' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /authentication-history:
    post:
      operationId: listAuthentications
      summary: List the latest uses of the identity
      security: [{ identityToken: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/HistoryRequest' }
      responses:
        '200':
          description: At most 50 authentications, newest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AuthenticationList' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /share:
    post:
      operationId: createShareFile
      summary: Build a protected QR or eKYC file
      security: [{ identityToken: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ShareRequest' }
      responses:
        '200':
          description: An AES-256 ZIP file.
          content:
            application/zip:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /centres:
    get:
      operationId: searchCentres
      summary: Find enrolment centres
      description: >-
        Needs `lat` and `lon`, or `pin`. A search by `pin` lists the exact code first, then the
        codes that share its longest prefix.
      parameters:
        - { name: lat, in: query, schema: { type: number, format: double, minimum: -90, maximum: 90 } }
        - { name: lon, in: query, schema: { type: number, format: double, minimum: -180, maximum: 180 } }
        - { name: pin, in: query, schema: { $ref: '#/components/schemas/PinCode' } }
        - { name: name, in: query, schema: { type: string, maxLength: 60 } }
      responses:
        '200':
          description: At most 50 centres, nearest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CentreList' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /keys:
    get:
      operationId: getTrustedKeys
      summary: List the public keys that verify QR codes
      responses:
        '200':
          description: Current and retired keys.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/JwkSet' }
        default: { $ref: '#/components/responses/ErrorResponse' }
components:
  securitySchemes:
    identityToken: { type: http, scheme: bearer, bearerFormat: JWT }
  responses:
    ErrorResponse:
      description: A coded error. Status 429 carries `Retry-After`.
      headers:
        Retry-After:
          description: Seconds until the request can succeed.
          schema: { type: integer }
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
  schemas:
    ErrorCode:
      type: string
      enum:
        - invalid_request
        - request_too_large
        - not_found
        - invalid_number
        - number_not_found
        - number_deactivated
        - no_registered_mobile
        - invalid_captcha
        - invalid_otp
        - otp_expired
        - otp_blocked
        - totp_consumed
        - totp_not_allowed
        - rate_limited
        - number_locked
        - mobile_mismatch
        - invalid_token
        - registration_revoked
        - invalid_virtual_id
        - invalid_lock_transition
        - preset_unavailable
        - request_not_found
        - authority_unavailable
        - mail_unavailable
        - service_unavailable
        - internal_error
    Error:
      type: object
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message: { type: string, description: 'Technical English for logs; clients translate `code`.' }
    Health:
      type: object
      required: [status]
      properties:
        status: { type: string, enum: [ok] }
    OpaqueId:
      type: string
      minLength: 1
      maxLength: 64
    ResidentIdentifier:
      description: A 12-digit identity number or a 16-digit virtual ID (both with a Verhoeff check digit), or a 28-digit enrolment ID. Any other value gives `invalid_number`.
      type: string
    VirtualId:
      type: string
      pattern: '^[0-9]{16}$'
    Otp:
      type: string
      pattern: '^[0-9]{6}$'
    PinCode:
      type: string
      pattern: '^[1-9][0-9]{5}$'
    ShareCode:
      type: string
      pattern: '^[A-Za-z0-9]{4}$'
    RequestNumber:
      type: string
      pattern: '^[A-Z2-7]{16}$'
    ResidentName:
      type: string
      pattern: '^[A-Za-z0-9 ,./#-]+$'
      maxLength: 100
    AddressLine:
      type: string
      pattern: '^[A-Za-z0-9 ,./#-]+$'
      maxLength: 60
    Contact:
      description: A 10-digit mobile number or an email address.
      type: string
      pattern: '^([6-9][0-9]{9}|[A-Za-z0-9._+-]+@[A-Za-z0-9-]+(\.[A-Za-z0-9-]+)+)$'
      maxLength: 254
    ServiceType:
      type: string
      enum: [document, ekyc, reprint, addressLetter, addressUpdate]
    Purpose:
      type: string
      enum:
        - document
        - ekyc
        - reprint
        - addressLetter
        - addressUpdate
        - register
        - retrieve
        - virtualId
        - lockNumber
        - unlockNumber
        - enableBiometricLock
        - unlockBiometrics
        - disableBiometricLock
    Channel:
      description: The default is `sms`.
      type: string
      enum: [sms, totp]
    RequestStatus:
      type: string
      enum: [submitted, inProcess, completed, rejected]
    RejectionReason:
      type: string
      enum: [addressIncomplete, addressNotVerified, duplicateRequest, other]
    NumberLock:
      type: string
      enum: [unlocked, locked]
    BioLock:
      type: string
      enum: [disabled, locked, tempUnlocked]
    BiometricLockAction:
      type: string
      enum: [enable, temporaryUnlock, disable]
    Gender:
      type: string
      enum: [M, F, T]
    IdentifierType:
      type: string
      enum: [identityNumber, enrolmentId]
    DisclosurePreset:
      type: string
      enum: [full, nameAndPhoto, ageOver18]
    ShareKind:
      type: string
      enum: [qr, ekyc]
    VerificationStatus:
      type: string
      enum: [active, deactivated, notFound]
    AuthenticationMethod:
      type: string
      enum: [otp, totp, fingerprint, iris, face, demographic]
    AuthenticationResult:
      description: A lock stopped an attempt that is `blocked`.
      type: string
      enum: [success, failure, blocked]
    CentreService:
      type: string
      enum: [enrol, update]
    Captcha:
      type: object
      required: [captchaId, image]
      properties:
        captchaId: { $ref: '#/components/schemas/OpaqueId' }
        image: { type: string, description: 'A PNG data URI that shows six digits.' }
    CaptchaSolution:
      type: object
      required: [id, answer]
      properties:
        id: { $ref: '#/components/schemas/OpaqueId' }
        answer: { type: string, maxLength: 16 }
    ChallengeRequest:
      type: object
      required: [purpose]
      properties:
        purpose: { $ref: '#/components/schemas/Purpose' }
        residentIdentifier: { $ref: '#/components/schemas/ResidentIdentifier' }
        channel: { $ref: '#/components/schemas/Channel' }
        captcha: { $ref: '#/components/schemas/CaptchaSolution' }
        name: { $ref: '#/components/schemas/ResidentName' }
        contact: { $ref: '#/components/schemas/Contact' }
    ResendRequest:
      type: object
      properties:
        residentIdentifier: { $ref: '#/components/schemas/ResidentIdentifier' }
        name: { $ref: '#/components/schemas/ResidentName' }
        contact: { $ref: '#/components/schemas/Contact' }
    Challenge:
      type: object
      required: [challengeId, destinationMasked, expiresAt, resendAt]
      properties:
        challengeId: { $ref: '#/components/schemas/OpaqueId' }
        destinationMasked: { type: string, description: '`XXXXXX3210` or `mXXXX@example.org`; empty for channel `totp`.' }
        expiresAt: { type: string, format: date-time }
        resendAt: { type: string, format: date-time }
    Credentials:
      type: object
      required: [residentIdentifier, challengeId, otp]
      properties:
        residentIdentifier: { $ref: '#/components/schemas/ResidentIdentifier' }
        challengeId: { $ref: '#/components/schemas/OpaqueId' }
        otp: { $ref: '#/components/schemas/Otp' }
    ServiceRequest:
      description: '`document` and `ekyc` need `shareCode`; `addressUpdate` needs `addressLines` and `pinCode`.'
      type: object
      required: [residentIdentifier, challengeId, otp]
      properties:
        residentIdentifier: { $ref: '#/components/schemas/ResidentIdentifier' }
        challengeId: { $ref: '#/components/schemas/OpaqueId' }
        otp: { $ref: '#/components/schemas/Otp' }
        shareCode: { $ref: '#/components/schemas/ShareCode' }
        isMasked: { type: boolean, description: 'For `document`; the default is true.' }
        addressLines: { type: array, minItems: 1, maxItems: 4, items: { $ref: '#/components/schemas/AddressLine' } }
        pinCode: { $ref: '#/components/schemas/PinCode' }
    ServiceReceipt:
      type: object
      required: [requestNumber, status]
      properties:
        requestNumber: { $ref: '#/components/schemas/RequestNumber' }
        status: { $ref: '#/components/schemas/RequestStatus' }
    VerificationRequest:
      type: object
      required: [residentIdentifier]
      properties:
        residentIdentifier: { $ref: '#/components/schemas/ResidentIdentifier' }
        captcha: { $ref: '#/components/schemas/CaptchaSolution' }
        contact: { $ref: '#/components/schemas/Contact' }
    Verification:
      type: object
      required: [status]
      properties:
        status: { $ref: '#/components/schemas/VerificationStatus' }
        ageBand: { type: string, description: 'A ten-year range such as `30-40`.' }
        state: { type: string }
        mobileMasked: { type: string }
        contactMatches: { type: boolean }
    RetrievalRequest:
      type: object
      required: [name, contact, identifierType, challengeId, otp]
      properties:
        name: { $ref: '#/components/schemas/ResidentName' }
        contact: { $ref: '#/components/schemas/Contact' }
        identifierType: { $ref: '#/components/schemas/IdentifierType' }
        challengeId: { $ref: '#/components/schemas/OpaqueId' }
        otp: { $ref: '#/components/schemas/Otp' }
    RetrievalReceipt:
      type: object
      required: [destinationMasked]
      properties:
        destinationMasked: { type: string }
    StatusChange:
      type: object
      required: [status, changedAt]
      properties:
        status: { $ref: '#/components/schemas/RequestStatus' }
        changedAt: { type: string, format: date-time }
    StatusReport:
      type: object
      required: [requestNumber, type, status, history]
      properties:
        requestNumber: { $ref: '#/components/schemas/RequestNumber' }
        type: { $ref: '#/components/schemas/ServiceType' }
        status: { $ref: '#/components/schemas/RequestStatus' }
        history: { type: array, description: Oldest first., items: { $ref: '#/components/schemas/StatusChange' } }
        rejectionReason: { $ref: '#/components/schemas/RejectionReason' }
    EventSubscription:
      type: object
      required: [requestNumbers]
      properties:
        requestNumbers: { type: array, maxItems: 50, items: { $ref: '#/components/schemas/RequestNumber' } }
    Profile:
      type: object
      required: [maskedNumber, name, dob, gender, address, photo, mobileMasked, numberLock, bioLock]
      properties:
        maskedNumber: { type: string, description: 'Such as `XXXXXXXX4821`.' }
        name: { type: string }
        dob: { type: string, description: '`YYYY-MM-DD` or `YYYY`.' }
        gender: { $ref: '#/components/schemas/Gender' }
        address: { type: string }
        photo: { type: string, format: byte, description: A JPEG file. }
        mobileMasked: { type: string, description: 'Such as `XXXXXX3210`.' }
        numberLock: { $ref: '#/components/schemas/NumberLock' }
        bioLock: { $ref: '#/components/schemas/BioLock' }
        bioTempUntil: { type: string, format: date-time }
    QrCodes:
      description: Separately signed Claim 169 payloads in Base45.
      type: object
      required: [full, nameAndPhoto]
      properties:
        full: { type: string }
        nameAndPhoto: { type: string }
        ageOver18: { type: string, description: 'Absent for a resident under 18.' }
    RegistrationRequest:
      type: object
      required: [residentIdentifier, challengeId, otp]
      properties:
        residentIdentifier: { $ref: '#/components/schemas/ResidentIdentifier' }
        challengeId: { $ref: '#/components/schemas/OpaqueId' }
        otp: { $ref: '#/components/schemas/Otp' }
        expectedMobileHmac: { type: string, maxLength: 128 }
    Registration:
      type: object
      required: [profile, totpSeed, seedVersion, qrCodes, mobileHmac, registrationId, deviceSecret]
      properties:
        profile: { $ref: '#/components/schemas/Profile' }
        totpSeed: { type: string, description: 'Base32.' }
        seedVersion: { type: integer }
        qrCodes: { $ref: '#/components/schemas/QrCodes' }
        mobileHmac: { type: string }
        registrationId: { $ref: '#/components/schemas/OpaqueId' }
        deviceSecret: { type: string }
    SessionRequest:
      type: object
      required: [registrationId, deviceSecret]
      properties:
        registrationId: { $ref: '#/components/schemas/OpaqueId' }
        deviceSecret: { type: string, minLength: 1, maxLength: 72 }
    Session:
      type: object
      required: [identityToken]
      properties:
        identityToken: { type: string }
    RefreshRequest:
      type: object
      required: [residentIdentifier, deviceSecret, seedVersion]
      properties:
        residentIdentifier: { $ref: '#/components/schemas/ResidentIdentifier' }
        deviceSecret: { type: string, minLength: 1, maxLength: 72 }
        seedVersion: { type: integer, minimum: 1 }
    ProfileRefresh:
      type: object
      required: [profile, totpSeed, seedVersion, qrCodes]
      properties:
        profile: { $ref: '#/components/schemas/Profile' }
        totpSeed: { type: string, description: 'Base32.' }
        seedVersion: { type: integer }
        qrCodes: { $ref: '#/components/schemas/QrCodes' }
    VirtualIdRequest:
      type: object
      required: [residentIdentifier]
      properties:
        residentIdentifier: { $ref: '#/components/schemas/ResidentIdentifier' }
        challengeId: { $ref: '#/components/schemas/OpaqueId' }
        otp: { $ref: '#/components/schemas/Otp' }
        regenerate: { type: boolean }
    VirtualIdResult:
      type: object
      required: [virtualId]
      properties:
        virtualId: { $ref: '#/components/schemas/VirtualId' }
    LockRequest:
      type: object
      required: [residentIdentifier, challengeId, otp, virtualId]
      properties:
        residentIdentifier: { $ref: '#/components/schemas/ResidentIdentifier' }
        challengeId: { $ref: '#/components/schemas/OpaqueId' }
        otp: { $ref: '#/components/schemas/Otp' }
        virtualId: { $ref: '#/components/schemas/VirtualId' }
    NumberLockResult:
      type: object
      required: [numberLock]
      properties:
        numberLock: { $ref: '#/components/schemas/NumberLock' }
    BiometricLockRequest:
      type: object
      required: [residentIdentifier, challengeId, otp, action]
      properties:
        residentIdentifier: { $ref: '#/components/schemas/ResidentIdentifier' }
        challengeId: { $ref: '#/components/schemas/OpaqueId' }
        otp: { $ref: '#/components/schemas/Otp' }
        action: { $ref: '#/components/schemas/BiometricLockAction' }
    BiometricLockResult:
      type: object
      required: [bioLock]
      properties:
        bioLock: { $ref: '#/components/schemas/BioLock' }
        bioTempUntil: { type: string, format: date-time }
    HistoryRequest:
      type: object
      required: [residentIdentifier]
      properties:
        residentIdentifier: { $ref: '#/components/schemas/ResidentIdentifier' }
    Authentication:
      type: object
      required: [id, occurredAt, agency, method, result]
      properties:
        id: { type: string }
        occurredAt: { type: string, format: date-time }
        agency: { type: string }
        method: { $ref: '#/components/schemas/AuthenticationMethod' }
        result: { $ref: '#/components/schemas/AuthenticationResult' }
    AuthenticationList:
      type: array
      items: { $ref: '#/components/schemas/Authentication' }
    ShareRequest:
      description: The default `disclosurePreset` is `nameAndPhoto`.
      type: object
      required: [residentIdentifier, kind, shareCode]
      properties:
        residentIdentifier: { $ref: '#/components/schemas/ResidentIdentifier' }
        kind: { $ref: '#/components/schemas/ShareKind' }
        shareCode: { $ref: '#/components/schemas/ShareCode' }
        disclosurePreset: { $ref: '#/components/schemas/DisclosurePreset' }
    Centre:
      type: object
      required: [id, name, lat, lon, pin, services]
      properties:
        id: { type: string }
        name: { type: string }
        lat: { type: number, format: double }
        lon: { type: number, format: double }
        pin: { $ref: '#/components/schemas/PinCode' }
        services: { type: array, items: { $ref: '#/components/schemas/CentreService' } }
    CentreList:
      type: array
      items: { $ref: '#/components/schemas/Centre' }
    Jwk:
      description: An Ed25519 key (`OKP`) for Claim 169 codes, or an `RSA` key for printed cards. A Claim 169 `kid` is the UTF-8 bytes of this `kid`.
      type: object
      required: [kty]
      properties:
        kty: { type: string }
        kid: { type: string }
        alg: { type: string }
        use: { type: string }
        crv: { type: string }
        x: { type: string }
        n: { type: string }
        e: { type: string }
    JwkSet:
      type: object
      required: [keys]
      properties:
        keys: { type: array, items: { $ref: '#/components/schemas/Jwk' } }
