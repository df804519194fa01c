import Icon from '../../Components/Icon';
import { moodLooks } from '../../styles/tokens';

/** A coloured dot with a face, so that a mood never rests on colour alone. */
export default function MoodDot({ mood, size = 20, color = moodLooks[mood - 1].color }) {
  return <Icon name={moodLooks[mood - 1].icon} size={size} color={color} />;
}
