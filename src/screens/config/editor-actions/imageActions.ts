import { defineActions } from '@entities/editor/model/actions/defineActions';
import {
  applyToSelectedNode,
  selectHasSelectedNode,
} from '@entities/editor/model/selectionSelectors';
import {
  chooseImage,
  editImage,
  removeImage,
  selectHasSelectedImage,
  viewImage,
} from '@features/edit-image/model/imageThunks';

export const IMAGE_ACTIONS = defineActions('content:group', {
  editImage: {
    label: 'photos:photo',
    icon: 'image',
    keys: { all: ['Mod+Shift+o'] },
    menuSection: 'content',
    isAvailable: selectHasSelectedNode,
    thunk: applyToSelectedNode(editImage),
  },
  viewImage: {
    label: 'photos:actions.view',
    icon: 'maximize',
    isAvailable: selectHasSelectedImage,
    thunk: applyToSelectedNode(viewImage),
  },
  replaceImage: {
    label: 'photos:actions.replace',
    icon: 'refresh-cw',
    isAvailable: selectHasSelectedImage,
    thunk: applyToSelectedNode(chooseImage),
  },
  removeImage: {
    label: 'photos:actions.remove',
    icon: 'trash-2',
    isAvailable: selectHasSelectedImage,
    thunk: applyToSelectedNode(removeImage),
  },
});
