import { sortSummaries } from './sortSummaries';

const createSummary = (title, createdAt, updatedAt, isPinned) => ({
  title,
  updatedAt,
  map: { createdAt, isPinned },
});
const summaries = [
  createSummary('Week 10', '2026-01-01', '2026-12-30'),
  createSummary('week 2', '2026-03-01', '2026-12-01'),
  createSummary('Écoles', '2028-01-01', '2028-02-01'),
  createSummary('Zoo', '2020-01-01', '2020-01-01', true),
];

it.each([
  ['updated', ['Zoo', 'Week 10', 'week 2', 'Écoles']],
  ['created', ['Zoo', 'week 2', 'Week 10', 'Écoles']],
  ['title', ['Zoo', 'Écoles', 'week 2', 'Week 10']],
])('sorts by %s after the pinned maps', (order, expected) =>
  expect(
    sortSummaries(summaries, order, Date.UTC(2026, 11, 31)).map(
      ({ title }) => title,
    ),
  ).toEqual(expected),
);
