import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { PlusFeature } from '@abstract/entitlement/plusFeatures';
import type { PlusProduct } from '@abstract/entitlement/types';
import type { ElementReference } from '@abstract/records/tree';

export type EditorParameters = {
  mapId: string;
  /** Opens the root node in edit mode. */
  isNew?: boolean;
  /** The element to reveal and select. */
  focus?: ElementReference;
  /** Opens the find bar with this query. */
  query?: string;
};

export type RootStackParamList = {
  MapList: undefined;
  /** A preloaded editor has no parameters. */
  Editor: EditorParameters | undefined;
  Review: undefined;
  DeletedMaps: undefined;
  Settings: undefined;
  Sync: undefined;
  Account: undefined;
  Plus: undefined;
  Paywall: { feature?: PlusFeature; product?: PlusProduct } | undefined;
  About: undefined;
  Privacy: undefined;
  Terms: undefined;
  FontLicenses: undefined;
  LibraryLicenses: undefined;
};

export type RouteName = keyof RootStackParamList;

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}
