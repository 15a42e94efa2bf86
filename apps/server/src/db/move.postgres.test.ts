import { join } from 'node:path';
import { makeEvent } from '@arts-events/domain/testing/factories';
import { beforeEach, expect, it, onTestFinished } from 'vitest';
import { saveEvents } from '../collection/store';
import { makeFolder } from '../collection/testing/town';
import { administer, createTestLocation, withDatabase } from '../testing/database';
import { describeOnPostgres } from '../testing/postgres-suite';
import { envFor, runCommand } from '../testing/processes';
import { moveToPostgres } from './move';
import { writeFirstRelease } from './testing/first-release';

let file;
let url;

/** By table, in an order that does not depend on the database. */
const rowsIn = (location) =>
  withDatabase(location, async (db) => {
    const rows = {};
    for (const { name } of await db.introspection.getTables()) {
      const all = await db.selectFrom(name).selectAll().execute();
      rows[name] = all.map((row) => JSON.stringify(row)).sort();
    }
    return rows;
  });

describeOnPostgres('moving an embedded database into PostgreSQL', () => {
  beforeEach(async () => {
    const place = await createTestLocation();
    onTestFinished(place.remove);
    [file, url] = [join(makeFolder(), 'arts-events.db'), place.location.url];
    await writeFirstRelease({ file });
  });

  it('copies every row of every table', async () => {
    const events = Array.from({ length: 450 }, () => makeEvent());
    await withDatabase({ file }, (db) => saveEvents(db, events));
    const before = await rowsIn({ file });
    expect(Object.keys(before).filter((table) => before[table].length === 0)).toEqual([]);

    const result = await runCommand(['move-to-postgres'], {
      ...envFor({ file }),
      ...envFor({ url }),
    });
    expect(result).toMatchObject({ code: 0, stdout: expect.stringContaining('events: 455 rows') });
    expect(await rowsIn({ url })).toEqual(before);
    expect(await rowsIn({ file })).toEqual(before);
  });

  it('refuses a target that holds anything', async () => {
    await moveToPostgres(file, url);
    const moved = await rowsIn({ url });
    await expect(moveToPostgres(file, url)).rejects.toThrow(/not empty/);
    expect(await rowsIn({ url })).toEqual(moved);
  });

  it('adds no table to someone else’s database', async () => {
    await administer('create table recipes as select 1 as id', url);
    await expect(moveToPostgres(file, url)).rejects.toThrow(/"recipes" has rows/);
    await expect(administer('select from users', url)).rejects.toThrow(/does not exist/);
  });

  it('leaves the target empty when it fails part way, so that it can be tried again', async () => {
    const empty = await rowsIn({ url });
    await administer('alter table sessions add constraint trap check (false)', url);
    await expect(moveToPostgres(file, url)).rejects.toThrow(/trap/);
    expect(await rowsIn({ url })).toEqual(empty);

    await administer('alter table sessions drop constraint trap', url);
    expect((await moveToPostgres(file, url)).get('sessions')).toBe(2);
  });

  it('refuses while anything else has the file open', async () => {
    await withDatabase({ file }, () => expect(moveToPostgres(file, url)).rejects.toThrow(/in use/));
  });
});
