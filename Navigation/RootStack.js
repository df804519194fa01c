import { createStackNavigator } from '@react-navigation/stack';
import { useProfiles } from '../Context/ProfilesContext';
import AstrologyReadingPage from '../Pages/Astrology/AstrologyReadingPage';
import EntryPage from '../Pages/Diary/EntryPage';
import DisclaimerPage from '../Pages/Disclaimer/DisclaimerPage';
import UnreadableDataPage from '../Pages/Disclaimer/UnreadableDataPage';
import DreamPage from '../Pages/Dreams/DreamPage';
import DreamThemePage from '../Pages/Dreams/DreamThemePage';
import DreamsPage from '../Pages/Dreams/DreamsPage';
import InsightsPage from '../Pages/Insights/InsightsPage';
import QuizPage from '../Pages/Insights/QuizPage';
import BreathingPage from '../Pages/Meditation/BreathingPage';
import ProfilePage from '../Pages/Profile/ProfilePage';
import DailyPage from '../Pages/Readings/DailyPage';
import DestinyPage from '../Pages/Readings/DestinyPage';
import MonthlyPage from '../Pages/Readings/MonthlyPage';
import WealthPage from '../Pages/Readings/WealthPage';
import YearlyPage from '../Pages/Readings/YearlyPage';
import ReportsPage from '../Pages/Reports/ReportsPage';
import FullChartPage from '../Pages/Saju/FullChartPage';
import WorkingsPage from '../Pages/Saju/WorkingsPage';
import SettingsPage from '../Pages/Settings/SettingsPage';
import PastDrawPage from '../Pages/Tarot/PastDrawPage';
import PastDrawsPage from '../Pages/Tarot/PastDrawsPage';
import TarotPage from '../Pages/Tarot/TarotPage';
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
  AstrologyReading: () => AstrologyReadingPage,
  Entry: () => EntryPage,
  Reports: () => ReportsPage,
  Breathing: () => BreathingPage,
  Tarot: () => TarotPage,
  PastDraws: () => PastDrawsPage,
  PastDraw: () => PastDrawPage,
  Dreams: () => DreamsPage,
  DreamTheme: () => DreamThemePage,
  Dream: () => DreamPage,
  Insights: () => InsightsPage,
  Quiz: () => QuizPage,
  Settings: () => SettingsPage,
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
