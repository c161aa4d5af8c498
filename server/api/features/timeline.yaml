paths:
  /bands/{bandId}/timeline:
    parameters:
      - $ref: '#/components/parameters/BandId'
    get:
      operationId: listTimelineItems
      summary: Lists the timeline, newest first.
      responses:
        '200':
          description: The items.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/TimelineItemList'}
        default: {$ref: '#/components/responses/Error'}
components:
  schemas:
    ChangedResources:
      properties:
        timelineItems: {type: array, items: {$ref: '#/components/schemas/TimelineItem'}}
    TimelineKind:
      type: string
      enum: [joined, gig_played, song_added, poll_closed, setlist_created]
    TimelineItem:
      type: object
      required: [id, bandId, kind, refId, itemCount, createdAt, version]
      properties:
        id: {type: string, format: uuid}
        bandId: {type: string, format: uuid}
        kind: {$ref: '#/components/schemas/TimelineKind'}
        refId: {type: string, format: uuid, description: 'The user, event, song, poll or setlist.'}
        actorId: {type: string, format: uuid, description: Absent when a job caused the item.}
        itemCount: {type: integer, description: The number of songs of an import; otherwise 1.}
        createdAt: {type: string, format: date-time}
        version: {type: integer, format: int64}
    TimelineItemList:
      type: object
      required: [items]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/TimelineItem'}}
