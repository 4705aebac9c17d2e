import { getDefaultValues } from '@abstract/records/fields/fieldValues';
import { NODE_FIELDS } from '@abstract/records/fields/nodeFields';

export const DEFAULT_NODE_FIELDS = {
  parentId: null,
  order: 0,
  text: '',
  ...getDefaultValues(NODE_FIELDS),
};
