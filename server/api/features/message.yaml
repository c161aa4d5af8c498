paths:
  /bands/{bandId}/channels/{channelId}/messages:
    parameters:
      - $ref: '#/components/parameters/BandId'
      - $ref: '#/components/parameters/ChatChannelId'
    get:
      operationId: listMessages
      summary: Returns one page of history, newest first.
      description: >-
        At most one of cursor, afterSequence and aroundId may be set. Without any, the page is the latest.
      parameters:
        - name: cursor
          in: query
          description: The nextCursor of a page, or any sequence. Selects the messages before it.
          schema: {type: string, pattern: '^[0-9]{1,16}$', maxLength: 16}
        - name: afterSequence
          in: query
          description: Selects the messages directly after this sequence.
          schema: {type: integer, format: int64, minimum: 0, maximum: 9007199254740991}
        - name: aroundId
          in: query
          description: Selects this message and those on both sides of it.
          schema: {type: string, format: uuid}
        - name: parentId
          in: query
          description: Lists the replies of this message.
          schema: {type: string, format: uuid}
        - name: includeReplies
          in: query
          description: Lists replies among the other messages of the channel.
          schema: {type: boolean}
        - name: limit
          in: query
          description: The page size. The default is 50.
          schema: {type: integer, format: int32, minimum: 2, maximum: 200}
      responses:
        '200':
          description: The page.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/MessagePage'}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: sendMessage
      summary: Sends a message, as the message.send frame does.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/SendMessageRequest'}
      responses:
        '200':
          description: The stored message, when id is repeated.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Message'}
        '201':
          description: The new message.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Message'}
        default: {$ref: '#/components/responses/Error'}
  /bands/{bandId}/channels/{channelId}/message-changes:
    parameters:
      - $ref: '#/components/parameters/BandId'
      - $ref: '#/components/parameters/ChatChannelId'
    get:
      operationId: listMessageChanges
      summary: Returns the messages and replies created or changed after a version, oldest change first.
      parameters:
        - name: afterVersion
          in: query
          required: true
          description: The version of an earlier page or of earlier changes.
          schema: {type: integer, format: int64, minimum: 0, maximum: 9007199254740991}
      responses:
        '200':
          description: One page, which ends on a version boundary.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/MessageChanges'}
        default: {$ref: '#/components/responses/Error'}
  /bands/{bandId}/channels/{channelId}/messages/{messageId}:
    parameters:
      - $ref: '#/components/parameters/BandId'
      - $ref: '#/components/parameters/ChatChannelId'
      - $ref: '#/components/parameters/ChatMessageId'
    patch:
      operationId: editMessage
      summary: Replaces the text. The author only.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/EditMessageRequest'}
      responses:
        '200':
          description: The edited message.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Message'}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: deleteMessage
      summary: Erases the content of a message and keeps its replies. The author, or an admin outside DMs.
      responses:
        '200':
          description: The erased message.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Message'}
        default: {$ref: '#/components/responses/Error'}
  /bands/{bandId}/channels/{channelId}/messages/{messageId}/reactions/{kind}:
    parameters:
      - $ref: '#/components/parameters/BandId'
      - $ref: '#/components/parameters/ChatChannelId'
      - $ref: '#/components/parameters/ChatMessageId'
      - {name: kind, in: path, required: true, schema: {$ref: '#/components/schemas/ReactionKind'}}
    put:
      operationId: addReaction
      summary: Adds the caller's reaction.
      responses:
        '200':
          description: The message.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Message'}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: removeReaction
      summary: Removes the caller's reaction.
      responses:
        '200':
          description: The message.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Message'}
        default: {$ref: '#/components/responses/Error'}
  /bands/{bandId}/message-search:
    parameters:
      - $ref: '#/components/parameters/BandId'
    get:
      operationId: searchMessages
      summary: Returns the readable messages in which each word of the query starts a word, newest first.
      parameters:
        - name: query
          in: query
          required: true
          description: Case and accents are ignored.
          schema: {type: string, minLength: 1, maxLength: 100}
        - name: channelId
          in: query
          description: Limits the search to one channel.
          schema: {type: string, format: uuid}
        - name: cursor
          in: query
          description: The nextCursor of the previous page.
          schema: {type: string, pattern: '^[0-9]{1,16}$', maxLength: 16}
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/MessageSearchResults'}
        default: {$ref: '#/components/responses/Error'}
