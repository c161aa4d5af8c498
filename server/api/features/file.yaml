paths:
  /files:
    post:
      operationId: uploadFile
      summary: Stores a file in a band. The membership is checked before the body is read.
      description: >-
        Content over the maximum of FileItem.sizeBytes gets 413 file_too_large. Content that the band's quota
        has no room for gets 409 storage_quota_exceeded. A storage failure gets 503 storage_unavailable.
      parameters:
        - {name: id, in: query, required: true, schema: {type: string, format: uuid}}
        - {name: bandId, in: query, required: true, schema: {type: string, format: uuid}}
        - name: channelId
          in: query
          description: >-
            Keeps the file visible to the caller only, until a message in this channel lists it in
            attachmentIds. It is deleted after 30 days without such a message.
          schema: {type: string, format: uuid}
        - {name: songId, in: query, schema: {type: string, format: uuid}}
        - name: name
          in: query
          description: Replaces the filename of the part, which some HTTP clients escape or refuse.
          schema: {type: string, minLength: 1, maxLength: 255}
      requestBody: {$ref: '#/components/requestBodies/FileUpload'}
      responses:
        '200':
          description: The stored file, when id is repeated.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/FileItem'}
        '201':
          description: The new file.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/FileItem'}
        default: {$ref: '#/components/responses/Error'}
  /files/{fileId}:
    parameters:
      - {name: fileId, in: path, required: true, schema: {type: string, format: uuid}}
    get:
      operationId: downloadFile
      summary: Returns the content of a file. Honours Range and If-None-Match.
      responses:
        '200': {$ref: '#/components/responses/FileContent'}
        '206': {description: The requested range.}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: deleteFile
      summary: Deletes a file. Takes its uploader or, unless it is in a direct message, an admin.
      responses:
        '200': {$ref: '#/components/responses/Deleted'}
        default: {$ref: '#/components/responses/Error'}
  /bands/{bandId}/files:
    parameters:
      - $ref: '#/components/parameters/BandId'
    get:
      operationId: listFiles
      summary: Lists the band's files, newest first, without those that have isPrivate.
      responses:
        '200':
          description: The files.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/FileList'}
        default: {$ref: '#/components/responses/Error'}
  /me/photo:
    put:
      operationId: uploadPhoto
      summary: Replaces the caller's profile photo.
      description: >-
        Takes a JPEG, PNG or WebP image. Other content gets 415 unsupported_photo_type,
        and more than 5,242,880 bytes get 413 file_too_large.
      requestBody: {$ref: '#/components/requestBodies/FileUpload'}
      responses:
        '200':
          description: The new photo.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ProfilePhoto'}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: deletePhoto
      summary: Removes the caller's profile photo.
      responses:
        '204': {description: The caller has no photo.}
        default: {$ref: '#/components/responses/Error'}
  /photos/{photoId}:
    parameters:
      - {name: photoId, in: path, required: true, schema: {type: string, format: uuid}}
    get:
      operationId: downloadPhoto
      summary: Returns a profile photo to its owner and to users who share a band with them. Others get 404.
      responses:
        '200': {$ref: '#/components/responses/FileContent'}
        default: {$ref: '#/components/responses/Error'}
components:
  requestBodies:
    FileUpload:
      required: true
      content:
        multipart/form-data:
          schema:
            type: object
            required: [file]
            properties:
              file: {type: string, format: binary}
  responses:
    FileContent:
      description: The stored bytes.
      content:
        application/octet-stream:
          schema: {type: string, format: binary}
  schemas:
    ChangedResources:
      properties:
        files: {type: array, items: {$ref: '#/components/schemas/FileItem'}}
    FileItem:
      type: object
      required: [id, bandId, uploaderId, name, mime, sizeBytes, isPrivate, createdAt, version]
      properties:
        id: {type: string, format: uuid}
        bandId: {type: string, format: uuid}
        uploaderId: {type: string, format: uuid}
        name: {type: string, maxLength: 255}
        mime: {type: string, description: Detected from the content.}
        sizeBytes: {type: integer, format: int64, maximum: 52428800}
        channelId: {type: string, format: uuid}
        songId: {type: string, format: uuid}
        isPrivate:
          type: boolean
          description: Whether the file is an unsent attachment or is in a direct message.
        createdAt: {type: string, format: date-time}
        version: {type: integer, format: int64}
    FileList:
      type: object
      required: [items]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/FileItem'}}
    ProfilePhoto:
      type: object
      required: [photoUrl]
      properties:
        photoUrl: {type: string, description: A path on the server. Each upload gets a new one.}
