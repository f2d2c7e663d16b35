import type { SqlRow, SqlValue } from '@/services/sqlDriver';

import type { Connection } from './database';

/** SQLite before 3.32, which older Android versions ship, binds at most 999 parameters. */
const MAX_PARAMETER_COUNT = 999;

type ColumnType = 'scalar' | 'boolean' | 'json';

/** Maps entities to the rows of a table whose columns are named like the entity's fields. */
export interface Table<Entity extends { id: string }> {
  name: string;
  /** `clauses` is constant SQL that follows the table name; values go in `parameters`. */
  select(connection: Connection, clauses?: string, parameters?: SqlValue[]): Promise<Entity[]>;
  /** Rejects when no row has `id`. */
  getById(connection: Connection, id: string): Promise<Entity>;
  insert(connection: Connection, entities: readonly Entity[]): Promise<void>;
  update(connection: Connection, id: string, changes: Partial<Entity>): Promise<void>;
  deleteById(connection: Connection, id: string): Promise<void>;
}

function encodeValue(value: unknown, type: ColumnType): SqlValue {
  if (value === null) {
    return null;
  }
  if (type === 'json') {
    return JSON.stringify(value);
  }
  return typeof value === 'string' ? value : Number(value);
}

export function createPlaceholders(count: number): string {
  return Array(count).fill('?').join(', ');
}

export function defineTable<Entity extends { id: string }>(
  name: string,
  columnTypes: Record<keyof Entity, ColumnType>,
): Table<Entity> {
  const columns = Object.keys(columnTypes) as (keyof Entity & string)[];
  const encodedColumns = columns.filter((column) => columnTypes[column] !== 'scalar');
  const columnList = columns.map((column) => `"${column}"`).join(', ');
  const rowPlaceholders = `(${createPlaceholders(columns.length)})`;
  const rowsPerInsert = Math.floor(MAX_PARAMETER_COUNT / columns.length);

  function decodeRow(row: SqlRow): Entity {
    const entity: Record<string, unknown> = row;
    for (const column of encodedColumns) {
      const value = row[column];
      if (value !== null) {
        entity[column] = columnTypes[column] === 'json' ? JSON.parse(String(value)) : value === 1;
      }
    }
    return entity as Entity;
  }

  async function select(connection: Connection, clauses = '', parameters: SqlValue[] = []) {
    const rows = await connection.execute(`SELECT ${name}.* FROM ${name} ${clauses}`, parameters);
    return rows.map(decodeRow);
  }

  return {
    name,
    select,
    async getById(connection, id) {
      const [entity] = await select(connection, 'WHERE id = ?', [id]);
      if (!entity) {
        throw new Error(`${name} has no row with id ${id}`);
      }
      return entity;
    },
    async insert(connection, entities) {
      for (let start = 0; start < entities.length; start += rowsPerInsert) {
        const batch = entities.slice(start, start + rowsPerInsert);
        await connection.execute(
          `INSERT INTO ${name} (${columnList}) VALUES ${batch.map(() => rowPlaceholders).join(', ')}`,
          batch.flatMap((entity) =>
            columns.map((column) => encodeValue(entity[column], columnTypes[column])),
          ),
        );
      }
    },
    async update(connection, id, changes) {
      const changedColumns = columns.filter((column) => changes[column] !== undefined);
      await connection.execute(
        `UPDATE ${name} SET ${changedColumns.map((column) => `"${column}" = ?`).join(', ')} WHERE id = ?`,
        [...changedColumns.map((column) => encodeValue(changes[column], columnTypes[column])), id],
      );
    },
    async deleteById(connection, id) {
      await connection.execute(`DELETE FROM ${name} WHERE id = ?`, [id]);
    },
  };
}
