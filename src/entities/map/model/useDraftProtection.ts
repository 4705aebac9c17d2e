import { useEffect } from 'react';

import type { ElementReference } from '@abstract/records/tree';
import { useAppDispatch } from '@shared/lib/store/hooks';

import { protectDraft } from './openMapThunks';

/** Keeps edits from other tabs and devices out of the text input of `element`. */
export function useDraftProtection(element: ElementReference | null): void {
  const dispatch = useAppDispatch();
  const { kind, id } = element ?? {};
  // A dispatch in a layout effect would render every changed subscriber again.
  useEffect(
    () => (kind && id ? dispatch(protectDraft({ kind, id })) : undefined),
    [dispatch, kind, id],
  );
}
