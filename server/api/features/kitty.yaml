paths:
  /bands/{bandId}/kitty-entries:
    parameters:
      - $ref: '#/components/parameters/BandId'
    get:
      operationId: listKittyEntries
      summary: Lists the ledger, newest first.
      responses:
        '200':
          description: The entries.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/KittyEntryList'}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: createKittyEntry
      summary: Adds an entry. An admin's is confirmed, and a member's is pending.
      description: A write that takes the sum of confirmed amounts past 15 digits gets 409 ledger_full.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/CreateKittyEntryRequest'}
      responses:
        '200':
          description: The stored entry, when id is repeated.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/KittyEntry'}
        '201':
          description: The new entry.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/KittyEntry'}
        default: {$ref: '#/components/responses/Error'}
  /bands/{bandId}/kitty-entries/{entryId}:
    parameters:
      - $ref: '#/components/parameters/BandId'
      - {name: entryId, in: path, required: true, schema: {type: string, format: uuid}}
    patch:
      operationId: updateKittyEntry
      summary: Confirms or rejects an entry. Admins only. Confirming a rejected entry gets 409 entry_rejected.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/UpdateKittyEntryRequest'}
      responses:
        '200':
          description: The entry.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/KittyEntry'}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: deleteKittyEntry
      summary: Withdraws the caller's own pending entry. Any other status gets 409 entry_not_pending.
      description: An unknown ID gets 404 not_found, after which the caller's create with that ID gets 410 resource_deleted.
      responses:
        '200': {$ref: '#/components/responses/Deleted'}
        default: {$ref: '#/components/responses/Error'}
  /bands/{bandId}/kitty-splits:
    parameters:
      - $ref: '#/components/parameters/BandId'
    post:
      operationId: splitKittyFee
      summary: Pays equal shares of a fee as confirmed expenses, in one transaction. Admins only.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/SplitKittyFeeRequest'}
      responses:
        '200':
          description: The stored entries, when id is repeated.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/KittyEntryList'}
        '201':
          description: The new entries.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/KittyEntryList'}
        default: {$ref: '#/components/responses/Error'}
components:
  schemas:
    ChangedResources:
      properties:
        kittyEntries: {type: array, items: {$ref: '#/components/schemas/KittyEntry'}}
    KittyEntryList:
      type: object
      required: [items]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/KittyEntry'}}
    KittyEntryType:
      type: string
      enum: [income, expense]
    KittyEntryStatus:
      type: string
      enum: [pending, confirmed, rejected]
    KittyEntry:
      type: object
      required:
        [
          id,
          bandId,
          type,
          amountMinor,
          description,
          date,
          payerId,
          status,
          createdBy,
          createdAt,
          version,
        ]
      properties:
        id: {type: string, format: uuid}
        bandId: {type: string, format: uuid}
        type: {$ref: '#/components/schemas/KittyEntryType'}
        amountMinor:
          {type: integer, format: int64, description: In the minor unit of the band's currency.}
        description: {type: string}
        date: {type: string, format: date}
        payerId: {type: string, format: uuid}
        payeeId:
          {
            type: string,
            format: uuid,
            description: The member who receives this share of a split fee.,
          }
        eventId: {type: string, format: uuid}
        status: {$ref: '#/components/schemas/KittyEntryStatus'}
        createdBy: {type: string, format: uuid}
        createdAt: {type: string, format: date-time}
        confirmedBy: {type: string, format: uuid}
        confirmedAt: {type: string, format: date-time}
        rejectedBy: {type: string, format: uuid}
        rejectedAt: {type: string, format: date-time}
        version: {type: integer, format: int64}
    CreateKittyEntryRequest:
      type: object
      required: [id, type, amountMinor, description, date, payerId]
      properties:
        id: {type: string, format: uuid}
        type: {$ref: '#/components/schemas/KittyEntryType'}
        amountMinor: {type: integer, format: int64, minimum: 1, maximum: 999999999999}
        currency:
          type: string
          maxLength: 3
          description: The currency of amountMinor. Any but the band's gets 409 currency_changed.
        description: {type: string, minLength: 1, maxLength: 200, pattern: '\S'}
        date: {type: string, format: date}
        payerId: {type: string, format: uuid}
        eventId: {type: string, format: uuid}
    UpdateKittyEntryRequest:
      type: object
      required: [status]
      properties:
        status: {type: string, enum: [confirmed, rejected]}
    SplitKittyFeeRequest:
      type: object
      required: [id, feeMinor, payeeIds, description, date]
      properties:
        id: {type: string, format: uuid}
        feeMinor: {type: integer, format: int64, minimum: 1, maximum: 999999999999}
        currency: {type: string, maxLength: 3, description: As in CreateKittyEntryRequest.}
        payeeIds:
          {
            type: array,
            minItems: 1,
            maxItems: 200,
            uniqueItems: true,
            items: {type: string, format: uuid},
          }
        description: {type: string, minLength: 1, maxLength: 200, pattern: '\S'}
        date: {type: string, format: date}
        eventId: {type: string, format: uuid}
        addsIncome: {type: boolean, description: Also adds feeMinor as a confirmed income entry.}
