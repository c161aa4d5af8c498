paths:
  /auth/signup:
    post:
      operationId: signUp
      summary: Creates an account and a session. An email in use gets 409 email_taken.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/SignUpRequest'}
      responses:
        '201':
          description: The new session.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/AuthResult'}
        default: {$ref: '#/components/responses/Error'}
  /auth/login:
    post:
      operationId: logIn
      summary: Creates a session. A wrong email or password gets 401 invalid_credentials.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/LogInRequest'}
      responses:
        '200':
          description: The new session.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/AuthResult'}
        default: {$ref: '#/components/responses/Error'}
  /auth/logout:
    post:
      operationId: logOut
      summary: Revokes the caller's session and closes its sockets.
      responses:
        '204': {description: The session is revoked.}
        default: {$ref: '#/components/responses/Error'}
  /auth/logout-all:
    post:
      operationId: logOutEverywhere
      summary: Revokes all of the caller's sessions and closes their sockets.
      responses:
        '204': {description: The sessions are revoked.}
        default: {$ref: '#/components/responses/Error'}
  /auth/link:
    post:
      operationId: requestEmailLink
      summary: Mails a sign-in link. The response is the same for known and unknown addresses.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/EmailLinkRequest'}
      responses:
        '204': {description: The mail is queued.}
        default: {$ref: '#/components/responses/Error'}
  /auth/link/open:
    get:
      operationId: openEmailLink
      summary: Returns the page that a mailed link shows. It does not check or consume the token.
      security: []
      parameters:
        - {name: token, in: query, schema: {type: string, maxLength: 200}}
      responses:
        '200':
          description: A page that opens the app.
          headers:
            Cache-Control: {required: true, schema: {type: string}}
          content:
            text/html:
              schema: {type: string}
        default: {$ref: '#/components/responses/Error'}
  /auth/link/verify:
    post:
      operationId: verifyEmailLink
      summary: Consumes a link and returns a session. A bad token gets 401 link_invalid or link_expired.
      description: >-
        A link for an unknown address creates the account, with an empty displayName. The first link
        verified for an address clears the password and revokes all sessions, unless the request carries
        one of that account's sessions.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/VerifyEmailLinkRequest'}
      responses:
        '200':
          description: The session.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/EmailLinkResult'}
        default: {$ref: '#/components/responses/Error'}
  /me:
    get:
      operationId: getMe
      summary: Returns the caller's account.
      responses:
        '200':
          description: The account.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/User'}
        default: {$ref: '#/components/responses/Error'}
    patch:
      operationId: updateMe
      summary: Changes the given fields of the caller's profile and appearance.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/UpdateMeRequest'}
      responses:
        '200':
          description: The account.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/User'}
        default: {$ref: '#/components/responses/Error'}
  /me/password:
    put:
      operationId: setPassword
      summary: Sets the caller's password and revokes their other sessions.
      description: >-
        An account with a password needs currentPassword, or else gets 403 wrong_password. A session
        that verified an email link in the last 15 minutes may omit it once.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/SetPasswordRequest'}
      responses:
        '200':
          description: The account.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/User'}
        default: {$ref: '#/components/responses/Error'}
  /me/deletion-request:
    post:
      operationId: deleteAccount
      summary: Revokes the caller's access and queues the erasure of their data.
      description: >-
        A band with no other member is deleted. A band whose last admin is the caller needs an entry in
        successors, or else the request gets 409 successor_required and changes nothing.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/DeleteAccountRequest'}
      responses:
        '204': {description: The deletion is requested.}
        default: {$ref: '#/components/responses/Error'}
components:
  schemas:
    User:
      type: object
      required:
        - id
        - email
        - isEmailVerified
        - hasPassword
        - displayName
        - instruments
        - bio
        - themeId
        - darkMode
        - createdAt
      properties:
        id: {type: string, format: uuid}
        email: {type: string}
        isEmailVerified: {type: boolean}
        hasPassword: {type: boolean}
        displayName: {type: string, description: Empty after a link sign-up until the user sets it.}
        photoUrl: {type: string}
        instruments: {type: array, items: {type: string}}
        bio: {type: string}
        themeId: {type: string}
        darkMode: {$ref: '#/components/schemas/DarkMode'}
        createdAt: {type: string, format: date-time}
    DarkMode:
      type: string
      enum: [light, dark, system]
    AuthResult:
      type: object
      required: [token, user]
      properties:
        token: {type: string}
        user: {$ref: '#/components/schemas/User'}
    SignUpRequest:
      type: object
      required: [email, password, displayName]
      properties:
        email: {type: string, maxLength: 254}
        password:
          {type: string, minLength: 8, maxLength: 72, description: At most 72 bytes of UTF-8.}
        displayName: {type: string, minLength: 1, maxLength: 40, pattern: '\S'}
    LogInRequest:
      type: object
      required: [email, password]
      properties:
        email: {type: string, maxLength: 254}
        password: {type: string, maxLength: 1000}
    EmailLinkRequest:
      type: object
      required: [email]
      properties:
        email: {type: string, maxLength: 254}
    VerifyEmailLinkRequest:
      type: object
      required: [token]
      properties:
        token: {type: string, maxLength: 200}
    EmailLinkResult:
      type: object
      required: [token, user, isPasswordCleared]
      properties:
        token: {type: string}
        user: {$ref: '#/components/schemas/User'}
        isPasswordCleared: {type: boolean}
    UpdateMeRequest:
      type: object
      properties:
        displayName: {type: string, minLength: 1, maxLength: 40, pattern: '\S'}
        instruments:
          type: array
          maxItems: 12
          items: {type: string, maxLength: 40}
        bio: {type: string, maxLength: 300}
        themeId: {type: string, maxLength: 30, pattern: '^[A-Za-z]+$'}
        darkMode: {$ref: '#/components/schemas/DarkMode'}
    SetPasswordRequest:
      type: object
      required: [password]
      properties:
        currentPassword: {type: string, maxLength: 1000}
        password:
          {type: string, minLength: 8, maxLength: 72, description: At most 72 bytes of UTF-8.}
    DeleteAccountRequest:
      type: object
      required: [confirmation]
      properties:
        confirmation: {type: string, maxLength: 6, pattern: '^DELETE$'}
        successors:
          type: array
          maxItems: 1000
          items: {$ref: '#/components/schemas/Successor'}
    Successor:
      type: object
      required: [bandId, userId]
      properties:
        bandId: {type: string, format: uuid}
        userId: {type: string, format: uuid}
