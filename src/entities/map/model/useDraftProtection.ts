import { useLayoutEffect } from 'react';

import type { ElementReference } from '@abstract/records/tree';
import { useAppDispatch } from '@shared/lib/store/hooks';

import { protectDraft } from './openMapThunks';

/** Keeps edits from other tabs and devices out of the text input of `element`. */
export function useDraftProtection(element: ElementReference | null): void {
  const dispatch = useAppDispatch();
  const { kind, id } = element ?? {};
  useLayoutEffect(
    () => (kind && id ? dispatch(protectDraft({ kind, id })) : undefined),
    [dispatch, kind, id],
  );
}
