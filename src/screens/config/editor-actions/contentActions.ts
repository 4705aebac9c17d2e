import { defineActions } from '@entities/editor/model/actions/defineActions';
import { editorActions } from '@entities/editor/model/editorSlice';
import {
  applyToSelectedNode,
  selectHasSelectedNode,
} from '@entities/editor/model/selectionSelectors';
import {
  openSelectedLink,
  selectHasSelectedLink,
} from '@features/edit-content/model/activateControl';
import {
  BOUNDARY_TOGGLE,
  createTextStyleToggle,
  DONE_TOGGLE,
  NUMBERING_TOGGLE,
  TASK_TOGGLE,
} from '@features/edit-content/model/nodeToggles';

import { selectIncludesNode } from './selectIncludesNode';

const CONTENT_TILE = {
  menuSection: 'content',
  isAvailable: selectHasSelectedNode,
} as const;
const EMPHASIS_TILE = {
  menuSection: 'emphasis',
  isAvailable: selectIncludesNode,
} as const;

const openNodeDialog = (kind: 'details' | 'link') =>
  applyToSelectedNode(
    nodeId => dispatch => dispatch(editorActions.openDialog({ kind, nodeId })),
  );

export const CONTENT_ACTIONS = defineActions('content:group', {
  toggleTask: {
    ...CONTENT_TILE,
    ...TASK_TOGGLE,
    label: 'content:actions.checkbox',
    icon: 'check-square',
    keys: { all: ['Mod+Shift+Enter'] },
    isAvailable: selectIncludesNode,
  },
  toggleDone: {
    ...DONE_TOGGLE,
    label: 'content:actions.tick',
    icon: 'check',
    keys: { all: ['Alt+Enter'] },
    isAvailable: DONE_TOGGLE.isEnabled,
  },
  editDetails: {
    ...CONTENT_TILE,
    label: 'content:actions.details',
    icon: 'file-text',
    keys: { all: ['Mod+i'] },
    thunk: openNodeDialog('details'),
  },
  editLink: {
    ...CONTENT_TILE,
    label: 'content:actions.link',
    icon: 'link',
    keys: { all: ['Mod+Shift+l'] },
    thunk: openNodeDialog('link'),
  },
  openLink: {
    label: 'content:actions.openLink',
    icon: 'external-link',
    keys: { all: ['Mod+o'] },
    isAvailable: selectHasSelectedLink,
    thunk: openSelectedLink(),
  },
  toggleBold: {
    ...EMPHASIS_TILE,
    ...createTextStyleToggle('bold'),
    label: 'content:actions.bold',
    icon: 'bold',
    keys: { all: ['Mod+b'] },
  },
  toggleBox: {
    ...EMPHASIS_TILE,
    ...createTextStyleToggle('box'),
    label: 'content:actions.box',
    icon: 'square',
  },
  toggleStrikethrough: {
    ...EMPHASIS_TILE,
    ...createTextStyleToggle('strikethrough'),
    label: 'content:actions.strikethrough',
    icon: 'minus',
    keys: { all: ['Mod+Shift+x'] },
  },
  toggleBoundary: {
    ...EMPHASIS_TILE,
    ...BOUNDARY_TOGGLE,
    label: 'content:actions.cloud',
    icon: 'cloud',
  },
  toggleNumbering: {
    ...EMPHASIS_TILE,
    ...NUMBERING_TOGGLE,
    label: 'content:actions.numbering',
    icon: 'hash',
  },
});
