paths:
  /bands/{bandId}/polls:
    parameters:
      - $ref: '#/components/parameters/BandId'
    get:
      operationId: listPolls
      summary: Lists the polls, newest first.
      responses:
        '200':
          description: The polls.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/PollList'}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: createPoll
      summary: Opens a poll that closes at closesAt.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/CreatePollRequest'}
      responses:
        '200':
          description: The stored poll, when id is repeated.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Poll'}
        '201':
          description: The new poll.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Poll'}
        default: {$ref: '#/components/responses/Error'}
  /bands/{bandId}/polls/{pollId}:
    parameters:
      - $ref: '#/components/parameters/BandId'
      - {name: pollId, in: path, required: true, schema: {type: string, format: uuid}}
    get:
      operationId: getPoll
      summary: Returns the poll.
      responses:
        '200':
          description: The poll.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Poll'}
        default: {$ref: '#/components/responses/Error'}
    patch:
      operationId: updatePoll
      summary: Moves the close time. Its creator or an admin only. A closed poll gets 409 poll_closed.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/UpdatePollRequest'}
      responses:
        '200':
          description: The poll.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Poll'}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: deletePoll
      summary: Deletes the poll and its votes. Its creator or an admin only.
      responses:
        '200': {$ref: '#/components/responses/Deleted'}
        default: {$ref: '#/components/responses/Error'}
  /bands/{bandId}/polls/{pollId}/vote:
    parameters:
      - $ref: '#/components/parameters/BandId'
      - {name: pollId, in: path, required: true, schema: {type: string, format: uuid}}
    put:
      operationId: setPollVote
      summary: Sets or replaces the caller's vote. A closed poll gets 409 poll_closed.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/SetPollVoteRequest'}
      responses:
        '200':
          description: The poll, with its votes.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Poll'}
        default: {$ref: '#/components/responses/Error'}
  /bands/{bandId}/polls/{pollId}/close:
    parameters:
      - $ref: '#/components/parameters/BandId'
      - {name: pollId, in: path, required: true, schema: {type: string, format: uuid}}
    post:
      operationId: closePoll
      summary: Closes the poll now. Its creator or an admin only.
      responses:
        '200':
          description: The poll, with its votes.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Poll'}
        default: {$ref: '#/components/responses/Error'}
components:
  schemas:
    ChangedResources:
      properties:
        polls: {type: array, items: {$ref: '#/components/schemas/Poll'}}
    PollList:
      type: object
      required: [items]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Poll'}}
    PollStatus:
      type: string
      enum: [open, closed]
    PollOption:
      type: object
      required: [id, text]
      properties:
        id: {type: string, format: uuid}
        text: {type: string}
    PollVote:
      type: object
      required: [userId, optionIds]
      properties:
        userId: {type: string, format: uuid}
        optionIds: {type: array, items: {type: string, format: uuid}}
    Poll:
      type: object
      required:
        [
          id,
          bandId,
          question,
          options,
          multi,
          closesAt,
          status,
          voterCount,
          createdBy,
          createdAt,
          version,
        ]
      properties:
        id: {type: string, format: uuid}
        bandId: {type: string, format: uuid}
        question: {type: string}
        options: {type: array, items: {$ref: '#/components/schemas/PollOption'}}
        multi: {type: boolean}
        closesAt: {type: string, format: date-time}
        status: {$ref: '#/components/schemas/PollStatus'}
        voterCount: {type: integer}
        votes:
          type: array
          description: Absent until the caller has voted or the poll has closed, and when nobody voted.
          items: {$ref: '#/components/schemas/PollVote'}
        createdBy: {type: string, format: uuid}
        createdAt: {type: string, format: date-time}
        version: {type: integer, format: int64}
    NewPollOption:
      type: object
      required: [text]
      properties:
        id: {type: string, format: uuid, description: Generated when absent.}
        text: {type: string, minLength: 1, maxLength: 100, pattern: '\S'}
    CreatePollRequest:
      type: object
      required: [id, question, options, multi, closesAt]
      properties:
        id: {type: string, format: uuid}
        question: {type: string, minLength: 1, maxLength: 200, pattern: '\S'}
        options:
          {
            type: array,
            minItems: 2,
            maxItems: 10,
            items: {$ref: '#/components/schemas/NewPollOption'},
          }
        multi: {type: boolean}
        closesAt: {type: string, format: date-time}
    UpdatePollRequest:
      type: object
      required: [closesAt]
      properties:
        closesAt: {type: string, format: date-time}
    SetPollVoteRequest:
      type: object
      required: [optionIds]
      properties:
        optionIds:
          {
            type: array,
            minItems: 1,
            maxItems: 10,
            uniqueItems: true,
            items: {type: string, format: uuid},
          }
