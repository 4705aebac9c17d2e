/** The sections of each menu, from the top. `tiles` sets the items side by side. */
export const MENU_SECTIONS = {
  selection: [
    { id: 'node', layout: 'tiles' },
    { id: 'clipboard', layout: 'tiles' },
    { id: 'content', layout: 'tiles' },
    { id: 'emphasis', layout: 'tiles' },
    { id: 'position', layout: 'tiles' },
    { id: 'structure', layout: 'list' },
    { id: 'subtree', layout: 'list' },
  ],
  map: [
    { id: 'view', layout: 'tiles' },
    { id: 'layout', layout: 'list' },
    { id: 'learning', layout: 'list' },
    { id: 'document', layout: 'list' },
    { id: 'help', layout: 'list' },
  ],
} as const;

export type MenuId = keyof typeof MENU_SECTIONS;
export type MenuSectionId = (typeof MENU_SECTIONS)[MenuId][number]['id'];
