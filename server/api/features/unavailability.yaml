paths:
  /bands/{bandId}/unavailabilities:
    parameters:
      - $ref: '#/components/parameters/BandId'
    get:
      operationId: listUnavailabilities
      summary: Lists every active member's blocked dates.
      responses:
        '200':
          description: The date ranges.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/UnavailabilityList'}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: createUnavailability
      summary: Blocks a date range for the caller.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/CreateUnavailabilityRequest'}
      responses:
        '200':
          description: The stored range, when id is repeated.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Unavailability'}
        '201':
          description: The new range.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Unavailability'}
        default: {$ref: '#/components/responses/Error'}
  /bands/{bandId}/unavailabilities/{unavailabilityId}:
    parameters:
      - $ref: '#/components/parameters/BandId'
      - {name: unavailabilityId, in: path, required: true, schema: {type: string, format: uuid}}
    put:
      operationId: updateUnavailability
      summary: Replaces one of the caller's own ranges.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/UnavailabilityFields'}
      responses:
        '200':
          description: The edited range.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Unavailability'}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: deleteUnavailability
      summary: Deletes one of the caller's own ranges.
      responses:
        '200': {$ref: '#/components/responses/Deleted'}
        default: {$ref: '#/components/responses/Error'}
components:
  schemas:
    ChangedResources:
      properties:
        unavailabilities: {type: array, items: {$ref: '#/components/schemas/Unavailability'}}
    Unavailability:
      type: object
      description: An inclusive range of dates on which a member is away.
      required: [id, bandId, userId, from, to, version]
      properties:
        id: {type: string, format: uuid}
        bandId: {type: string, format: uuid}
        userId: {type: string, format: uuid}
        from: {type: string, format: date}
        to: {type: string, format: date}
        reason: {type: string}
        version: {type: integer, format: int64}
    UnavailabilityList:
      type: object
      required: [items]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Unavailability'}}
    UnavailabilityFields:
      type: object
      required: [from, to]
      properties:
        from: {type: string, format: date, description: In the years 1970 to 2099.}
        to: {type: string, format: date, description: Not before from.}
        reason: {type: string, maxLength: 100}
    CreateUnavailabilityRequest:
      allOf:
        - $ref: '#/components/schemas/UnavailabilityFields'
        - type: object
          required: [id]
          properties:
            id: {type: string, format: uuid}
