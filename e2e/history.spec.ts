import { readFileSync } from 'node:fs';
import { expect, payFrom, test } from './support';

/** The `seq` of each row in view, from the top. */
const rowsInView = (phone) =>
  phone.part(/^entry-/).evaluateAll((rows) =>
    rows
      .map((row) => [
        row.getBoundingClientRect().top,
        Number(row.dataset.testid.slice(6)),
      ])
      .filter(([top]) => top > 100 && top < window.innerHeight)
      .sort(([first], [second]) => first - second)
      .map(([, seq]) => seq)
  );

const sentQueries = ({ link }) =>
  link.requests
    .flatMap(({ body }) => [...new URLSearchParams(body).values()])
    .filter((message) => message.includes('structuredQuery'))
    .map((message) => JSON.parse(message).addTarget.query.structuredQuery);

const indexFor = ({ from, where: { fieldFilter }, orderBy }) => ({
  collectionGroup: from[0].collectionId,
  queryScope: 'COLLECTION',
  fields: [
    { ...fieldFilter.field, arrayConfig: fieldFilter.op.replace('ARRAY_', '') },
    { ...orderBy[0].field, order: orderBy[0].direction },
  ],
});

test('History pages back with no gap or duplicate while new entries arrive', async ({
  devices,
}) => {
  const table = await devices.game(3, { phoneCount: 1 });
  const [aki] = table.phones;
  await payFrom(table, 1, [0], 777);
  for (let seq = 2; seq <= 80; seq += 1) await payFrom(table, 1, [2], 1);
  await aki.tap(
    'Bank',
    '+5',
    aki.control('checkbox', 'Cy'),
    aki.part('submit'),
    aki.control('tab', 'History')
  );
  await expect(aki.part('entry-81')).toContainText('Bank → Cy');
  const olderPages = () =>
    sentQueries(aki).filter(({ startAt }) => startAt).length;
  expect(olderPages()).toBeLessThanOrEqual(1);

  await payFrom(table, 2, [], 1);
  await expect(aki.part('entry-82')).toBeInViewport({ ratio: 0.9 });

  const seen = new Set();
  for (let step = 0; step < 200 && !seen.has(1); step += 1) {
    await expect(async () => {
      const rows = await rowsInView(aki);
      expect(rows.length).toBeGreaterThan(5);
      expect(rows).toEqual(rows.map((_, index) => rows[0] - index));
      rows.forEach((seq) => seen.add(seq));
    }).toPass({ timeout: 10_000 });
    await aki.part('history').evaluate((list) => (list.scrollTop += 300));
    if (step % 4 === 3) await payFrom(table, 2, [], 1);
  }
  expect([...seen].filter((seq) => seq <= 82)).toHaveLength(82);
  expect(olderPages()).toBe(3);

  // The whole game is searched, and the host's bank work for others is left out.
  await aki.tap(aki.control('radio', 'Involving me'));
  await expect(aki.part(/^entry-/)).toHaveText([/Ben → Aki.*\+777/]);
  await payFrom(table, 2, [0], 9);
  await expect(aki.part(/^entry-/)).toHaveCount(2);

  // Production refuses a filtered, ordered query without its index. The emulator does not.
  const needed = sentQueries(aki)
    .filter(({ where }) => where)
    .map(indexFor);
  expect(needed).toEqual(
    JSON.parse(readFileSync('firestore.indexes.json', 'utf8')).indexes
  );
});
