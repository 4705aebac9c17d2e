import type { RouteName } from '@shared/config/routes';

type RouteDefinition = { slug: string; parent?: RouteName };
type PartialRoute = { name: RouteName; params?: { mapId: string } };

const ROUTES: Record<RouteName, RouteDefinition> = {
  MapList: { slug: 'maps' },
  Editor: { slug: 'map', parent: 'MapList' },
  Review: { slug: 'review', parent: 'MapList' },
  DeletedMaps: { slug: 'deleted', parent: 'MapList' },
  Paywall: { slug: 'paywall', parent: 'MapList' },
  Settings: { slug: 'settings', parent: 'MapList' },
  Sync: { slug: 'sync', parent: 'Settings' },
  Account: { slug: 'account', parent: 'Settings' },
  Plus: { slug: 'plus', parent: 'Settings' },
  About: { slug: 'about', parent: 'Settings' },
  Privacy: { slug: 'privacy', parent: 'About' },
  Terms: { slug: 'terms', parent: 'About' },
  FontLicenses: { slug: 'font-licenses', parent: 'About' },
  LibraryLicenses: { slug: 'library-licenses', parent: 'About' },
};

const ROUTE_NAMES = Object.keys(ROUTES) as RouteName[];

export function getRouteMapId(route?: { params?: object }): string | null {
  const params = route?.params;
  return params && 'mapId' in params ? String(params.mapId) : null;
}

/**
 * Returns a URL that is only a query string. It is relative to the document,
 * so any static host and sub-path serves it without rewrite rules.
 */
export function formatRoutePath(route: {
  name: string;
  params?: object;
}): string {
  const path = `?screen=${ROUTES[route.name as RouteName].slug}`;
  const mapId = getRouteMapId(route);
  return mapId ? `${path}&mapId=${encodeURIComponent(mapId)}` : path;
}

function listAncestorRoutes(name: RouteName): PartialRoute[] {
  const { parent } = ROUTES[name];
  return parent ? [...listAncestorRoutes(parent), { name: parent }] : [];
}

/** Returns the map list, with the editor of `mapId` on top when it is set. */
export function createMapRoutes(mapId: string | null): PartialRoute[] {
  const routes = listAncestorRoutes('Editor');
  return mapId ? [...routes, { name: 'Editor', params: { mapId } }] : routes;
}

/** Returns the stack for `path`, or `null` when `path` names no screen. */
export function parseRoutePath(path: string): PartialRoute[] | null {
  const parameters = new URLSearchParams(path.split('?')[1] ?? '');
  const slug = parameters.get('screen');
  if (slug === null) {
    return null;
  }
  const name =
    ROUTE_NAMES.find(routeName => ROUTES[routeName].slug === slug) ?? 'MapList';

  return name === 'Editor'
    ? createMapRoutes(parameters.get('mapId'))
    : [...listAncestorRoutes(name), { name }];
}
