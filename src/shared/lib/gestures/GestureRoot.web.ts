// The web reads pointer events directly, and does not load Gesture Handler.
export { View as GestureRoot } from 'react-native';
