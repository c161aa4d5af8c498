paths:
  /bands/{bandId}/setlists:
    parameters:
      - $ref: '#/components/parameters/BandId'
    get:
      operationId: listSetlists
      summary: Lists the setlists, most recently edited first.
      responses:
        '200':
          description: The setlists.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/SetlistList'}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: createSetlist
      summary: Creates a setlist and adds setlist_created to the timeline.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/CreateSetlistRequest'}
      responses:
        '200':
          description: The stored setlist, when id is repeated.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Setlist'}
        '201':
          description: The new setlist.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Setlist'}
        default: {$ref: '#/components/responses/Error'}
  /bands/{bandId}/setlists/{setlistId}:
    parameters:
      - $ref: '#/components/parameters/BandId'
      - {name: setlistId, in: path, required: true, schema: {type: string, format: uuid}}
    get:
      operationId: getSetlist
      summary: Returns the setlist.
      responses:
        '200':
          description: The setlist.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Setlist'}
        default: {$ref: '#/components/responses/Error'}
    put:
      operationId: updateSetlist
      summary: Replaces the name and the items. A version other than the stored one gets 409 version_conflict.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/UpdateSetlistRequest'}
      responses:
        '200':
          description: The edited setlist.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Setlist'}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: deleteSetlist
      summary: Deletes the setlist. Its creator and admins only.
      responses:
        '200': {$ref: '#/components/responses/Deleted'}
        default: {$ref: '#/components/responses/Error'}
components:
  schemas:
    ChangedResources:
      properties:
        setlists: {type: array, items: {$ref: '#/components/schemas/Setlist'}}
    SetlistItemType:
      type: string
      enum: [song, break]
    SetlistItem:
      type: object
      required: [id, type, position]
      properties:
        id: {type: string, format: uuid}
        type: {$ref: '#/components/schemas/SetlistItemType'}
        position: {type: integer, description: The index of the item in items.}
        songId: {type: string, format: uuid, description: Songs only. The song may be deleted.}
        key: {type: string, description: Songs only. Replaces the key of the song.}
        label: {type: string, description: Breaks only.}
        durationSec: {type: integer, description: Breaks only.}
        note: {type: string}
    SetlistItemInput:
      type: object
      required: [type]
      properties:
        id:
          {
            type: string,
            format: uuid,
            description: Unique within the setlist. Generated when absent.,
          }
        type: {$ref: '#/components/schemas/SetlistItemType'}
        position:
          {
            type: integer,
            minimum: 0,
            maximum: 100000,
            description: The sort key. The default is the index in items.,
          }
        songId: {type: string, format: uuid, description: Required for a song.}
        key: {type: string, maxLength: 3, pattern: '^([A-G][#b]?m?)?$'}
        label: {type: string, maxLength: 40}
        durationSec: {type: integer, minimum: 0, maximum: 14400}
        note: {type: string, maxLength: 200}
    Setlist:
      type: object
      required: [id, bandId, name, items, createdBy, createdAt, updatedBy, updatedAt, version]
      properties:
        id: {type: string, format: uuid}
        bandId: {type: string, format: uuid}
        name: {type: string}
        items: {type: array, items: {$ref: '#/components/schemas/SetlistItem'}}
        createdBy: {type: string, format: uuid}
        createdAt: {type: string, format: date-time}
        updatedBy: {type: string, format: uuid}
        updatedAt: {type: string, format: date-time}
        version: {type: integer, format: int64}
    SetlistList:
      type: object
      required: [items]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Setlist'}}
    CreateSetlistRequest:
      type: object
      required: [id, name]
      properties:
        id: {type: string, format: uuid}
        name: {type: string, minLength: 1, maxLength: 80, pattern: '\S'}
        items: {type: array, maxItems: 200, items: {$ref: '#/components/schemas/SetlistItemInput'}}
    UpdateSetlistRequest:
      type: object
      required: [name, items, version]
      properties:
        name: {type: string, minLength: 1, maxLength: 80, pattern: '\S'}
        items: {type: array, maxItems: 200, items: {$ref: '#/components/schemas/SetlistItemInput'}}
        version:
          {type: integer, format: int64, minimum: 0, description: The version that was edited.}
    ClientEvents:
      properties:
        gig.join: {$ref: '#/components/schemas/GigJoinEvent'}
        gig.lead: {$ref: '#/components/schemas/GigLeadEvent'}
        gig.release: {$ref: '#/components/schemas/GigReleaseEvent'}
    ServerEvents:
      properties:
        gig.state: {$ref: '#/components/schemas/GigStateEvent'}
    GigPosition:
      type: object
      required: [itemId]
      properties:
        itemId: {type: string, format: uuid, description: The current setlist item.}
        requestedSongId:
          {
            type: string,
            format: uuid,
            description: A song from outside the setlist that is played after itemId.,
          }
    GigJoinEvent:
      type: object
      description: Asks for the gig.state of a setlist.
      required: [bandId, setlistId]
      properties:
        bandId: {type: string, format: uuid}
        setlistId: {type: string, format: uuid}
    GigLeadEvent:
      type: object
      description: >-
        Takes or renews the 60 second lease of the leader, and sends gig.state to the band. While another
        lease holds and isTakeover is false, it changes nothing and only the sender gets gig.state.
      required: [bandId, setlistId, leaseId, position, isTakeover]
      properties:
        bandId: {type: string, format: uuid}
        setlistId: {type: string, format: uuid}
        leaseId:
          {
            type: string,
            format: uuid,
            description: Client-generated. Tells two devices of one user apart.,
          }
        position: {$ref: '#/components/schemas/GigPosition'}
        isTakeover: {type: boolean}
    GigReleaseEvent:
      type: object
      description: Ends the lease leaseId of the sender, and sends gig.state to the band.
      required: [bandId, setlistId, leaseId]
      properties:
        bandId: {type: string, format: uuid}
        setlistId: {type: string, format: uuid}
        leaseId: {type: string, format: uuid}
    GigLeader:
      type: object
      required: [userId, leaseId, position]
      properties:
        userId: {type: string, format: uuid}
        leaseId: {type: string, format: uuid}
        position: {$ref: '#/components/schemas/GigPosition'}
    GigStateEvent:
      type: object
      required: [bandId, setlistId, version]
      properties:
        bandId: {type: string, format: uuid}
        setlistId: {type: string, format: uuid}
        version:
          {type: integer, format: int64, description: A state with a lower version is outdated.}
        leader: {$ref: '#/components/schemas/GigLeader'}
