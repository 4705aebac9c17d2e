export const OUTLINE_LIST_ID = 'outline-list';
