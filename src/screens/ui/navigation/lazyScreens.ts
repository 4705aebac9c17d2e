import { createLazyScreen } from './createLazyScreen';

export const ReviewScreen = createLazyScreen(
  async () => (await import('../review/ReviewScreen')).ReviewScreen,
);
export const SyncScreen = createLazyScreen(
  async () => (await import('../SyncScreen')).SyncScreen,
);
export const AccountScreen = createLazyScreen(
  async () => (await import('../AccountScreen')).AccountScreen,
);
export const PlusScreen = createLazyScreen(
  async () => (await import('../PlusScreen')).PlusScreen,
);
export const PaywallScreen = createLazyScreen(
  async () => (await import('../PaywallScreen')).PaywallScreen,
);
export const FontLicensesScreen = createLazyScreen(
  async () => (await import('../about/FontLicensesScreen')).FontLicensesScreen,
);
export const LibraryLicensesScreen = createLazyScreen(
  async () =>
    (await import('../about/LibraryLicensesScreen')).LibraryLicensesScreen,
);
