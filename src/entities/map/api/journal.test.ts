import { insertOutline } from '../model/commands/insertNodes';
import { selectMapSummary } from '../model/librarySlice';
import { createTestProfile } from '../testing/createTestProfile';

let profile, tab, mapId;
beforeEach(async () => {
  jest.useFakeTimers();
  profile = createTestProfile();
  tab = await profile.openTab();
  mapId = tab.createMap('Trip(Food)');
  await tab.flush();
  profile.storage.getWriteFault = () => 'before';
});

const getJournalLength = () =>
  [...profile.journalStorage.values.values()].join('').length;

/** Like localStorage, stores the entries that precede the one over `quota`. */
function setJournalQuota(quota) {
  profile.journalStorage.setMany = async entries => {
    for (const [key, value] of Object.entries<string>(entries)) {
      if (getJournalLength() + value.length > quota) {
        throw new Error(`journal exceeds quota ${quota}`);
      }
      profile.journalStorage.values.set(key, value);
    }
  };
}

function pasteNodes(nodeCount) {
  const nodes = Array.from({ length: nodeCount }, (_, index) => ({
    text: `Topic ${index}`,
    children: [],
  }));
  tab.runCommand(
    insertOutline({
      parentId: tab.getId('Trip'),
      outline: { nodes, relations: [] },
    }),
  );
}

function reloadTab() {
  tab.tabs.hideTab();
  return profile.copyProfile().openTab(mapId);
}

it('replays an edit that spans several journal values', async () => {
  pasteNodes(3000);
  const reloadedTab = await reloadTab();

  expect(profile.journalStorage.values.size).toBeGreaterThan(2);
  expect(reloadedTab.getRecords()).toEqual(tab.getRecords());
  expect(
    selectMapSummary(reloadedTab.getState(), mapId).dataLoss,
  ).toBeUndefined();
});

it('replays no part of an edit over the quota, reports it, and keeps the other edits', async () => {
  setJournalQuota(700_000);
  tab.addNode('Food', 'Rice');
  pasteNodes(3000);
  await tab.flush();
  tab.setText('Food', 'Meals');
  const reloadedTab = await reloadTab();

  expect(reloadedTab.getNotation()).toBe('Trip(Meals(Rice))');
  expect(selectMapSummary(reloadedTab.getState(), mapId).dataLoss).toBe(
    'unstoredEdit',
  );
});

it('reports a lost edit while the journal and the storage are still full', async () => {
  setJournalQuota(5000);
  pasteNodes(100);
  await tab.flush();
  const fullProfile = profile.copyProfile();
  fullProfile.storage.getWriteFault = () => 'before';
  const reloadedTab = await fullProfile.openTab(mapId);

  expect(selectMapSummary(reloadedTab.getState(), mapId).dataLoss).toBe(
    'unstoredEdit',
  );
});

it('leaves an edit over the quota to its tab when a second tab opens', async () => {
  setJournalQuota(700_000);
  pasteNodes(3000);
  await tab.flush();
  tab.setText('Food', 'Meals');
  tab.tabs.hideTab();
  await tab.flush();
  profile.storage.getWriteFault = () => null;
  await profile.openTab();
  await tab.flush();
  const reloadedTab = await reloadTab();

  expect(reloadedTab.getNotation()).toMatch(/Meals.*Topic.2999/);
  expect(
    selectMapSummary(reloadedTab.getState(), mapId).dataLoss,
  ).toBeUndefined();
  expect(getJournalLength()).toBe(0);
});

it.each(['before', 'after'])(
  'coalesces keystrokes while writes fail %s their effect',
  async fault => {
    profile.storage.getWriteFault = () => fault;
    let text = 'Food';
    for (let keyIndex = 0; keyIndex < 300; keyIndex++) {
      tab.setText(text, (text += 'x'));
      await jest.advanceTimersByTimeAsync(300);
    }

    expect((await reloadTab()).getNotation()).toBe(`Trip(${text})`);
    expect(getJournalLength()).toBeLessThan(4000);
  },
);
