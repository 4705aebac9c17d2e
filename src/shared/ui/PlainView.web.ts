/**
 * For numerous views whose props and style are also valid in the DOM. A `View`
 * of react-native-web takes several times as long to render.
 */
export const PlainView = 'div';
