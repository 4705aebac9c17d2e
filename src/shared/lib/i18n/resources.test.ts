import { englishResources } from './englishResources';
import { japaneseResources } from './japaneseResources';

function flattenMessages(value, path = '') {
  return typeof value === 'string'
    ? [[path, value]]
    : Object.entries(value).flatMap(([key, child]) =>
        flattenMessages(child, `${path}.${key}`),
      );
}

/** Japanese has one plural category, so it has no `_one` keys. */
function listVariablesByKey(messages) {
  return Object.fromEntries(
    flattenMessages(messages)
      .filter(([key]) => !key.endsWith('_one'))
      .map(([key, message]) => [
        key,
        [...new Set(message.match(/(?<={{\s*)\w+/g))].sort(),
      ]),
  );
}

describe.each(Object.keys(englishResources))('namespace %s', namespace => {
  it('has the same keys and variables in English and Japanese', () => {
    expect(listVariablesByKey(japaneseResources[namespace])).toEqual(
      listVariablesByKey(englishResources[namespace]),
    );
  });

  it('has both English plural forms of each counted message', () => {
    const keys = flattenMessages(englishResources[namespace]).map(
      ([key]) => key,
    );
    const listStems = suffix =>
      keys
        .filter(key => key.endsWith(suffix))
        .map(key => key.slice(0, -suffix.length))
        .sort();

    expect(listStems('_one')).toEqual(listStems('_other'));
  });
});
