import StackScreen from '../../Components/StackScreen';
import Headline from './Headline';
import Section from './Section';
import { useSajuReading } from './useSajuReading';

export default function WealthPage() {
  const { reading } = useSajuReading('wealth');
  return (
    <StackScreen title="Wealth">
      <Headline reading={reading} />
      {reading.sections.map((section) => (
        <Section key={section.id} {...section} />
      ))}
    </StackScreen>
  );
}
