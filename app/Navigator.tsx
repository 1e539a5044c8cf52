import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator, type StackNavigationOptions } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { Backdrop } from '@/components/ui/Backdrop';
import { COLORS } from '@/constants/theme';
import { TicketsScreen } from './analysis/TicketsScreen';
import { ImportRowScreen } from './import/ImportRowScreen';
import { ImportScreen } from './import/ImportScreen';
import { MainScreen } from './MainScreen';
import type { Routes } from './routes';
import { BackupScreen } from './settings/BackupScreen';
import { HelpScreen } from './settings/HelpScreen';
import { PlanScreen } from './settings/PlanScreen';
import { RestoreScreen } from './settings/RestoreScreen';
import { SettingsScreen } from './settings/SettingsScreen';
import { SitesScreen } from './settings/SitesScreen';
import { CombinationsScreen } from './ticket/CombinationsScreen';
import { EditTicketScreen } from './ticket/EditTicketScreen';
import { QuickAddScreen } from './ticket/QuickAddScreen';
import { ResultScreen } from './ticket/ResultScreen';

const Stack = createStackNavigator<Routes>();

const THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: COLORS.night } };

// Without `flex`, a card grows to its content in a browser and nothing scrolls.
const SCREEN_OPTIONS: StackNavigationOptions = { headerShown: false, cardStyle: { flex: 1 } };

export const Navigator = (): ReactElement => (
  <NavigationContainer theme={THEME} documentTitle={{ enabled: false }}>
    <Stack.Navigator
      screenOptions={SCREEN_OPTIONS}
      screenLayout={({ children }) => <Backdrop>{children}</Backdrop>}
    >
      <Stack.Screen name="Main" component={MainScreen} />
      <Stack.Screen name="QuickAdd" component={QuickAddScreen} />
      <Stack.Screen name="EditTicket" component={EditTicketScreen} />
      <Stack.Screen name="Combinations" component={CombinationsScreen} />
      <Stack.Screen name="Result" component={ResultScreen} />
      <Stack.Screen name="Tickets" component={TicketsScreen} />
      <Stack.Screen name="Import" component={ImportScreen} />
      <Stack.Screen name="ImportRow" component={ImportRowScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Sites" component={SitesScreen} />
      <Stack.Screen name="Backup" component={BackupScreen} />
      <Stack.Screen name="Restore" component={RestoreScreen} />
      <Stack.Screen name="Plan" component={PlanScreen} />
      <Stack.Screen name="Help" component={HelpScreen} />
    </Stack.Navigator>
  </NavigationContainer>
);
