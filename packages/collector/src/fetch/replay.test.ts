import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { createLiveNetwork } from './live';
import { createRecorder } from './record';
import { createReplayNetwork } from './replay';
import { startSite } from './testing/site';

const SOURCE = { url: 'https://venue.example/', apiKey: null };

function makeFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'arts-replay-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  return folder;
}

async function replayOf(captures, now = '2027-01-10T00:00:00Z') {
  const folder = makeFolder();
  const entries = captures.map(([url, day], index) => {
    writeFileSync(join(folder, `${index}.txt`), String(index));
    return {
      file: `${index}.txt`,
      url,
      contentType: 'text/plain',
      capturedAt: `2027-01-${day}T09:00:00-05:00`,
    };
  });
  writeFileSync(join(folder, 'manifest.json'), JSON.stringify(entries));
  return (await createReplayNetwork(join(folder, 'manifest.json'), new Date(now)))(SOURCE);
}

it('serves the latest capture up to now, with its own clock', async () => {
  const fetch = await replayOf(
    ['01', '05', '20'].map((day) => ['https://venue.example/shows', day]),
  );
  const { body, fetchedAt } = await fetch({ url: 'https://www.venue.example/shows/' });
  expect([String(body), fetchedAt]).toEqual(['1', new Date('2027-01-05T14:00:00Z')]);
});

it('prefers the closest query, and has nothing for another path', async () => {
  const fetch = await replayOf([
    ['https://venue.example/feed?from=old', '01'],
    ['https://venue.example/feed?from=old&page=2', '02'],
    [null, '02'],
  ]);
  expect(String((await fetch({ url: 'https://venue.example/feed?from=new' })).body)).toBe('0');
  expect(String((await fetch({ url: 'https://venue.example/feed?from=new&page=2' })).body)).toBe(
    '1',
  );
  await expect(fetch({ url: 'https://venue.example/other' })).rejects.toMatchObject({
    kind: 'not-captured',
  });
});

it('replays what it recorded, run after run, redirects included', async () => {
  const site = await startSite({ '/old': { status: 301, headers: { location: '/new' } } });
  onTestFinished(site.close);
  const [folder, url] = [makeFolder(), `${site.origin}/old`];
  const days = [new Date('2027-01-01T12:00:00Z'), new Date('2027-01-02T12:00:00Z')];
  for (const day of days) {
    site.pages['/new'] = day.toISOString();
    const recorder = await createRecorder(createLiveNetwork({ clock: () => day }), folder);
    await recorder.network({ url, apiKey: null })({ url });
    await recorder.save();
  }
  for (const day of days) {
    const replayed = await (
      await createReplayNetwork(join(folder, 'manifest.json'), day)
    )(SOURCE)({ url });
    expect([String(replayed.body), replayed.url]).toEqual([
      day.toISOString(),
      `${site.origin}/new`,
    ]);
  }
});

it('names a manifest that it cannot use', async () => {
  const file = join(makeFolder(), 'manifest.json');
  writeFileSync(file, '[{"url": "https://venue.example/"}]');
  await expect(createReplayNetwork(file, new Date())).rejects.toThrow(`${file} is not a manifest`);
});
