paths:
  /bands/{bandId}/events:
    parameters:
      - $ref: '#/components/parameters/BandId'
    get:
      operationId: listEvents
      summary: Lists the events by start.
      responses:
        '200':
          description: The events.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/EventList'}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: createEvent
      summary: Creates an event. The later events of a repeat arrive as changes.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/CreateEventRequest'}
      responses:
        '200':
          description: The stored event, when id is repeated.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Event'}
        '201':
          description: The new event.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Event'}
        default: {$ref: '#/components/responses/Error'}
  /bands/{bandId}/events/{eventId}:
    parameters:
      - $ref: '#/components/parameters/BandId'
      - {name: eventId, in: path, required: true, schema: {type: string, format: uuid}}
    get:
      operationId: getEvent
      summary: Returns the event.
      responses:
        '200':
          description: The event.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Event'}
        default: {$ref: '#/components/responses/Error'}
    put:
      operationId: updateEvent
      summary: Replaces the event. Its creator or an admin only. A stale version gets 409 version_conflict.
      description: With scope following, the fields that changed are also set in the later events of the series.
      parameters:
        - {name: scope, in: query, schema: {$ref: '#/components/schemas/SeriesScope'}}
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/UpdateEventRequest'}
      responses:
        '200':
          description: The edited event.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Event'}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: deleteEvent
      summary: Deletes the event with its RSVPs. Its creator or an admin only.
      parameters:
        - {name: scope, in: query, schema: {$ref: '#/components/schemas/SeriesScope'}}
      responses:
        '200': {$ref: '#/components/responses/Deleted'}
        default: {$ref: '#/components/responses/Error'}
  /bands/{bandId}/events/{eventId}/rsvp:
    parameters:
      - $ref: '#/components/parameters/BandId'
      - {name: eventId, in: path, required: true, schema: {type: string, format: uuid}}
    put:
      operationId: setRsvp
      summary: Sets the caller's answer.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/SetRsvpRequest'}
      responses:
        '200':
          description: The RSVP.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Rsvp'}
        default: {$ref: '#/components/responses/Error'}
  /bands/{bandId}/events/{eventId}/attendance:
    parameters:
      - $ref: '#/components/parameters/BandId'
      - {name: eventId, in: path, required: true, schema: {type: string, format: uuid}}
    put:
      operationId: setAttendanceClosed
      summary: Closes or reopens the checklist. The event's creator or an admin only.
      description: Gets 409 event_not_started or event_cancelled. The first closing of a gig adds gig_played.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/SetAttendanceClosedRequest'}
      responses:
        '200':
          description: The edited event.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Event'}
        default: {$ref: '#/components/responses/Error'}
  /bands/{bandId}/events/{eventId}/attendance/{userId}:
    parameters:
      - $ref: '#/components/parameters/BandId'
      - {name: eventId, in: path, required: true, schema: {type: string, format: uuid}}
      - {name: userId, in: path, required: true, schema: {type: string, format: uuid}}
    put:
      operationId: setAttendance
      summary: Records whether a member attended.
      description: Gets 409 event_not_started, event_cancelled or attendance_closed.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/SetAttendanceRequest'}
      responses:
        '200':
          description: The member's RSVP.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Rsvp'}
        default: {$ref: '#/components/responses/Error'}
