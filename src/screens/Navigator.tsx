import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { displayName } from '../../app.json';
import { colors } from '../ui/theme';
import { FairDiceScreen } from './fair/FairDiceScreen';
import { HistoryScreen } from './history/HistoryScreen';
import { RollDetailScreen } from './history/RollDetailScreen';
import { linking } from './linking';
import { PurchaseScreen } from './purchase/PurchaseScreen';
import type { Routes } from './routes';
import { SetEditorScreen } from './sets/SetEditorScreen';
import { SetsScreen } from './sets/SetsScreen';
import { NoticesScreen } from './settings/NoticesScreen';
import { PrivacyScreen } from './settings/PrivacyScreen';
import { SettingsScreen } from './settings/SettingsScreen';
import { SkinsScreen } from './settings/SkinsScreen';
import { TableScreen } from './table/TableScreen';

const Stack = createNativeStackNavigator<Routes>();

const theme: Theme = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.table } };

const documentTitle = { formatter: () => displayName };

const AT_TABLE = { routes: [{ name: 'Table' }] };

/** `startAtTable` ignores the browser's address, which may name the screen that just failed. */
export function Navigator({ startAtTable }: { startAtTable: boolean }) {
  return (
    <NavigationContainer
      theme={theme}
      linking={linking}
      documentTitle={documentTitle}
      initialState={startAtTable ? AT_TABLE : undefined}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Table" component={TableScreen} />
        <Stack.Screen name="History" component={HistoryScreen} />
        <Stack.Screen name="RollDetail" component={RollDetailScreen} />
        <Stack.Screen name="Sets" component={SetsScreen} />
        <Stack.Screen name="SetEditor" component={SetEditorScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Skins" component={SkinsScreen} />
        <Stack.Screen name="Purchase" component={PurchaseScreen} />
        <Stack.Screen name="FairDice" component={FairDiceScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="Notices" component={NoticesScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
