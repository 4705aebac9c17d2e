const palette = {
  ink: '#26303F',
  ivory: '#FFFDF7',
  chalk: '#F1EDE2',
  yellow: '#F5CE3E',
};

/** A callout lies on the paper, which is light in both themes. */
const calloutColors = {
  callout: palette.ink,
  calloutPressed: '#414B5C',
  onCallout: palette.ivory,
};

export const lightTheme = {
  background: '#F5F0E3',
  surface: palette.ivory,
  surfaceMuted: '#F5F0E3',
  text: palette.ink,
  textSecondary: '#5F6877',
  border: '#E2DBC9',
  borderStrong: '#8C8877',
  outline: palette.ink,
  primary: palette.ink,
  onPrimary: palette.ivory,
  accent: '#2F62D6',
  accentSurface: '#E8EFFC',
  danger: '#B92D26',
  dangerSurface: '#FCE8E4',
  success: '#22713F',
  successSurface: '#E4F3E6',
  warning: '#7A5600',
  warningSurface: '#FDF1C4',
  knownSurface: '#9ADCB0',
  missedSurface: '#FFE1C0',
  highlight: palette.yellow,
  onHighlight: palette.ink,
  ...calloutColors,
  hover: 'rgba(38, 48, 63, 0.05)',
  pressed: 'rgba(38, 48, 63, 0.12)',
  scrim: 'rgba(28, 34, 45, 0.42)',
  shadow: 'rgba(66, 54, 24, 0.14)',
};

export type ThemeColors = typeof lightTheme;
export type ThemeColor = `$${keyof ThemeColors}`;

export const darkTheme: ThemeColors = {
  background: '#171B23',
  surface: '#232935',
  surfaceMuted: '#2D3442',
  text: palette.chalk,
  textSecondary: '#AAB2C0',
  border: '#384152',
  borderStrong: '#7C8698',
  outline: '#667186',
  primary: palette.chalk,
  onPrimary: '#1C222D',
  accent: '#8FB2FF',
  accentSurface: '#26344F',
  danger: '#FF9A91',
  dangerSurface: '#472A2C',
  success: '#7FD6A0',
  successSurface: '#213B31',
  warning: palette.yellow,
  warningSurface: '#3E3720',
  knownSurface: '#24603F',
  missedSurface: '#6B4520',
  highlight: palette.yellow,
  onHighlight: palette.ink,
  ...calloutColors,
  hover: 'rgba(241, 237, 226, 0.07)',
  pressed: 'rgba(241, 237, 226, 0.15)',
  scrim: 'rgba(6, 8, 12, 0.62)',
  shadow: 'rgba(0, 0, 0, 0.32)',
};
