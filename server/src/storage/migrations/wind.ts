import type { Migration } from 'kysely';

export const createWindTables: Migration = {
  up: async ({ schema }) => {
    await schema
      .createTable('stations')
      .addColumn('id', 'text', (column) => column.primaryKey())
      .addColumn('name', 'text', (column) => column.notNull())
      .addColumn('lat', 'double precision', (column) => column.notNull())
      .addColumn('lon', 'double precision', (column) => column.notNull())
      .addColumn('elevation', 'double precision')
      .addColumn('cadence_min', 'double precision', (column) =>
        column.notNull()
      )
      .addColumn('country', 'text')
      .addColumn('described_at', 'bigint', (column) => column.notNull())
      .execute();
    await schema
      .createTable('readings')
      .addColumn('station_id', 'text', (column) => column.notNull())
      .addColumn('observed_at', 'bigint', (column) => column.notNull())
      .addColumn('received_at', 'bigint', (column) => column.notNull())
      .addColumn('speed_kt', 'double precision', (column) => column.notNull())
      .addColumn('gust_kt', 'double precision')
      .addColumn('direction_deg', 'integer')
      .addPrimaryKeyConstraint('readings_key', ['station_id', 'observed_at'])
      .execute();
    for (const time of ['observed_at', 'received_at']) {
      await schema
        .createIndex(`readings_by_${time}`)
        .on('readings')
        .column(time)
        .execute();
    }
  },
};
