paths:
  /bands:
    get:
      operationId: listBands
      summary: Lists the bands in which the caller is an active member.
      responses:
        '200':
          description: The bands.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/BandList'}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: createBand
      summary: Creates a band with the caller as its admin.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/CreateBandRequest'}
      responses:
        '200':
          description: The stored band, when id is repeated.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Band'}
        '201':
          description: The new band.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Band'}
        default: {$ref: '#/components/responses/Error'}
  /bands/join:
    post:
      operationId: joinBand
      summary: Joins the band of an invite code. An unknown code gets 404 invalid_invite_code.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/JoinBandRequest'}
      responses:
        '200':
          description: The joined band.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Band'}
        default: {$ref: '#/components/responses/Error'}
  /bands/{bandId}:
    parameters:
      - $ref: '#/components/parameters/BandId'
    get:
      operationId: getBand
      summary: Returns the band.
      responses:
        '200':
          description: The band.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Band'}
        default: {$ref: '#/components/responses/Error'}
    patch:
      operationId: updateBand
      summary: Edits the band. Admins only. After the first kitty entry, another currency gets 409 currency_locked.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/UpdateBandRequest'}
      responses:
        '200':
          description: The edited band.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Band'}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: deleteBand
      summary: Deletes the band and its data. Unless the caller is the sole member, gets 409 band_has_members.
      responses:
        '204': {description: The band is deleted.}
        default: {$ref: '#/components/responses/Error'}
  /bands/{bandId}/invite-code:
    parameters:
      - $ref: '#/components/parameters/BandId'
    get:
      operationId: getInviteCode
      summary: Returns the invite code. Admins only.
      responses:
        '200':
          description: The code.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/InviteCode'}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: replaceInviteCode
      summary: Replaces the invite code. Admins only.
      responses:
        '200':
          description: The new code.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/InviteCode'}
        default: {$ref: '#/components/responses/Error'}
  /bands/{bandId}/members:
    parameters:
      - $ref: '#/components/parameters/BandId'
    get:
      operationId: listMembers
      summary: Lists the active members.
      responses:
        '200':
          description: The members.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/MemberList'}
        default: {$ref: '#/components/responses/Error'}
  /bands/{bandId}/members/{userId}:
    parameters:
      - $ref: '#/components/parameters/BandId'
      - {name: userId, in: path, required: true, schema: {type: string, format: uuid}}
    patch:
      operationId: updateMember
      summary: Sets the role of a member. Admins only. Demoting the last admin gets 409 last_admin.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/UpdateMemberRequest'}
      responses:
        '200':
          description: The edited member.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Member'}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: removeMember
      summary: Leaves the band, or as an admin removes another member and replaces the invite code. The last admin gets 409 last_admin.
      responses:
        '204': {description: The membership has ended.}
        default: {$ref: '#/components/responses/Error'}
components:
  schemas:
    ChangedResources:
      properties:
        bands: {type: array, items: {$ref: '#/components/schemas/Band'}}
        members: {type: array, items: {$ref: '#/components/schemas/Member'}}
    Band:
      type: object
      required: [id, name, currency, createdBy, createdAt, version]
      properties:
        id: {type: string, format: uuid}
        name: {type: string}
        genre: {type: string}
        currency: {type: string, description: ISO 4217 code.}
        createdBy: {type: string, format: uuid}
        createdAt: {type: string, format: date-time}
        version: {type: integer, format: int64}
    BandList:
      type: object
      required: [items]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Band'}}
    CreateBandRequest:
      type: object
      required: [name]
      properties:
        id: {type: string, format: uuid, description: Makes the request safe to repeat.}
        name: {type: string, minLength: 1, maxLength: 60, pattern: '\S'}
        genre: {type: string, maxLength: 40}
        currency:
          {type: string, pattern: '^[A-Z]{3}$', description: ISO 4217 code. The default is USD.}
    UpdateBandRequest:
      type: object
      properties:
        name: {type: string, minLength: 1, maxLength: 60, pattern: '\S'}
        genre: {type: string, maxLength: 40}
        currency: {type: string, pattern: '^[A-Z]{3}$'}
    JoinBandRequest:
      type: object
      required: [inviteCode]
      properties:
        inviteCode:
          {type: string, maxLength: 40, description: 'Case, spaces and dashes are ignored.'}
    InviteCode:
      type: object
      required: [inviteCode]
      properties:
        inviteCode: {type: string}
    Role:
      type: string
      enum: [admin, member]
    MembershipStatus:
      type: string
      enum: [active, left, removed]
    Member:
      type: object
      description: A membership with the user's profile. Of an inactive member's profile only displayName is present.
      required: [id, bandId, userId, role, status, joinedAt, displayName, instruments, bio, version]
      properties:
        id: {type: string, format: uuid, description: Equals userId.}
        bandId: {type: string, format: uuid}
        userId: {type: string, format: uuid}
        role: {$ref: '#/components/schemas/Role'}
        status: {$ref: '#/components/schemas/MembershipStatus'}
        joinedAt: {type: string, format: date-time}
        displayName: {type: string}
        photoUrl: {type: string}
        instruments: {type: array, items: {type: string}}
        bio: {type: string}
        version: {type: integer, format: int64}
    MemberList:
      type: object
      required: [items]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Member'}}
    UpdateMemberRequest:
      type: object
      required: [role]
      properties:
        role: {$ref: '#/components/schemas/Role'}
