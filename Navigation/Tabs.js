import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { enableScreens } from 'react-native-screens';
import AppText from '../Components/AppText';
import Icon from '../Components/Icon';
import DiaryPage from '../Pages/Diary/DiaryPage';
import FortunePage from '../Pages/Fortune/FortunePage';
import HomePage from '../Pages/Home/HomePage';
import MeditationPage from '../Pages/Meditation/MeditationPage';
import { colors } from '../styles/theme';

// Phones have this on already. On the web it takes hidden tabs out of the keyboard's reach.
enableScreens();

const Tab = createBottomTabNavigator();
const BAR_HEIGHT = 58;

const TABS = {
  Home: { icon: 'weather-sunset-up', page: () => HomePage },
  Fortune: { icon: 'yin-yang', page: () => FortunePage },
  Diary: { icon: 'notebook-outline', page: () => DiaryPage },
  Meditation: { icon: 'meditation', page: () => MeditationPage },
};

export default function Tabs() {
  const { bottom } = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={({ route: { name } }) => ({
        headerShown: false,
        tabBarAccessibilityLabel: name,
        tabBarInactiveTintColor: colors.secondary,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: { height: BAR_HEIGHT + bottom },
        tabBarIcon: ({ color }) => <Icon name={TABS[name].icon} color={color} />,
        tabBarLabel: ({ color }) => (
          <AppText variant="caption" color={color} tight>
            {name}
          </AppText>
        ),
      })}
    >
      {Object.entries(TABS).map(([name, { page }]) => (
        <Tab.Screen key={name} name={name} getComponent={page} />
      ))}
    </Tab.Navigator>
  );
}
