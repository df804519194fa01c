import { useNavigation } from '@react-navigation/native';
import ListPanel from '../../Components/ListPanel';
import ListRow from '../../Components/ListRow';

export default function DreamList({ title, dreams }) {
  const navigation = useNavigation();
  return (
    <ListPanel title={title}>
      {dreams.map(({ id, keyword }) => (
        <ListRow key={id} title={keyword} onPress={() => navigation.push('Dream', { id })} />
      ))}
    </ListPanel>
  );
}
