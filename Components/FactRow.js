import { StyleSheet, View } from 'react-native';
import { layout, space } from '../styles/tokens';
import AppText from './AppText';

/** A name and its value on one line, with an explanation beneath. */
export default function FactRow({ name, value, children }) {
  return (
    <View style={styles.box}>
      <View style={styles.line}>
        <AppText variant="strong">{name}</AppText>
        <AppText variant="strong">{value}</AppText>
      </View>
      {children && <AppText variant="note">{children}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { ...layout.inset, gap: space.xs },
  line: { ...layout.wrap, rowGap: 0, justifyContent: 'space-between' },
});
