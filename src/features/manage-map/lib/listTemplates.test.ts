import { createTestDocument } from '@entities/map/testing/generateDocument';

import { listTemplates } from './listTemplates';

const listNodeRecords = language =>
  listTemplates(language).map(({ content }) => [
    ...createTestDocument(content).nodes.values(),
  ]);
const describeStructure = records =>
  records.map(
    ({ order, side, markerColor, taskState, hasNumberedChildren }) => [
      order,
      side,
      markerColor,
      taskState,
      hasNumberedChildren,
    ],
  );

it('has the same six structures in both languages, fully translated', () => {
  const [english, japanese] = ['en', 'ja'].map(listNodeRecords);

  expect(english).toHaveLength(6);
  expect(japanese.map(describeStructure)).toEqual(
    english.map(describeStructure),
  );
  expect(
    japanese.flat().filter(({ text }) => !/[\u3040-\u9FFF]/.test(text)),
  ).toEqual([]);
});
