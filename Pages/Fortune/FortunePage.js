import TabScreen from '../../Components/TabScreen';
import SajuView from '../Saju/SajuView';

export default function FortunePage() {
  return (
    <TabScreen title="Fortune">
      <SajuView />
    </TabScreen>
  );
}
