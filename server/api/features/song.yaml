paths:
  /bands/{bandId}/songs:
    parameters:
      - $ref: '#/components/parameters/BandId'
    get:
      operationId: listSongs
      summary: Lists the repertoire by title.
      responses:
        '200':
          description: The songs.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/SongList'}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: createSong
      summary: Adds a song.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/CreateSongRequest'}
      responses:
        '200':
          description: The stored song, when id is repeated.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Song'}
        '201':
          description: The new song.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Song'}
        default: {$ref: '#/components/responses/Error'}
  /bands/{bandId}/song-imports:
    parameters:
      - $ref: '#/components/parameters/BandId'
    post:
      operationId: importSongs
      summary: Adds one batch of an import. Safe to repeat.
      description: >-
        A song is skipped when its id was used before, or when the band has a song with the same
        title and artist, ignoring case. Batches with the same importId share one timeline item.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ImportSongsRequest'}
      responses:
        '200':
          description: The stored songs that have an id of the batch.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/SongList'}
        default: {$ref: '#/components/responses/Error'}
  /bands/{bandId}/songs/{songId}:
    parameters:
      - $ref: '#/components/parameters/BandId'
      - {name: songId, in: path, required: true, schema: {type: string, format: uuid}}
    get:
      operationId: getSong
      summary: Returns a song.
      responses:
        '200':
          description: The song.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Song'}
        default: {$ref: '#/components/responses/Error'}
    put:
      operationId: updateSong
      summary: Replaces a song. A stale version gets 409 version_conflict, and a deleted song 410 resource_deleted.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/UpdateSongRequest'}
      responses:
        '200':
          description: The edited song.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Song'}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: deleteSong
      summary: Deletes a song. Its creator or an admin only.
      responses:
        '200': {$ref: '#/components/responses/Deleted'}
        default: {$ref: '#/components/responses/Error'}
components:
  schemas:
    ChangedResources:
      properties:
        songs: {type: array, items: {$ref: '#/components/schemas/Song'}}
    Song:
      type: object
      required: [id, bandId, title, lyrics, notes, tags, createdBy, updatedAt, updatedBy, version]
      properties:
        id: {type: string, format: uuid}
        bandId: {type: string, format: uuid}
        title: {type: string}
        artist: {type: string}
        key: {type: string, description: 'Such as A, Bb or F#m.'}
        tempo: {type: integer, format: int32, description: Beats per minute.}
        durationSec: {type: integer, format: int32}
        lyrics: {type: string, description: ChordPro text with chords in brackets.}
        notes: {type: string}
        tags: {type: array, items: {type: string}}
        createdBy: {type: string, format: uuid}
        updatedAt: {type: string, format: date-time}
        updatedBy: {type: string, format: uuid}
        version: {type: integer, format: int64}
    SongList:
      type: object
      required: [items]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Song'}}
    SongFields:
      type: object
      required: [title]
      properties:
        title: {type: string, minLength: 1, maxLength: 100, pattern: '\S'}
        artist: {type: string, maxLength: 100}
        key: {type: string, maxLength: 3, pattern: '^[A-G][#b]?m?$'}
        tempo: {type: integer, format: int32, minimum: 20, maximum: 300}
        durationSec: {type: integer, format: int32, minimum: 1, maximum: 7200}
        lyrics: {type: string, maxLength: 50000}
        notes: {type: string, maxLength: 5000}
        tags: {type: array, maxItems: 20, items: {$ref: '#/components/schemas/SongTag'}}
    SongTag: {type: string, maxLength: 30}
    CreateSongRequest:
      allOf:
        - $ref: '#/components/schemas/SongFields'
        - type: object
          required: [id]
          properties:
            id: {type: string, format: uuid}
    UpdateSongRequest:
      allOf:
        - $ref: '#/components/schemas/SongFields'
        - type: object
          required: [version]
          properties:
            version:
              type: integer
              format: int64
              minimum: 0
              description: The version that the edit is based on.
    ImportSongsRequest:
      type: object
      required: [importId, songs]
      properties:
        importId: {type: string, format: uuid}
        songs:
          type: array
          minItems: 1
          maxItems: 100
          items: {$ref: '#/components/schemas/CreateSongRequest'}
