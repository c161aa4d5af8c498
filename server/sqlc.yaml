version: '2'
sql:
  - engine: postgresql
    schema: migrations
    queries: internal/*/*.sql
    gen:
      go:
        package: db
        out: internal/db
        sql_package: pgx/v5
        emit_empty_slices: true
        emit_exported_queries: true
        emit_pointers_for_null_types: true
        overrides:
          - {db_type: uuid, go_type: github.com/google/uuid.UUID}
          - {
              db_type: uuid,
              nullable: true,
              go_type: {import: github.com/google/uuid, type: UUID, pointer: true},
            }
          - {db_type: timestamptz, go_type: time.Time}
          - {
              db_type: timestamptz,
              nullable: true,
              go_type: {import: time, type: Time, pointer: true},
            }
          - {db_type: date, go_type: time.Time}
          - {db_type: date, nullable: true, go_type: {import: time, type: Time, pointer: true}}
          - column: events.schedule
            go_type: {import: gigbag/server/internal/api, type: EventScheduleItem, slice: true}
          - column: events.fee
            go_type: {import: gigbag/server/internal/api, type: EventFee, pointer: true}
          - column: messages.reactions
            go_type: {import: gigbag/server/internal/api, type: MessageReaction, slice: true}
