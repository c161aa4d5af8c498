paths:
  /bands/{bandId}/calendar-subscription:
    parameters:
      - $ref: '#/components/parameters/BandId'
    get:
      operationId: getCalendarSubscription
      summary: Returns the caller's subscription to the band's calendar.
      responses:
        '200':
          description: The subscription.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/CalendarSubscription'}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: replaceCalendarSubscription
      summary: Gives the caller a new feed path and revokes the previous one.
      responses:
        '200':
          description: The subscription.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/CalendarSubscription'}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: revokeCalendarSubscription
      summary: Revokes the caller's feed path.
      responses:
        '204': {description: The path no longer answers.}
        default: {$ref: '#/components/responses/Error'}
  /calendar-feeds/{token}/calendar.ics:
    parameters:
      - {name: token, in: path, required: true, schema: {type: string, maxLength: 64}}
    get:
      operationId: getCalendarFeed
      summary: Returns a band's events as iCalendar (RFC 5545), without fees.
      description: Gets 404 once the token is revoked or the membership that created it has ended.
      security: []
      responses:
        '200':
          description: The calendar.
          content:
            text/calendar; charset=utf-8:
              schema: {type: string}
        default: {$ref: '#/components/responses/Error'}
components:
  schemas:
    CalendarSubscription:
      type: object
      properties:
        feedPath:
          {
            type: string,
            description: Relative to the server's address. Absent without a subscription.,
          }
