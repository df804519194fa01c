import { View } from 'react-native';
import { layout } from '../styles/theme';
import AppText from './AppText';
import IconButton from './IconButton';

/** A title between two arrows. An arrow with no handler is disabled. */
export default function Stepper({ title, detail, unit, onPrevious, onNext }) {
  return (
    <View style={layout.row}>
      <IconButton
        icon="chevron-left"
        label={`Previous ${unit}`}
        disabled={!onPrevious}
        onPress={onPrevious}
      />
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
      <IconButton icon="chevron-right" label={`Next ${unit}`} disabled={!onNext} onPress={onNext} />
    </View>
  );
}
