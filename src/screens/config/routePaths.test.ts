import { formatRoutePath, parseRoutePath } from './routePaths';

const parseRouteNames = path => parseRoutePath(path)?.map(route => route.name);

it('puts the parent screens beneath a deep URL on any sub-path', () => {
  expect(parseRouteNames('/apps/ink/index.html?screen=privacy')).toEqual([
    'MapList',
    'Settings',
    'About',
    'Privacy',
  ]);
});

it('keeps only mapId of the editor parameters', () => {
  const path = formatRoutePath({
    name: 'Editor',
    params: { mapId: 'a&b', isNew: true, query: 'visa' },
  });

  expect(parseRoutePath(`/${path}`)).toEqual([
    { name: 'MapList' },
    { name: 'Editor', params: { mapId: 'a&b' } },
  ]);
});

it.each(['/?screen=unknown', '/?screen=map', '/?screen=constructor'])(
  'opens the map list for the invalid URL %s',
  path => expect(parseRouteNames(path)).toEqual(['MapList']),
);

it.each(['/', '/?source=homescreen'])('returns null for %s', path =>
  expect(parseRoutePath(path)).toBeNull(),
);
