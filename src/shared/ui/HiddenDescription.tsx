import { Platform, StyleSheet, Text } from 'react-native';

type Props = { id: string; text?: string };

/** The target of an `aria-describedby`, which only browsers have. */
export function HiddenDescription({ id, text }: Props) {
  return text && Platform.OS === 'web' ? (
    <Text id={id} style={styles.hidden}>
      {text}
    </Text>
  ) : null;
}

const styles = StyleSheet.create({ hidden: { display: 'none' } });