components:
  parameters:
    ChatMessageId: {name: messageId, in: path, required: true, schema: {type: string, format: uuid}}
  schemas:
    ClientEvents:
      properties:
        message.send: {$ref: '#/components/schemas/SendMessageFrame'}
    ServerEvents:
      properties:
        ack: {$ref: '#/components/schemas/Message'}
        message.new: {$ref: '#/components/schemas/Message'}
        message.updated: {$ref: '#/components/schemas/Message'}
    Message:
      type: object
      required:
        [
          id,
          bandId,
          channelId,
          authorId,
          text,
          mentionedUserIds,
          attachmentIds,
          reactions,
          replyCount,
          replyAuthorIds,
          createdAt,
          deleted,
          sequence,
          version,
        ]
      properties:
        id: {type: string, format: uuid}
        bandId: {type: string, format: uuid}
        channelId: {type: string, format: uuid}
        authorId: {type: string, format: uuid}
        parentId: {type: string, format: uuid}
        text: {type: string, description: A mention has the form <@userId>.}
        mentionedUserIds:
          type: array
          description: The band members that text mentions. In a DM they need not be participants.
          items: {type: string, format: uuid}
        attachmentIds: {type: array, items: {type: string, format: uuid}}
        card: {$ref: '#/components/schemas/MessageCard'}
        reactions: {type: array, items: {$ref: '#/components/schemas/MessageReaction'}}
        replyCount: {type: integer, description: Deleted replies are not counted.}
        replyAuthorIds: {type: array, items: {type: string, format: uuid}}
        lastReplyAt: {type: string, format: date-time}
        createdAt: {type: string, format: date-time}
        editedAt: {type: string, format: date-time}
        deleted: {type: boolean}
        sequence:
          type: integer
          format: int64
          description: The band version that created the message. It orders the channel.
        version:
          {
            type: integer,
            format: int64,
            description: 'Raised by edits, deletion, reactions and replies.',
          }
    MessageCardType:
      type: string
      enum: [song, setlist, event, poll]
    MessageCard:
      type: object
      description: A shared record of the band.
      required: [type, id]
      properties:
        type: {$ref: '#/components/schemas/MessageCardType'}
        id: {type: string, format: uuid}
    ReactionKind:
      type: string
      enum: [like, love, fire, laugh, celebrate, sad]
    MessageReaction:
      type: object
      required: [kind, userIds]
      properties:
        kind: {$ref: '#/components/schemas/ReactionKind'}
        userIds: {type: array, items: {type: string, format: uuid}}
    SendMessageRequest:
      type: object
      required: [id, text]
      properties:
        id: {type: string, format: uuid}
        text:
          {type: string, maxLength: 4000, description: May be blank beside attachmentIds or card.}
        parentId: {type: string, format: uuid}
        attachmentIds:
          {type: array, maxItems: 10, uniqueItems: true, items: {type: string, format: uuid}}
        card: {$ref: '#/components/schemas/MessageCard'}
    SendMessageFrame:
      type: object
      description: Answered by ack or error.
      required: [id, bandId, channelId, text]
      properties:
        id: {type: string, format: uuid}
        bandId: {type: string, format: uuid}
        channelId: {type: string, format: uuid}
        text:
          {type: string, maxLength: 4000, description: May be blank beside attachmentIds or card.}
        parentId: {type: string, format: uuid}
        attachmentIds:
          {type: array, maxItems: 10, uniqueItems: true, items: {type: string, format: uuid}}
        card: {$ref: '#/components/schemas/MessageCard'}
    EditMessageRequest:
      type: object
      required: [text]
      properties:
        text: {type: string, maxLength: 4000}
    MessagePage:
      type: object
      required: [items, hasNewer, version]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Message'}}
        nextCursor:
          {type: string, description: Present when older messages exist. Absent with afterSequence.}
        hasNewer: {type: boolean, description: Whether newer messages exist. False with cursor.}
        parent: {$ref: '#/components/schemas/Message'}
        readMarks:
          type: array
          description: The marks of the thread, when parentId is set.
          items: {$ref: '#/components/schemas/ReadMark'}
        version: {type: integer, format: int64, description: The band version that the page covers.}
    MessageChanges:
      type: object
      required: [items, hasMore, version]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Message'}}
        hasMore: {type: boolean}
        version: {type: integer, format: int64, description: The afterVersion of the next request.}
    MessageSearchResults:
      type: object
      required: [items]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Message'}}
        nextCursor: {type: string}
