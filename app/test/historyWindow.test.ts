import fc from 'fast-check';
import {
  EMPTY_WINDOW,
  withNewestPage,
  withOlderPage,
} from '../src/components/history/utils/historyWindow';

test('however pages and payments interleave, the window has no gap or duplicate', () => {
  const step = fc.oneof(
    fc.integer({ min: 1, max: 8 }),
    fc.constantFrom('ask', 'answer')
  );
  fc.assert(
    fc.property(
      fc.array(step, { maxLength: 40, size: 'max' }),
      fc.constantFrom(null, 'me'),
      (steps, involving) => {
        const [all, asked] = [[], []];
        const matching = () =>
          all.filter(
            ({ involvedIds }) => !involving || involvedIds.includes(involving)
          );
        let view = EMPTY_WINDOW;

        for (const next of steps) {
          if (next === 'ask') {
            asked.push(view.oldestSeq);
          } else if (next === 'answer') {
            const before = asked.shift();
            const entries = matching()
              .filter(({ seq }) => seq < before)
              .slice(0, 3);
            view = withOlderPage(view, before, {
              entries,
              isLast: entries.length < 3,
            });
          } else {
            for (let count = 0; count < next; count += 1)
              all.unshift({
                seq: all.length + 1,
                involvedIds: all.length % 3 ? [] : ['me'],
              });
            view = withNewestPage(view, all.slice(0, 5), involving);
          }
          expect(view.entries).toEqual(
            matching().filter(({ seq }) => seq >= view.oldestSeq)
          );
        }
      }
    ),
    { seed: 20, numRuns: 150 }
  );
});
