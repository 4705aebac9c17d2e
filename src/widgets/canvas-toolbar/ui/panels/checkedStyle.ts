export const CHECKED_STYLE = {
  backgroundColor: '$accentSurface',
  hoverStyle: { backgroundColor: '$accentSurface' },
} as const;
