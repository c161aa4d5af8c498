openapi: 3.0.3
info:
  title: Gigbag API
  version: 1.0.0
  description: >-
    REST routes and WebSocket payloads of the Gigbag server. Length limits count Unicode code points.
    Every route under /bands/{bandId} requires an active membership of that band.
security:
  - bearerAuth: []
paths:
  /healthz:
    get:
      operationId: getHealth
      summary: Answers once migrations have run.
      security: []
      responses:
        '204': {description: The process is serving.}
        default: {$ref: '#/components/responses/Error'}
  /ws:
    get:
      operationId: openSocket
      summary: Upgrades to the WebSocket that serves all of the caller's bands.
      description: >-
        Frames are {type, payload}. ClientEvents and ServerEvents map each type to its payload.
        A client that cannot set the Authorization header offers the subprotocols "bearer" and the token.
      responses:
        '101':
          description: The connection is upgraded.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/SocketProtocol'}
        default: {$ref: '#/components/responses/Error'}
  /bands/{bandId}/changes:
    parameters:
      - $ref: '#/components/parameters/BandId'
    get:
      operationId: listChanges
      summary: Returns the current state of what changed after the cursor and is visible to the caller.
      description: A cursor that the server cannot honour gets 410 cursor_expired.
      parameters:
        - {name: cursor, in: query, schema: {type: string, maxLength: 100}}
        - name: pageBytes
          in: query
          description: >-
            The page ends with the version that takes its estimated JSON size to this value.
            The default is 524288.
          schema: {type: integer, format: int64, minimum: 1, maximum: 8388608}
      responses:
        '200':
          description: One page, which ends on a version boundary.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Changes'}
        default: {$ref: '#/components/responses/Error'}
components:
  securitySchemes:
    bearerAuth: {type: http, scheme: bearer, bearerFormat: JWT}
  parameters:
    BandId: {name: bandId, in: path, required: true, schema: {type: string, format: uuid}}
  responses:
    Error:
      description: The request was refused or failed.
      content:
        application/json:
          schema: {$ref: '#/components/schemas/ErrorBody'}
    Deleted:
      description: The resource is deleted. Repeating the request gives the same response.
      content:
        application/json:
          schema: {$ref: '#/components/schemas/Deletion'}
  schemas:
    ErrorBody:
      type: object
      required: [code, message]
      properties:
        code: {type: string}
        message: {type: string}
        fieldErrors:
          type: object
          description: Maps the dotted path of each invalid field to the reason.
          additionalProperties: {type: string}
    Changes:
      type: object
      required: [cursor, version, hasMore, resources, deletions]
      properties:
        cursor: {type: string}
        version: {type: integer, format: int64, description: The band version that cursor covers.}
        hasMore: {type: boolean}
        resources: {$ref: '#/components/schemas/ChangedResources'}
        deletions:
          type: array
          items: {$ref: '#/components/schemas/Deletion'}
    ChangedResources:
      type: object
      description: One array per resource type. Each record has an id and a version.
      properties: {}
    Deletion:
      type: object
      required: [resourceType, id, version]
      properties:
        resourceType: {type: string, description: A property name of ChangedResources.}
        id: {type: string, format: uuid}
        version: {type: integer, format: int64}
    SocketProtocol:
      type: object
      required: [client, server]
      properties:
        client: {$ref: '#/components/schemas/ClientEvents'}
        server: {$ref: '#/components/schemas/ServerEvents'}
    ClientEvents:
      type: object
      description: Maps each frame type that a client sends to its payload.
      properties: {}
    ServerEvents:
      type: object
      description: Maps each frame type that the server sends to its payload.
      properties:
        band.changed: {$ref: '#/components/schemas/BandChangedEvent'}
        error: {$ref: '#/components/schemas/ErrorEvent'}
    BandChangedEvent:
      type: object
      required: [bandId, version]
      properties:
        bandId: {type: string, format: uuid}
        version: {type: integer, format: int64}
    ErrorEvent:
      type: object
      required: [status, code, message]
      properties:
        id: {type: string, description: The id in the payload of the refused frame.}
        status: {type: integer, description: The HTTP status of the same refusal over REST.}
        code: {type: string}
        message: {type: string}
        fieldErrors:
          type: object
          additionalProperties: {type: string}
