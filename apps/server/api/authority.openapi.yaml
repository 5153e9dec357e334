openapi: 3.0.3
info:
  title: Identity authority relay API
  version: 1.0.0
  description: >-
    The API that an identity authority implements for the Mohar server. Every operation is a POST
    with a JSON body, so no identifier appears in a URL. A mutation whose `Idempotency-Key` was
    applied before changes nothing and returns the current state. A rejected mutation does not
    consume its key.
security:
  - relayCredential: []
paths:
  /residents/resolve:
    post:
      operationId: resolveResident
      summary: Resolve an identity number, virtual ID or enrolment ID
      description: Resolves locked and deactivated residents too. An unknown identifier gives `resident_not_found`.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/IdentifierQuery' } } }
      responses:
        '200':
          description: The resident.
          content: { application/json: { schema: { $ref: '#/components/schemas/ResidentSummary' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /residents/match:
    post:
      operationId: matchResident
      summary: Find the active resident with a name and a contact
      description: Names match ignoring case, spaces and punctuation. Email addresses match ignoring case.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/MatchQuery' } } }
      responses:
        '200':
          description: The result, whether or not a resident matches.
          content: { application/json: { schema: { $ref: '#/components/schemas/MatchResult' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /residents/record:
    post:
      operationId: getResident
      summary: Get the full record of an active resident
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ResidentQuery' } } }
      responses:
        '200':
          description: The record.
          content: { application/json: { schema: { $ref: '#/components/schemas/Resident' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /messages/send:
    post:
      operationId: sendSms
      summary: Send an SMS to any mobile number
      parameters: [{ $ref: '#/components/parameters/IdempotencyKey' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SMS' } } }
      responses:
        '204': { description: The message is accepted for delivery. }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /requests/submit:
    post:
      operationId: submitRequest
      summary: Submit a service request
      description: >-
        Gives `number_locked` while the number is locked, unless `identifier` is the virtual ID.
        `document` and `ekyc` complete at once.
      parameters: [{ $ref: '#/components/parameters/IdempotencyKey' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/Submission' } } }
      responses:
        '200':
          description: The request.
          content: { application/json: { schema: { $ref: '#/components/schemas/StatusReport' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /requests/statuses:
    post:
      operationId: getRequestStatuses
      summary: Get the statuses of several requests
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/StatusQuery' } } }
      responses:
        '200':
          description: One report for each known request; unknown numbers are omitted.
          content: { application/json: { schema: { $ref: '#/components/schemas/StatusList' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /virtual-ids/current:
    post:
      operationId: getVirtualId
      summary: Get the current virtual ID
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ResidentQuery' } } }
      responses:
        '200':
          description: The virtual ID.
          content: { application/json: { schema: { $ref: '#/components/schemas/VirtualIDResult' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /virtual-ids/regenerate:
    post:
      operationId: regenerateVirtualId
      summary: Replace the virtual ID; the previous one stops resolving
      parameters: [{ $ref: '#/components/parameters/IdempotencyKey' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/VirtualIDChange' } } }
      responses:
        '200':
          description: The virtual ID.
          content: { application/json: { schema: { $ref: '#/components/schemas/VirtualIDResult' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /locks/number:
    post:
      operationId: changeNumberLock
      summary: Lock or unlock the identity number
      description: >-
        Locking needs the current `virtualId`, or gives `invalid_virtual_id`. Asking for the current
        state gives `invalid_lock_transition`.
      parameters: [{ $ref: '#/components/parameters/IdempotencyKey' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/NumberLockChange' } } }
      responses:
        '200':
          description: The locks after the change.
          content: { application/json: { schema: { $ref: '#/components/schemas/Locks' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /locks/biometric:
    post:
      operationId: changeBiometricLock
      summary: Change the biometric lock
      description: >-
        `enable` needs `disabled`. `temporaryUnlock` needs `locked` and lasts 10 minutes. `disable`
        needs `locked` or `tempUnlocked`. Any other state gives `invalid_lock_transition`.
      parameters: [{ $ref: '#/components/parameters/IdempotencyKey' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/BiometricLockChange' } } }
      responses:
        '200':
          description: The locks after the change.
          content: { application/json: { schema: { $ref: '#/components/schemas/Locks' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /authentications/record:
    post:
      operationId: recordAuthentication
      summary: Record an authentication that no other mutation carries
      description: The authority derives the agency from the bearer credential.
      parameters: [{ $ref: '#/components/parameters/IdempotencyKey' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/AuthenticationAttempt' } } }
      responses:
        '204': { description: The authentication is recorded. }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /authentications/list:
    post:
      operationId: listAuthentications
      summary: List the latest authentications by every agency
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ResidentQuery' } } }
      responses:
        '200':
          description: The authentications, newest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/AuthenticationList' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /centres/list:
    post:
      operationId: listCentres
      summary: List one page of enrolment centres
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CentreQuery' } } }
      responses:
        '200':
          description: The page.
          content: { application/json: { schema: { $ref: '#/components/schemas/CentrePage' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
components:
  securitySchemes:
    relayCredential: { type: http, scheme: bearer }
  parameters:
    IdempotencyKey:
      name: Idempotency-Key
      in: header
      required: true
      description: Unique among the calls of one operation.
      schema: { type: string, minLength: 1, maxLength: 128 }
  responses:
    ErrorResponse:
      description: A coded error with a 4xx or 5xx status.
      content: { application/json: { schema: { $ref: '#/components/schemas/ErrorBody' } } }
  schemas:
    ErrorCode:
      type: string
      enum:
        - invalid_request
        - invalid_credential
        - resident_not_found
        - resident_deactivated
        - number_locked
        - invalid_virtual_id
        - invalid_lock_transition
        - internal_error
    ErrorBody:
      type: object
      required: [code]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
    IdentifierKind:
      type: string
      enum: [identityNumber, virtualId, enrolmentId]
    ResidentStatus:
      type: string
      enum: [active, deactivated]
    Gender:
      type: string
      enum: [M, F, T]
    NumberLock:
      type: string
      enum: [unlocked, locked]
    BioLock:
      type: string
      enum: [disabled, locked, tempUnlocked]
    BiometricLockAction:
      type: string
      enum: [enable, temporaryUnlock, disable]
    ServiceType:
      type: string
      enum: [document, ekyc, reprint, addressLetter, addressUpdate]
    RequestStatus:
      type: string
      enum: [submitted, inProcess, completed, rejected]
    RejectionReason:
      type: string
      enum: [addressIncomplete, addressNotVerified, duplicateRequest, other]
    AuthenticationMethod:
      description: On a mutation, it records a successful authentication together with the change.
      type: string
      enum: [otp, totp, fingerprint, iris, face, demographic]
    AuthenticationResult:
      type: string
      enum: [success, failure, blocked]
    CentreService:
      type: string
      enum: [enrol, update]
    IdentifierQuery:
      type: object
      required: [identifier]
      properties:
        identifier: { type: string, pattern: '^([0-9]{12}|[0-9]{16}|[0-9]{28})$' }
    ResidentQuery:
      type: object
      required: [residentId]
      properties:
        residentId: { type: string }
    MatchQuery:
      type: object
      required: [name, contact]
      properties:
        name: { type: string }
        contact: { type: string, description: A 10-digit mobile number or an email address. }
    MatchResult:
      type: object
      required: [isMatch]
      properties:
        isMatch: { type: boolean }
        residentId: { type: string, description: Present when `isMatch` is true. }
    Locks:
      type: object
      required: [numberLock, bioLock]
      properties:
        numberLock: { $ref: '#/components/schemas/NumberLock' }
        bioLock: { $ref: '#/components/schemas/BioLock' }
        bioTempUntil:
          description: Present while `bioLock` is `tempUnlocked`.
          type: string
          format: date-time
          x-go-type-skip-optional-pointer: false
    ResidentSummary:
      type: object
      required: [residentId, identifierKind, status, ageBand, state, locks]
      properties:
        residentId: { type: string, minLength: 1, maxLength: 128, description: Opaque and the same for every identifier of a resident. }
        identifierKind: { $ref: '#/components/schemas/IdentifierKind' }
        status: { $ref: '#/components/schemas/ResidentStatus' }
        mobile: { type: string, pattern: '^[6-9][0-9]{9}$' }
        email: { type: string }
        ageBand: { type: string, pattern: '^[0-9]{1,3}-[0-9]{1,3}$', description: A ten-year range such as `30-40`. }
        state: { type: string }
        locks: { $ref: '#/components/schemas/Locks' }
    Address:
      description: The fields of the offline eKYC `Poa` element.
      type: object
      required: [state, pinCode]
      properties:
        careOf: { type: string }
        house: { type: string }
        street: { type: string }
        landmark: { type: string }
        locality: { type: string }
        town: { type: string }
        postOffice: { type: string }
        subDistrict: { type: string }
        district: { type: string }
        state: { type: string }
        pinCode: { type: string, pattern: '^[1-9][0-9]{5}$' }
    Resident:
      type: object
      required: [residentId, identityNumber, enrolmentId, name, dob, gender, address, photo, locks]
      properties:
        residentId: { type: string }
        identityNumber: { type: string, pattern: '^[2-9][0-9]{11}$' }
        enrolmentId: { type: string, pattern: '^[0-9]{28}$' }
        name: { type: string, minLength: 1 }
        dob: { type: string, pattern: '^[0-9]{4}(-[0-9]{2}-[0-9]{2})?$', description: '`YYYY-MM-DD` or `YYYY`.' }
        gender: { $ref: '#/components/schemas/Gender' }
        address: { $ref: '#/components/schemas/Address' }
        photo: { type: string, format: byte, description: A JPEG file of at most 2000 pixels a side. }
        mobile: { type: string, pattern: '^[6-9][0-9]{9}$' }
        email: { type: string }
        locks: { $ref: '#/components/schemas/Locks' }
    SMS:
      type: object
      required: [mobile, text]
      properties:
        mobile: { type: string, pattern: '^[6-9][0-9]{9}$' }
        text: { type: string, minLength: 1, maxLength: 480 }
    Submission:
      description: '`addressUpdate` needs `addressLines` and `pinCode`.'
      type: object
      required: [identifier, type]
      properties:
        identifier: { type: string, description: 'The identity number, virtual ID or enrolment ID that the user entered.' }
        type: { $ref: '#/components/schemas/ServiceType' }
        addressLines: { type: array, minItems: 1, maxItems: 4, items: { type: string } }
        pinCode: { type: string, pattern: '^[1-9][0-9]{5}$' }
        authenticationMethod: { $ref: '#/components/schemas/AuthenticationMethod' }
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
        requestNumber: { type: string, pattern: '^[A-Z2-7]{16}$', description: Random Base32 characters. }
        type: { $ref: '#/components/schemas/ServiceType' }
        status: { $ref: '#/components/schemas/RequestStatus' }
        history: { type: array, minItems: 1, description: Oldest first., items: { $ref: '#/components/schemas/StatusChange' } }
        rejectionReason: { $ref: '#/components/schemas/RejectionReason' }
    StatusQuery:
      type: object
      required: [requestNumbers]
      properties:
        requestNumbers: { type: array, maxItems: 500, items: { type: string } }
    StatusList:
      type: object
      required: [reports]
      properties:
        reports: { type: array, items: { $ref: '#/components/schemas/StatusReport' } }
    VirtualIDChange:
      type: object
      required: [residentId]
      properties:
        residentId: { type: string }
        authenticationMethod: { $ref: '#/components/schemas/AuthenticationMethod' }
    VirtualIDResult:
      type: object
      required: [virtualId]
      properties:
        virtualId: { type: string, pattern: '^[0-9]{16}$' }
    NumberLockChange:
      type: object
      required: [residentId, numberLock]
      properties:
        residentId: { type: string }
        numberLock: { $ref: '#/components/schemas/NumberLock' }
        virtualId: { type: string }
        authenticationMethod: { $ref: '#/components/schemas/AuthenticationMethod' }
    BiometricLockChange:
      type: object
      required: [residentId, action]
      properties:
        residentId: { type: string }
        action: { $ref: '#/components/schemas/BiometricLockAction' }
        authenticationMethod: { $ref: '#/components/schemas/AuthenticationMethod' }
    AuthenticationAttempt:
      type: object
      required: [residentId, method, result]
      properties:
        residentId: { type: string }
        method: { $ref: '#/components/schemas/AuthenticationMethod' }
        result: { $ref: '#/components/schemas/AuthenticationResult' }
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
      type: object
      required: [authentications]
      properties:
        authentications: { type: array, maxItems: 50, items: { $ref: '#/components/schemas/Authentication' } }
    Centre:
      type: object
      required: [id, name, lat, lon, pin, services]
      properties:
        id: { type: string }
        name: { type: string }
        lat: { type: number, format: double, minimum: -90, maximum: 90 }
        lon: { type: number, format: double, minimum: -180, maximum: 180 }
        pin: { type: string, pattern: '^[1-9][0-9]{5}$' }
        services: { type: array, items: { $ref: '#/components/schemas/CentreService' } }
    CentreQuery:
      type: object
      properties:
        cursor: { type: string, description: The `nextCursor` of the previous page; absent for the first page. }
    CentrePage:
      type: object
      required: [centres]
      properties:
        centres: { type: array, maxItems: 2000, items: { $ref: '#/components/schemas/Centre' } }
        nextCursor: { type: string, description: Absent on the last page. }
