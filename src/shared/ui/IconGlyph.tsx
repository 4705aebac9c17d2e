export { Feather as IconGlyph } from '@react-native-vector-icons/feather/static';
