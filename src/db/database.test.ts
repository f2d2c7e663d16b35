import { createSqlJsDriver } from '@dev/fakes/sqlJsDriver';

import { createDatabase } from './database';
import { migrateDatabase, NewerDatabaseError } from './migrate';
import { defineTable } from './table';

const CREATE_NOTE_TABLE = 'CREATE TABLE note (id TEXT PRIMARY KEY, tags TEXT, isPinned INTEGER)';
const noteTable = defineTable('note', { id: 'scalar', tags: 'json', isPinned: 'boolean' });

function buildNote(id) {
  return { id, tags: ['a'], isPinned: true };
}

async function createNoteDatabase() {
  const database = createDatabase(createSqlJsDriver());
  await migrateDatabase(database, [[CREATE_NOTE_TABLE]]);
  return database;
}

function insertNotes(database, notes) {
  return database.runTransaction((connection) => noteTable.insert(connection, notes));
}

describe('runTransaction', () => {
  it('rolls back earlier writes when a later one fails', async () => {
    const database = await createNoteDatabase();

    const transaction = database.runTransaction(async (connection) => {
      await noteTable.insert(connection, [buildNote('1')]);
      await noteTable.insert(connection, [buildNote('1')]);
    });

    await expect(transaction).rejects.toThrow('UNIQUE');
    expect(await database.runExclusive(noteTable.select)).toEqual([]);
  });

  it('keeps a concurrent write out of a transaction that fails', async () => {
    const database = await createNoteDatabase();

    await Promise.allSettled([
      insertNotes(database, [buildNote('1'), buildNote('1')]),
      insertNotes(database, [buildNote('2')]),
    ]);

    expect(await database.runExclusive(noteTable.select)).toEqual([buildNote('2')]);
  });
});

describe('defineTable', () => {
  it('inserts more values than one statement can bind', async () => {
    const database = await createNoteDatabase();
    const notes = Array.from({ length: 1000 }, (_, index) => buildNote(String(index)));

    await insertNotes(database, notes);

    expect(await database.runExclusive(noteTable.select)).toEqual(notes);
  });

  it('stores SQL syntax, emoji and Chinese as text', async () => {
    const database = await createNoteDatabase();
    const note = buildNote(`'); DROP TABLE note; -- 🌱 雌二醇`);

    await insertNotes(database, [note]);

    expect(await database.runExclusive(noteTable.select)).toEqual([note]);
  });
});

describe('migrateDatabase', () => {
  it('keeps the previous schema and rows when a migration fails', async () => {
    const database = await createNoteDatabase();
    await insertNotes(database, [buildNote('1')]);

    const migration = migrateDatabase(database, [[CREATE_NOTE_TABLE], ['DROP TABLE note', 'X']]);

    await expect(migration).rejects.toThrow('syntax error');
    expect(await database.runExclusive(noteTable.select)).toEqual([buildNote('1')]);
  });

  it('rejects a database from a later version', async () => {
    const database = await createNoteDatabase();

    await expect(migrateDatabase(database, [])).rejects.toThrow(NewerDatabaseError);
  });
});
