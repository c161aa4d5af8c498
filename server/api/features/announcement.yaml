paths:
  /bands/{bandId}/announcements:
    parameters:
      - $ref: '#/components/parameters/BandId'
    get:
      operationId: listAnnouncements
      summary: Lists the announcements, newest first.
      responses:
        '200':
          description: The announcements.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/AnnouncementList'}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: createAnnouncement
      summary: Posts an announcement. Admins only.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/CreateAnnouncementRequest'}
      responses:
        '200':
          description: The stored announcement, when id is repeated.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Announcement'}
        '201':
          description: The new announcement.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Announcement'}
        default: {$ref: '#/components/responses/Error'}
  /bands/{bandId}/announcements/{announcementId}:
    parameters:
      - $ref: '#/components/parameters/BandId'
      - {name: announcementId, in: path, required: true, schema: {type: string, format: uuid}}
    patch:
      operationId: updateAnnouncement
      summary: Pins or unpins an announcement. Admins only.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/UpdateAnnouncementRequest'}
      responses:
        '200':
          description: The announcement.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Announcement'}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: deleteAnnouncement
      summary: Deletes an announcement. Admins only.
      responses:
        '200': {$ref: '#/components/responses/Deleted'}
        default: {$ref: '#/components/responses/Error'}
components:
  schemas:
    ChangedResources:
      properties:
        announcements: {type: array, items: {$ref: '#/components/schemas/Announcement'}}
    AnnouncementList:
      type: object
      required: [items]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Announcement'}}
    Announcement:
      type: object
      required: [id, bandId, authorId, text, pinned, createdAt, version]
      properties:
        id: {type: string, format: uuid}
        bandId: {type: string, format: uuid}
        authorId: {type: string, format: uuid}
        text: {type: string}
        pinned: {type: boolean}
        createdAt: {type: string, format: date-time}
        version: {type: integer, format: int64}
    CreateAnnouncementRequest:
      type: object
      required: [id, text]
      properties:
        id: {type: string, format: uuid}
        text: {type: string, minLength: 1, maxLength: 2000, pattern: '\S'}
        pinned: {type: boolean, description: The default is true.}
    UpdateAnnouncementRequest:
      type: object
      required: [pinned]
      properties:
        pinned: {type: boolean}
