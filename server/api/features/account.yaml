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
components:
  schemas:
    User:
      type: object
      required: [id, email, displayName, instruments, bio, themeId, darkMode, createdAt]
      properties:
        id: {type: string, format: uuid}
        email: {type: string}
        displayName: {type: string}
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
