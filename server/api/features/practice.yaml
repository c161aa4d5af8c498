paths:
  /bands/{bandId}/practice-logs:
    parameters:
      - $ref: '#/components/parameters/BandId'
    get:
      operationId: listPracticeLogs
      summary: Lists the caller's logs, newest first.
      responses:
        '200':
          description: The logs.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/PracticeLogList'}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: createPracticeLog
      summary: Adds a log that only the caller can see.
      description: A date that has not yet begun in any time zone is refused.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/CreatePracticeLogRequest'}
      responses:
        '200':
          description: The stored log, when id is repeated.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/PracticeLog'}
        '201':
          description: The new log.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/PracticeLog'}
        default: {$ref: '#/components/responses/Error'}
  /bands/{bandId}/practice-logs/{logId}:
    parameters:
      - $ref: '#/components/parameters/BandId'
      - {name: logId, in: path, required: true, schema: {type: string, format: uuid}}
    put:
      operationId: updatePracticeLog
      summary: Replaces one of the caller's logs.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/PracticeLogFields'}
      responses:
        '200':
          description: The log.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/PracticeLog'}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: deletePracticeLog
      summary: Deletes one of the caller's logs.
      description: An unknown ID gets 404 not_found, after which the caller's create with that ID gets 410 resource_deleted.
      responses:
        '200': {$ref: '#/components/responses/Deleted'}
        default: {$ref: '#/components/responses/Error'}
components:
  schemas:
    ChangedResources:
      properties:
        practiceLogs: {type: array, items: {$ref: '#/components/schemas/PracticeLog'}}
    PracticeLogList:
      type: object
      required: [items]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/PracticeLog'}}
    PracticeLog:
      type: object
      required: [id, bandId, userId, date, minutes, createdAt, version]
      properties:
        id: {type: string, format: uuid}
        bandId: {type: string, format: uuid}
        userId: {type: string, format: uuid}
        date: {type: string, format: date}
        minutes: {type: integer, format: int32}
        songId: {type: string, format: uuid}
        note: {type: string}
        createdAt: {type: string, format: date-time}
        version: {type: integer, format: int64}
    PracticeLogFields:
      type: object
      required: [date, minutes]
      properties:
        date: {type: string, format: date}
        minutes: {type: integer, format: int32, minimum: 1, maximum: 600}
        songId: {type: string, format: uuid}
        note: {type: string, maxLength: 500}
    CreatePracticeLogRequest:
      allOf:
        - $ref: '#/components/schemas/PracticeLogFields'
        - type: object
          required: [id]
          properties:
            id: {type: string, format: uuid}
