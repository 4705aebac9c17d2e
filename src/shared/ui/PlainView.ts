export { View as PlainView } from 'react-native';
