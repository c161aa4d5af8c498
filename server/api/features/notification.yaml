paths:
  /bands/{bandId}/notifications:
    parameters:
      - $ref: '#/components/parameters/BandId'
    get:
      operationId: listNotifications
      summary: Lists the caller's latest 20 notifications after a band version, oldest first.
      description: Those whose message is read or whose subject is deleted are left out. They are kept for 7 days.
      parameters:
        - {
            name: afterVersion,
            in: query,
            required: true,
            schema: {type: integer, format: int64, minimum: 0},
          }
      responses:
        '200':
          description: The notifications.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/NotificationList'}
        default: {$ref: '#/components/responses/Error'}
  /me/notification-settings:
    get:
      operationId: getNotificationSettings
      summary: Returns what the caller is notified of.
      responses:
        '200':
          description: The settings.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/NotificationSettings'}
        default: {$ref: '#/components/responses/Error'}
    put:
      operationId: setNotificationSettings
      summary: Replaces the caller's settings, for all bands and devices.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/NotificationSettings'}
      responses:
        '200':
          description: The stored settings.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/NotificationSettings'}
        default: {$ref: '#/components/responses/Error'}
  /me/push-token:
    put:
      operationId: setPushToken
      summary: Gives the caller's session a push token, and takes it from any other session.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/SetPushTokenRequest'}
      responses:
        '204': {description: The token is stored.}
        default: {$ref: '#/components/responses/Error'}
components:
  schemas:
    Changes:
      required: [lastNotificationVersion]
      properties:
        lastNotificationVersion:
          type: integer
          format: int64
          description: The version of the caller's latest notification, or 0.
    ServerEvents:
      properties:
        notification.new: {$ref: '#/components/schemas/BandChangedEvent'}
    NotificationKind:
      type: string
      enum:
        [announcement, direct_message, mention, reply, event_added, event_changed, event_cancelled]
    Notification:
      type: object
      description: Also the payload of a push.
      required: [id, bandId, userId, kind, actorId, subjectId, text]
      properties:
        id: {type: string, format: uuid}
        bandId: {type: string, format: uuid}
        userId: {type: string, format: uuid, description: The recipient.}
        kind: {$ref: '#/components/schemas/NotificationKind'}
        actorId: {type: string, format: uuid}
        subjectId: {type: string, format: uuid, description: 'The announcement, message or event.'}
        channelId: {type: string, format: uuid}
        parentId: {type: string, format: uuid}
        text:
          {type: string, description: "The message's or announcement's text, or the event's title."}
    NotificationList:
      type: object
      required: [items]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Notification'}}
    NotificationSettings:
      type: object
      required: [announcements, directMessages, mentions, replies, eventChanges, announcementEmails]
      properties:
        announcements: {type: boolean}
        directMessages: {type: boolean}
        mentions: {type: boolean}
        replies: {type: boolean}
        eventChanges: {type: boolean}
        announcementEmails:
          {type: boolean, description: Applies to a verified address without a push token.}
    SetPushTokenRequest:
      type: object
      required: [pushToken]
      properties:
        pushToken: {type: string, minLength: 1, maxLength: 600}
