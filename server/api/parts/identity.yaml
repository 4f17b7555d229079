paths:
  /signup:
    post:
      operationId: signUp
      tags: [auth]
      summary: Start a sign-up and send the SMS code
      description: The user is created when the last code is verified. The reply is the same whether or not the contacts belong to an account.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignUpRequest' }
      responses:
        '200':
          description: The first step of the verification.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Verification' }
        default: { $ref: '#/components/responses/Error' }
  /signin:
    post:
      operationId: signIn
      tags: [auth]
      summary: Check the password and send the SMS code
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignInRequest' }
      responses:
        '200':
          description: The first step of the verification.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Verification' }
        default: { $ref: '#/components/responses/Error' }
  /otp/verify:
    post:
      operationId: verifyOtp
      tags: [auth]
      summary: Check the code of the current step
      description: A correct code sends the code of the next step, or completes the purpose of the verification.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/OtpVerifyRequest' }
      responses:
        '200':
          description: The next step, or the outcome.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/VerificationResult' }
        default: { $ref: '#/components/responses/Error' }
  /otp/resend:
    post:
      operationId: resendOtp
      tags: [auth]
      summary: Replace the code of the current step and send it
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/OtpResendRequest' }
      responses:
        '200':
          description: The current step.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Verification' }
        default: { $ref: '#/components/responses/Error' }
  /otp/destination:
    put:
      operationId: changeOtpDestination
      tags: [auth]
      summary: Correct the phone number or e-mail address that a sign-up is verifying
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/OtpDestinationRequest' }
      responses:
        '200':
          description: The current step.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Verification' }
        default: { $ref: '#/components/responses/Error' }
  /tokens/refresh:
    post:
      operationId: refreshTokens
      tags: [auth]
      summary: Exchange a refresh token for a new pair
      description: The previous refresh token works once more, in case its reply was lost. Any other reuse revokes the session.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RefreshRequest' }
      responses:
        '200':
          description: The new tokens.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TokenPair' }
        default: { $ref: '#/components/responses/Error' }
  /signout:
    post:
      operationId: signOut
      tags: [auth]
      summary: Revoke the current session
      responses:
        '204':
          description: The session is revoked.
        default: { $ref: '#/components/responses/Error' }
  /confirmation-keys:
    post:
      operationId: registerConfirmationKeys
      tags: [confirmation-keys]
      summary: Register the session's first confirmation keys
      description: Repeating the request with the same code key changes nothing.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/KeyRegistration' }
      responses:
        '204':
          description: The keys are registered.
        default: { $ref: '#/components/responses/Error' }
  /confirmation-keys/enrollment:
    post:
      operationId: startEnrollment
      tags: [confirmation-keys]
      summary: Send an SMS code that replaces an expired enrollment token
      responses:
        '200':
          description: The only step of the verification.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Verification' }
        default: { $ref: '#/components/responses/Error' }
  /confirmation-keys/code:
    put:
      operationId: changeCodeKey
      tags: [confirmation-keys]
      summary: Replace the code key
      security: [{ bearerAuth: [], confirmation: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CodeKeyChange' }
      responses:
        '204':
          description: The key is replaced.
        default: { $ref: '#/components/responses/Error' }
  /confirmation-keys/biometric:
    put:
      operationId: setBiometricKey
      tags: [confirmation-keys]
      summary: Add or replace the biometric key
      security: [{ bearerAuth: [], confirmation: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BiometricKeyChange' }
      responses:
        '204':
          description: The key is registered.
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: removeBiometricKey
      tags: [confirmation-keys]
      summary: Remove the biometric key
      security: [{ bearerAuth: [], confirmation: [] }]
      responses:
        '204':
          description: The key is removed.
        default: { $ref: '#/components/responses/Error' }
  /me:
    get:
      operationId: getMe
      tags: [profile]
      summary: Get the signed-in user and their onboarding state
      responses:
        '200':
          description: The user.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Me' }
        default: { $ref: '#/components/responses/Error' }
  /me/language:
    put:
      operationId: changeLanguage
      tags: [profile]
      summary: Set the language of e-mail, SMS and push texts
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/LanguageChange' }
      responses:
        '204':
          description: The language is stored.
        default: { $ref: '#/components/responses/Error' }
  /me/address:
    put:
      operationId: changeAddress
      tags: [profile]
      summary: Change the home address within the country of residence
      security: [{ bearerAuth: [], confirmation: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/HomeAddress' }
      responses:
        '200':
          description: The updated user.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Me' }
        default: { $ref: '#/components/responses/Error' }
  /me/email:
    post:
      operationId: startEmailChange
      tags: [profile]
      summary: Send a code to a new e-mail address
      description: The address changes when the code is verified.
      security: [{ bearerAuth: [], confirmation: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EmailChange' }
      responses:
        '200':
          description: The only step of the verification.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Verification' }
        default: { $ref: '#/components/responses/Error' }
  /me/phone:
    post:
      operationId: startPhoneChange
      tags: [profile]
      summary: Send a code to a new mobile number
      description: The number changes when the code is verified.
      security: [{ bearerAuth: [], confirmation: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PhoneChange' }
      responses:
        '200':
          description: The only step of the verification.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Verification' }
        default: { $ref: '#/components/responses/Error' }
  /me/password:
    put:
      operationId: changePassword
      tags: [profile]
      summary: Change the password and revoke every other session
      security: [{ bearerAuth: [], confirmation: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordChange' }
      responses:
        '204':
          description: The password is changed.
        default: { $ref: '#/components/responses/Error' }
  /devices:
    get:
      operationId: listDevices
      tags: [profile]
      summary: List the signed-in devices
      responses:
        '200':
          description: The devices, latest activity first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DeviceList' }
        default: { $ref: '#/components/responses/Error' }
  /devices/{id}:
    delete:
      operationId: signOutDevice
      tags: [profile]
      summary: Revoke the session of a device
      security: [{ bearerAuth: [], confirmation: [] }]
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '204':
          description: The session is revoked.
        default: { $ref: '#/components/responses/Error' }
  /recovery/password:
    post:
      operationId: startPasswordReset
      tags: [recovery]
      summary: Send the e-mail code of a password reset
      description: The reply is the same whether or not the address belongs to an account.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordResetRequest' }
      responses:
        '200':
          description: The first step of the verification.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Verification' }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: resetPassword
      tags: [recovery]
      summary: Set a new password, revoke every session and open a new one
      description: Sensitive actions are refused for the next 24 hours.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordReset' }
      responses:
        '200':
          description: The new session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SessionGrant' }
        default: { $ref: '#/components/responses/Error' }
  /recovery/lost-phone:
    post:
      operationId: reportLostPhone
      tags: [recovery]
      summary: Check the password and send the e-mail code of a lost-phone report
      description: Verifying the code freezes the cards and revokes every session. It grants no access.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/LostPhoneRequest' }
      responses:
        '200':
          description: The only step of the verification.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Verification' }
        default: { $ref: '#/components/responses/Error' }
  /kyc:
    post:
      operationId: submitIdentityCheck
      tags: [onboarding]
      summary: Submit personal details, a photo of an identity document and a selfie
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/components/schemas/IdentityCheckForm' }
      responses:
        '200':
          description: The user, with `kycStatus` pending.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Me' }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    ErrorCode:
      enum:
        - country_not_eligible
        - invalid_email
        - invalid_phone
        - password_too_short
        - password_too_long
        - invalid_credentials
        - incorrect_password
        - otp_incorrect
        - otp_expired
        - otp_attempts_exceeded
        - otp_resend_too_soon
        - otp_limit_reached
        - verification_expired
        - email_in_use
        - phone_in_use
        - contact_unchanged
        - enrollment_expired
        - keys_already_registered
        - nonce_reused
        - temporarily_restricted
        - invalid_name
        - invalid_address
        - invalid_date_of_birth
        - under_minimum_age
        - document_country_mismatch
        - image_invalid
        - image_too_large
        - kyc_already_submitted
        - kyc_attempts_exceeded
    Language:
      type: string
      enum: [en, fr]
    EmailInput:
      type: string
      description: Letter case and surrounding spaces are ignored.
      maxLength: 320
      example: camille@example.com
    PhoneInput:
      type: string
      description: A mobile number in international format, or in the national format of the country of residence.
      maxLength: 40
      example: '+33612345678'
    PasswordInput:
      type: string
      description: A password has at least 8 characters and at most 72 bytes.
      maxLength: 256
      example: a long passphrase
    DeviceId:
      type: string
      description: Stable per device.
      minLength: 1
      maxLength: 128
      example: 3f2a9c1e77b04d52
    DeviceName:
      type: string
      description: The model that the device list shows.
      maxLength: 80
      example: Pixel 9
    AuthToken:
      type: string
      maxLength: 1024
    CodeKey:
      type: string
      format: byte
      description: 32 bytes in base64.
      minLength: 44
      maxLength: 44
      example: AAECAwQFBgcICQoLDA0ODxAREhMUFRYXGBkaGxwdHh8=
    BiometricPublicKey:
      type: string
      description: An RSA public key of 2048 to 4096 bits, as base64 SPKI.
      maxLength: 1024
    SignUpRequest:
      type: object
      additionalProperties: false
      required: [residenceCountry, email, phone, password, deviceId]
      properties:
        residenceCountry: { type: string, pattern: '^[A-Za-z]{2}$', maxLength: 2, example: FR }
        email: { $ref: '#/components/schemas/EmailInput' }
        phone: { $ref: '#/components/schemas/PhoneInput' }
        password: { $ref: '#/components/schemas/PasswordInput' }
        deviceId: { $ref: '#/components/schemas/DeviceId' }
        deviceName: { $ref: '#/components/schemas/DeviceName' }
        language: { $ref: '#/components/schemas/Language' }
        referralCode: { type: string, maxLength: 32 }
    SignInRequest:
      type: object
      additionalProperties: false
      required: [email, password, deviceId]
      properties:
        email: { $ref: '#/components/schemas/EmailInput' }
        password: { $ref: '#/components/schemas/PasswordInput' }
        deviceId: { $ref: '#/components/schemas/DeviceId' }
        deviceName: { $ref: '#/components/schemas/DeviceName' }
    Verification:
      type: object
      description: The current step of a sequence of one-time codes.
      required: [id, channel, destination, step, stepCount, expiresAt, resendAt, serverTime]
      properties:
        id: { type: string, format: uuid }
        channel: { type: string, enum: [sms, email] }
        destination: { type: string, description: Where the code went. A number that the caller did not enter is masked. }
        step: { type: integer, description: Starts at 1. }
        stepCount: { type: integer }
        expiresAt: { type: string, format: date-time }
        resendAt: { type: string, format: date-time }
        serverTime: { type: string, format: date-time }
    OtpVerifyRequest:
      type: object
      additionalProperties: false
      required: [verificationId, code]
      properties:
        verificationId: { type: string, format: uuid }
        code: { type: string, pattern: '^\d{6}$', maxLength: 6, example: '482913' }
    OtpResendRequest:
      type: object
      additionalProperties: false
      required: [verificationId]
      properties:
        verificationId: { type: string, format: uuid }
    OtpDestinationRequest:
      type: object
      additionalProperties: false
      required: [verificationId, destination]
      properties:
        verificationId: { type: string, format: uuid }
        destination: { type: string, maxLength: 320, description: A mobile number in the SMS step and an e-mail address in the e-mail step. }
    VerificationResult:
      type: object
      description: At most one property is present. A completed contact change or lost-phone report has none.
      properties:
        next: { $ref: '#/components/schemas/Verification' }
        session: { $ref: '#/components/schemas/SessionGrant' }
        enrollmentToken: { type: string, description: The outcome of an enrollment. }
        resetToken: { type: string, description: The outcome of a password reset. It works once within 15 minutes. }
    TokenPair:
      type: object
      required: [accessToken, refreshToken]
      properties:
        accessToken: { type: string }
        refreshToken: { type: string }
    SessionGrant:
      type: object
      required: [accessToken, refreshToken, enrollmentToken, user]
      properties:
        accessToken: { type: string }
        refreshToken: { type: string }
        enrollmentToken: { type: string, description: Allows the session's first key registration within 30 minutes. }
        user: { $ref: '#/components/schemas/Me' }
    RefreshRequest:
      type: object
      additionalProperties: false
      required: [refreshToken]
      properties:
        refreshToken: { $ref: '#/components/schemas/AuthToken' }
    KeyRegistration:
      type: object
      additionalProperties: false
      required: [enrollmentToken, codeKey]
      properties:
        enrollmentToken: { $ref: '#/components/schemas/AuthToken' }
        codeKey: { $ref: '#/components/schemas/CodeKey' }
        biometricPublicKey: { $ref: '#/components/schemas/BiometricPublicKey' }
    CodeKeyChange:
      type: object
      additionalProperties: false
      required: [codeKey]
      properties:
        codeKey: { $ref: '#/components/schemas/CodeKey' }
    BiometricKeyChange:
      type: object
      additionalProperties: false
      required: [biometricPublicKey]
      properties:
        biometricPublicKey: { $ref: '#/components/schemas/BiometricPublicKey' }
    HomeAddress:
      type: object
      additionalProperties: false
      required: [line1, city, postalCode]
      properties:
        line1: { type: string, maxLength: 100, example: 12 rue des Lilas }
        line2: { type: string, maxLength: 100 }
        city: { type: string, maxLength: 60, example: Lyon }
        postalCode: { type: string, maxLength: 12, example: '69003' }
    KycRejectionReason:
      type: string
      enum: [document_unreadable, document_expired, document_not_accepted, selfie_mismatch, details_mismatch]
    Me:
      type: object
      required: [id, email, phone, residenceCountry, currency, language, kycStatus, kycAttemptsLeft, referralCode, hasCodeKey, hasBiometricKey, createdAt]
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
        phone: { type: string, description: E.164. }
        residenceCountry: { type: string }
        currency: { $ref: '#/components/schemas/Currency' }
        language: { $ref: '#/components/schemas/Language' }
        kycStatus: { type: string, enum: [none, pending, approved, rejected] }
        kycAttemptsLeft: { type: integer }
        kycRejectionReason: { $ref: '#/components/schemas/KycRejectionReason' }
        firstName: { type: string }
        lastName: { type: string }
        dateOfBirth: { type: string, format: date }
        address: { $ref: '#/components/schemas/HomeAddress' }
        referralCode: { type: string }
        referredBy: { type: string, format: uuid }
        hasCodeKey: { type: boolean, description: Whether this session has registered a code key. }
        hasBiometricKey: { type: boolean, description: Whether this session has registered a biometric key. }
        restrictedUntil: { type: string, format: date-time, description: Present while a password reset restricts sensitive actions. }
        createdAt: { type: string, format: date-time }
        deletionRequestedAt: { type: string, format: date-time }
    LanguageChange:
      type: object
      additionalProperties: false
      required: [language]
      properties:
        language: { $ref: '#/components/schemas/Language' }
    EmailChange:
      type: object
      additionalProperties: false
      required: [email]
      properties:
        email: { $ref: '#/components/schemas/EmailInput' }
    PhoneChange:
      type: object
      additionalProperties: false
      required: [phone]
      properties:
        phone: { $ref: '#/components/schemas/PhoneInput' }
    PasswordChange:
      type: object
      additionalProperties: false
      required: [currentPassword, newPassword]
      properties:
        currentPassword: { $ref: '#/components/schemas/PasswordInput' }
        newPassword: { $ref: '#/components/schemas/PasswordInput' }
    Device:
      type: object
      required: [id, isCurrent, signedInAt, lastActiveAt]
      properties:
        id: { type: string, format: uuid, description: The ID of the device's session. }
        name: { type: string }
        isCurrent: { type: boolean }
        signedInAt: { type: string, format: date-time }
        lastActiveAt: { type: string, format: date-time, description: The latest token refresh. }
    DeviceList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Device' }
    PasswordResetRequest:
      type: object
      additionalProperties: false
      required: [email]
      properties:
        email: { $ref: '#/components/schemas/EmailInput' }
        language: { $ref: '#/components/schemas/Language' }
    PasswordReset:
      type: object
      additionalProperties: false
      required: [resetToken, newPassword, deviceId]
      properties:
        resetToken: { $ref: '#/components/schemas/AuthToken' }
        newPassword: { $ref: '#/components/schemas/PasswordInput' }
        deviceId: { $ref: '#/components/schemas/DeviceId' }
        deviceName: { $ref: '#/components/schemas/DeviceName' }
    LostPhoneRequest:
      type: object
      additionalProperties: false
      required: [email, password]
      properties:
        email: { $ref: '#/components/schemas/EmailInput' }
        password: { $ref: '#/components/schemas/PasswordInput' }
    DocumentType:
      type: string
      enum: [passport, id_card, residence_permit]
    IdentityCheckForm:
      type: object
      additionalProperties: false
      required: [firstName, lastName, dateOfBirth, line1, city, postalCode, documentType, documentCountry, documentPhoto, selfie]
      properties:
        firstName: { type: string, maxLength: 60, example: Camille }
        lastName: { type: string, maxLength: 60, example: Martin }
        dateOfBirth: { type: string, format: date, maxLength: 10, example: '1990-05-17' }
        line1: { type: string, maxLength: 100, example: 12 rue des Lilas }
        line2: { type: string, maxLength: 100 }
        city: { type: string, maxLength: 60, example: Lyon }
        postalCode: { type: string, maxLength: 12, example: '69003' }
        documentType: { $ref: '#/components/schemas/DocumentType' }
        documentCountry: { type: string, maxLength: 2, example: FR }
        documentPhoto: { type: string, format: binary, description: JPEG or PNG of at most 10 MB and 50 megapixels. }
        selfie: { type: string, format: binary, description: JPEG or PNG of at most 10 MB and 50 megapixels. }
