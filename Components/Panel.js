import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card } from 'react-native-paper';
import { colors, layout, NARROW_WIDTH, radius, space } from '../styles/theme';
import AppText from './AppText';
import Icon from './Icon';

/** `slim` gives a grid inside it the panel's full width. */
export default function Panel({ title, icon, slim, style, children }) {
  // Seven columns of a thumb's width need nearly all of a small phone.
  const bleeds = useWindowDimensions().width < NARROW_WIDTH && slim;
  return (
    <Card mode="contained" style={[styles.card, bleeds && styles.bleed]}>
      <View style={[styles.content, slim && styles.slim, style]}>
        {title && (
          <View style={layout.row}>
            {icon && <Icon name={icon} size={22} />}
            <AppText variant="heading" role="heading" aria-level={2} style={layout.fill}>
              {title}
            </AppText>
          </View>
        )}
        {children}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: colors.slate, borderRadius: radius.panel },
  content: { padding: space.lg, gap: space.md },
  bleed: { marginHorizontal: 2 - space.md },
  slim: { paddingHorizontal: space.xs - 1, paddingVertical: space.sm, gap: space.xs },
});
