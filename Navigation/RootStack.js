import { createStackNavigator } from '@react-navigation/stack';
import { useProfiles } from '../Context/ProfilesContext';
import DisclaimerPage from '../Pages/Disclaimer/DisclaimerPage';
import UnreadableDataPage from '../Pages/Disclaimer/UnreadableDataPage';
import ProfilePage from '../Pages/Profile/ProfilePage';
import DailyPage from '../Pages/Readings/DailyPage';
import DestinyPage from '../Pages/Readings/DestinyPage';
import MonthlyPage from '../Pages/Readings/MonthlyPage';
import WealthPage from '../Pages/Readings/WealthPage';
import YearlyPage from '../Pages/Readings/YearlyPage';
import FullChartPage from '../Pages/Saju/FullChartPage';
import WorkingsPage from '../Pages/Saju/WorkingsPage';
import { layout } from '../styles/theme';
import Tabs from './Tabs';

const Stack = createStackNavigator();

// Behind functions, so that a page's code and text are not run until it is opened.
const MAIN_PAGES = {
  Tabs: () => Tabs,
  Profile: () => ProfilePage,
  Workings: () => WorkingsPage,
  FullChart: () => FullChartPage,
  Destiny: () => DestinyPage,
  Yearly: () => YearlyPage,
  Monthly: () => MonthlyPage,
  Daily: () => DailyPage,
  Wealth: () => WealthPage,
};

function pagesFor({ problem, profiles, appState }) {
  if (problem) return { UnreadableData: () => UnreadableDataPage };
  if (profiles.length > 0) return MAIN_PAGES;
  if (appState.disclaimerAcceptedAt) return { FirstProfile: () => ProfilePage };
  return { Disclaimer: () => DisclaimerPage };
}

export default function RootStack() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, cardStyle: layout.fill }}>
      {Object.entries(pagesFor(useProfiles())).map(([name, page]) => (
        <Stack.Screen key={name} name={name} getComponent={page} />
      ))}
    </Stack.Navigator>
  );
}
