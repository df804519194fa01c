import { StyleSheet, useWindowDimensions } from 'react-native';
import TextField from '../../Components/form/TextField';
import { MAX_TEXT_LENGTH } from '../../Engine/diary/measures';
import { visibleLength } from '../../Engine/text/length';
import { grouped } from '../../Engine/text/phrases';

// The text scrolls inside a box small enough to fit between the header and the keyboard.
const SHARE_OF_SCREEN = 0.22;

export default function JournalField({ error, ...props }) {
  const height = useWindowDimensions().height * SHARE_OF_SCREEN;
  const length = visibleLength(props.value);
  const count = `${grouped(length)} of ${grouped(MAX_TEXT_LENGTH)} characters`;
  return (
    <TextField
      label="Journal"
      multiline
      hint={count}
      error={error ?? (length > MAX_TEXT_LENGTH ? count : undefined)}
      style={[styles.journal, { height }]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ journal: { textAlignVertical: 'top' } });
