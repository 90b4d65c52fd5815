import {StyleSheet, View} from 'react-native';
import {Row} from './layout';

const styles = StyleSheet.create({
  slot: {flexGrow: 1, minWidth: '45%', maxWidth: '100%'},
});

/** Two buttons side by side, or one above the other where their labels would not fit. */
export function ButtonPair({secondary, primary}) {
  return (
    <Row isWrapping>
      <View style={styles.slot}>{secondary}</View>
      <View style={styles.slot}>{primary}</View>
    </Row>
  );
}
