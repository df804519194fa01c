import Panel from '../../Components/Panel';
import Paragraphs from '../../Components/reading/Paragraphs';
import Reason from '../../Components/reading/Reason';

const ICONS = {
  action: 'checkbox-marked-circle-outline',
  balance: 'chart-donut',
  contacts: 'vector-intersection',
  cycles: 'timeline-clock-outline',
  days: 'calendar-check-outline',
  doubts: 'help-rhombus-outline',
  keeping: 'piggy-bank-outline',
  lifeStages: 'stairs',
  love: 'heart-outline',
  money: 'wallet-outline',
  nature: 'sprout-outline',
  people: 'account-heart-outline',
  rest: 'weather-night',
  samjae: 'umbrella-outline',
  season: 'weather-partly-cloudy',
  stars: 'star-four-points-outline',
  strength: 'scale-balance',
  theme: 'crosshairs-gps',
  undertone: 'waves',
  work: 'briefcase-outline',
};

/** A statement with its basis beneath. `children` go above the text. */
export default function Section({ id, title, text, why, children }) {
  return (
    <Panel title={title} icon={ICONS[id]}>
      {children}
      <Paragraphs text={text} />
      <Reason why={why} />
    </Panel>
  );
}
