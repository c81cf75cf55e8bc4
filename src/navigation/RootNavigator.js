import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { BackupScreen } from '../screens/BackupScreen';
import { CoverageScreen } from '../screens/CoverageScreen';
import { DisclaimerScreen } from '../screens/DisclaimerScreen';
import { GearDetailScreen } from '../screens/GearDetailScreen';
import { GearEditorScreen } from '../screens/GearEditorScreen';
import { LocationEditorScreen } from '../screens/LocationEditorScreen';
import { PrivacyScreen } from '../screens/PrivacyScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { useTheme } from '../theme';
import { MainTabs } from './MainTabs';

const Stack = createNativeStackNavigator();

/** One native stack above the tabs, so a pushed screen covers the tab bar and any tab opens it. */
export function RootNavigator() {
  const { colors, isDark } = useTheme();

  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };

  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="MainTabs" component={MainTabs} />
        <Stack.Screen name="LocationEditor" component={LocationEditorScreen} />
        <Stack.Screen name="GearDetail" component={GearDetailScreen} />
        <Stack.Screen name="GearEditor" component={GearEditorScreen} />
        <Stack.Screen name="Coverage" component={CoverageScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Backup" component={BackupScreen} />
        <Stack.Screen name="Disclaimer" component={DisclaimerScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
