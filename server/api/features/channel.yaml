paths:
  /bands/{bandId}/channels:
    parameters:
      - $ref: '#/components/parameters/BandId'
    get:
      operationId: listChannels
      summary: Lists the channels and the caller's DMs.
      responses:
        '200':
          description: The channels.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ChannelList'}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: createChannel
      summary: Creates a DM, or as an admin a channel. A name in use gets 409 channel_name_taken.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/CreateChannelRequest'}
      responses:
        '200':
          description: The stored channel, when id is repeated or the participants already have a DM.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Channel'}
        '201':
          description: The new channel.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Channel'}
        default: {$ref: '#/components/responses/Error'}
  /bands/{bandId}/channels/{channelId}:
    parameters:
      - $ref: '#/components/parameters/BandId'
      - $ref: '#/components/parameters/ChatChannelId'
    patch:
      operationId: renameChannel
      summary: Renames a channel other than the default one. Admins only.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/RenameChannelRequest'}
      responses:
        '200':
          description: The renamed channel.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Channel'}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: deleteChannel
      summary: Deletes a channel other than the default one, with its messages and attachments. Admins only.
      responses:
        '204': {description: The channel is deleted.}
        default: {$ref: '#/components/responses/Error'}
  /bands/{bandId}/channels/{channelId}/mute:
    parameters:
      - $ref: '#/components/parameters/BandId'
      - $ref: '#/components/parameters/ChatChannelId'
    put:
      operationId: setChannelMute
      summary: Mutes or unmutes the channel for the caller.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/SetChannelMuteRequest'}
      responses:
        '200':
          description: The channel.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Channel'}
        default: {$ref: '#/components/responses/Error'}
  /bands/{bandId}/channels/{channelId}/read-mark:
    parameters:
      - $ref: '#/components/parameters/BandId'
      - $ref: '#/components/parameters/ChatChannelId'
    put:
      operationId: advanceReadMark
      summary: Advances the caller's read mark to a message. A reply advances the mark of its thread.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/AdvanceReadMarkRequest'}
      responses:
        '204': {description: The mark is at or past the message.}
        default: {$ref: '#/components/responses/Error'}
components:
  parameters:
    ChatChannelId: {name: channelId, in: path, required: true, schema: {type: string, format: uuid}}
  schemas:
    Changes:
      required: [channels]
      properties:
        channels:
          type: array
          description: All of the caller's channels and DMs, whatever the cursor.
          items: {$ref: '#/components/schemas/Channel'}
    ClientEvents:
      properties:
        message.read: {$ref: '#/components/schemas/ReadFrame'}
        typing: {$ref: '#/components/schemas/TypingFrame'}
    ServerEvents:
      properties:
        channel.created: {$ref: '#/components/schemas/Channel'}
        message.read: {$ref: '#/components/schemas/ReadMark'}
        typing: {$ref: '#/components/schemas/TypingEvent'}
    ChannelKind:
      type: string
      enum: [channel, dm]
    Channel:
      type: object
      description: A channel or DM as the caller sees it.
      required:
        [
          id,
          bandId,
          kind,
          name,
          memberIds,
          isDefault,
          createdAt,
          muted,
          unreadCount,
          lastMessageVersion,
          readMarks,
          version,
        ]
      properties:
        id: {type: string, format: uuid}
        bandId: {type: string, format: uuid}
        kind: {$ref: '#/components/schemas/ChannelKind'}
        name: {type: string, description: Empty for a DM.}
        memberIds:
          type: array
          description: The participants of a DM. Empty for a channel.
          items: {type: string, format: uuid}
        isDefault: {type: boolean}
        createdAt: {type: string, format: date-time}
        muted: {type: boolean}
        unreadCount:
          type: integer
          description: Other members' messages after the caller's read mark, without replies, counted up to 100.
        lastMessageVersion:
          type: integer
          format: int64
          description: The highest version among the messages, or 0.
        lastMessage: {$ref: '#/components/schemas/Message'}
        readMarks: {type: array, items: {$ref: '#/components/schemas/ReadMark'}}
        version:
          {type: integer, format: int64, description: The band version that this summary covers.}
    ChannelList:
      type: object
      required: [items]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Channel'}}
    CreateChannelRequest:
      type: object
      required: [id]
      properties:
        id: {type: string, format: uuid}
        kind: {$ref: '#/components/schemas/ChannelKind'}
        name: {type: string, maxLength: 30, description: Required unless kind is dm.}
        memberIds:
          type: array
          maxItems: 50
          description: The participants of a DM. The caller is always one.
          items: {type: string, format: uuid}
    RenameChannelRequest:
      type: object
      required: [name]
      properties:
        name: {type: string, minLength: 1, maxLength: 30}
    SetChannelMuteRequest:
      type: object
      required: [muted]
      properties:
        muted: {type: boolean}
    AdvanceReadMarkRequest:
      type: object
      required: [messageId]
      properties:
        messageId: {type: string, format: uuid}
    ReadFrame:
      type: object
      required: [bandId, channelId, messageId]
      properties:
        bandId: {type: string, format: uuid}
        channelId: {type: string, format: uuid}
        messageId: {type: string, format: uuid}
    ReadMark:
      type: object
      required: [channelId, userId, sequence, lastReadAt]
      properties:
        channelId: {type: string, format: uuid}
        parentId: {type: string, format: uuid, description: Present in the mark of a thread.}
        userId: {type: string, format: uuid}
        sequence:
          {type: integer, format: int64, description: The sequence of the last message read.}
        lastReadAt: {type: string, format: date-time}
    TypingFrame:
      type: object
      required: [bandId, channelId]
      properties:
        bandId: {type: string, format: uuid}
        channelId: {type: string, format: uuid}
        parentId: {type: string, format: uuid}
    TypingEvent:
      type: object
      required: [bandId, channelId, userId]
      properties:
        bandId: {type: string, format: uuid}
        channelId: {type: string, format: uuid}
        parentId: {type: string, format: uuid}
        userId: {type: string, format: uuid}
