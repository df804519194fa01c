import { StyleSheet, View } from 'react-native';
import AppText from './AppText';
import Tappable from './Tappable';

/** One column of a bar chart: its figure, its bar, and `children` beneath. */
export default function BarButton({ figure, height, color, style, children, ...props }) {
  return (
    <Tappable style={[styles.column, style]} {...props}>
      <AppText variant="caption" tight>
        {figure}
      </AppText>
      <View style={[styles.bar, { height, backgroundColor: color }]} />
      {children}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'center', justifyContent: 'flex-end', gap: 2 },
  bar: { width: 22, borderRadius: 7 },
});
