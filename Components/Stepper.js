import { View } from 'react-native';
import { layout } from '../styles/tokens';
import AppText from './AppText';
import IconButton from './IconButton';

/** A title between two buttons, by default arrows through `unit`s. One with no handler is disabled. */
export default function Stepper({
  title,
  detail,
  unit,
  previous = { icon: 'chevron-left', label: `Previous ${unit}` },
  next = { icon: 'chevron-right', label: `Next ${unit}` },
  onPrevious,
  onNext,
}) {
  return (
    <View style={layout.row}>
      <IconButton {...previous} disabled={!onPrevious} onPress={onPrevious} />
      <View style={layout.fill} aria-live="polite">
        <AppText variant="heading" role="heading" aria-level={2} centred tight>
          {title}
        </AppText>
        {detail && (
          <AppText variant="caption" centred>
            {detail}
          </AppText>
        )}
      </View>
      <IconButton {...next} disabled={!onNext} onPress={onNext} />
    </View>
  );
}