components:
  schemas:
    ChangedResources:
      properties:
        events: {type: array, items: {$ref: '#/components/schemas/Event'}}
        rsvps: {type: array, items: {$ref: '#/components/schemas/Rsvp'}}
    EventType:
      type: string
      enum: [gig, rehearsal]
    EventStatus:
      type: string
      enum: [tentative, confirmed, cancelled]
    SeriesScope:
      type: string
      description: Whether a write covers one event (the default) or also the later events of its series.
      enum: [single, following]
    EventScheduleItem:
      type: object
      required: [label, time]
      properties:
        label: {type: string, minLength: 1, maxLength: 30, pattern: '\S'}
        time:
          type: string
          pattern: '^([01][0-9]|2[0-3]):[0-5][0-9]$'
          description: HH:mm in the event's time zone.
    EventFee:
      type: object
      required: [amountMinor, currency]
      properties:
        amountMinor: {type: integer, format: int64, minimum: 1, maximum: 999999999999999}
        currency: {type: string, pattern: '^[A-Z]{3}$', description: ISO 4217 code.}
    EventRepeat:
      type: object
      description: Creates at most 104 events, each at the same local time.
      required: [intervalWeeks, until]
      properties:
        intervalWeeks: {type: integer, minimum: 1, maximum: 2}
        until:
          {type: string, format: date, description: The last local date on which one may start.}
    Event:
      type: object
      required:
        [
          id,
          bandId,
          type,
          status,
          title,
          start,
          end,
          timeZone,
          notes,
          schedule,
          createdBy,
          createdAt,
          updatedBy,
          updatedAt,
          version,
        ]
      properties:
        id: {type: string, format: uuid}
        bandId: {type: string, format: uuid}
        type: {$ref: '#/components/schemas/EventType'}
        status: {$ref: '#/components/schemas/EventStatus'}
        title: {type: string}
        start: {type: string, format: date-time, description: 'In UTC, in whole seconds.'}
        end: {type: string, format: date-time, description: 'In UTC, in whole seconds.'}
        timeZone: {type: string, description: The venue's IANA time zone.}
        venue: {type: string}
        setlistId: {type: string, format: uuid, description: May name a deleted setlist.}
        notes: {type: string}
        schedule: {type: array, items: {$ref: '#/components/schemas/EventScheduleItem'}}
        contact: {type: string}
        fee: {$ref: '#/components/schemas/EventFee'}
        seriesId: {type: string, format: uuid, description: Shared by the events of one repeat.}
        attendanceClosedAt: {type: string, format: date-time}
        createdBy: {type: string, format: uuid}
        createdAt: {type: string, format: date-time}
        updatedBy: {type: string, format: uuid}
        updatedAt: {type: string, format: date-time}
        version: {type: integer, format: int64}
    EventList:
      type: object
      required: [items]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Event'}}
    EventFields:
      type: object
      required: [type, title, start, end]
      properties:
        type: {$ref: '#/components/schemas/EventType'}
        status: {$ref: '#/components/schemas/EventStatus'}
        title: {type: string, minLength: 1, maxLength: 100, pattern: '\S'}
        start: {type: string, format: date-time, description: In the years 1970 to 2099.}
        end: {type: string, format: date-time, description: 'After start, by at most 31 days.'}
        timeZone:
          type: string
          maxLength: 64
          pattern: '^[A-Z][A-Za-z0-9_+/-]*$'
          description: An IANA time zone. The default is UTC.
        venue: {type: string, maxLength: 200}
        setlistId: {type: string, format: uuid}
        notes: {type: string, maxLength: 4000}
        schedule:
          {type: array, maxItems: 12, items: {$ref: '#/components/schemas/EventScheduleItem'}}
        contact: {type: string, maxLength: 200}
        fee: {$ref: '#/components/schemas/EventFee'}
    CreateEventRequest:
      allOf:
        - $ref: '#/components/schemas/EventFields'
        - type: object
          required: [id]
          properties:
            id: {type: string, format: uuid}
            repeat: {$ref: '#/components/schemas/EventRepeat'}
    UpdateEventRequest:
      allOf:
        - $ref: '#/components/schemas/EventFields'
        - type: object
          required: [version]
          properties:
            version: {type: integer, format: int64, description: The version that was edited.}
    RsvpAnswer:
      type: string
      enum: [going, maybe, 'no']
    Rsvp:
      type: object
      description: A member's explicit answer and attendance. Clients derive the default no of a blocked date.
      required: [id, bandId, eventId, userId, version]
      properties:
        id: {type: string, format: uuid}
        bandId: {type: string, format: uuid}
        eventId: {type: string, format: uuid}
        userId: {type: string, format: uuid}
        answer: {$ref: '#/components/schemas/RsvpAnswer'}
        attended: {type: boolean}
        version: {type: integer, format: int64}
    SetRsvpRequest:
      type: object
      required: [answer]
      properties:
        answer: {$ref: '#/components/schemas/RsvpAnswer'}
    SetAttendanceRequest:
      type: object
      required: [attended]
      properties:
        attended: {type: boolean}
    SetAttendanceClosedRequest:
      type: object
      required: [closed]
      properties:
        closed: {type: boolean}
