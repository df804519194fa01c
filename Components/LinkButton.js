import { StyleSheet } from 'react-native';
import { colors, TOUCH_SIZE } from '../styles/tokens';
import AppText from './AppText';
import Tappable from './Tappable';

export default function LinkButton({ label, style, ...props }) {
  return (
    <Tappable label={label} style={[styles.link, style]} {...props}>
      <AppText variant="label" color={colors.mint}>
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({ link: { alignSelf: 'flex-start', minWidth: TOUCH_SIZE } });
