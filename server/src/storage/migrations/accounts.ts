import type { ColumnDefinitionBuilder, Migration } from 'kysely';

const ownedByUser = (
  column: ColumnDefinitionBuilder
): ColumnDefinitionBuilder =>
  column.notNull().references('users.id').onDelete('cascade');

export const createAccountTables: Migration = {
  up: async ({ schema }) => {
    await schema
      .createTable('users')
      .addColumn('id', 'text', (column) => column.primaryKey())
      .addColumn('provider', 'text', (column) => column.notNull())
      .addColumn('subject', 'text', (column) => column.notNull())
      .addColumn('email', 'text')
      .addColumn('created_at', 'bigint', (column) => column.notNull())
      // Not a reference: a pin outlives its station, and may precede its saving.
      .addColumn('home_station_id', 'text')
      .addUniqueConstraint('users_identity', ['provider', 'subject'])
      .execute();
    await schema
      .createTable('sessions')
      .addColumn('token_hash', 'text', (column) => column.primaryKey())
      .addColumn('user_id', 'text', ownedByUser)
      .addColumn('last_used_at', 'bigint', (column) => column.notNull())
      .execute();
    for (const column of ['user_id', 'last_used_at']) {
      await schema
        .createIndex(`sessions_by_${column}`)
        .on('sessions')
        .column(column)
        .execute();
    }
    await schema
      .createTable('apple_grants')
      .addColumn('user_id', 'text', ownedByUser)
      .addColumn('client_id', 'text', (column) => column.notNull())
      .addColumn('refresh_token', 'text', (column) => column.notNull())
      .addPrimaryKeyConstraint('apple_grants_key', ['user_id', 'client_id'])
      .execute();
    await schema
      .createTable('gear')
      .addColumn('user_id', 'text', ownedByUser)
      .addColumn('id', 'text', (column) => column.notNull())
      .addColumn('updated_at', 'bigint', (column) => column.notNull())
      .addColumn('kind', 'text')
      .addColumn('size', 'double precision')
      .addColumn('unit', 'text')
      .addColumn('label', 'text')
      .addPrimaryKeyConstraint('gear_key', ['user_id', 'id'])
      .execute();
  },
};
