export { SearchResults } from '@features/search-maps/ui/SearchResults';

export { MapListOverlays } from './MapListOverlays';
export { MapSelectionBar } from './MapSelectionBar';
