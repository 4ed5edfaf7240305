import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { displayName } from '../../../app.json';
import { TableScreen } from '../../table/screens/TableScreen';
import type { Tray } from '../../tray/tray';
import { colors } from '../../ui/theme';
import { linking } from './linking';
import { OtherScreen, preloadOtherScreens } from './OtherScreen';
import { OTHER_ROUTES, type Routes } from './routes';

const Stack = createNativeStackNavigator<Routes>();

const theme: Theme = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.table } };

const documentTitle = { formatter: () => displayName };

const AT_TABLE = { routes: [{ name: 'Table' }] };

/** `startAtTable` ignores the browser's address, which may name the screen that just failed. */
export function Navigator({ tray, startAtTable }: { tray: Tray; startAtTable: boolean }) {
  return (
    <NavigationContainer
      theme={theme}
      linking={linking}
      documentTitle={documentTitle}
      initialState={startAtTable ? AT_TABLE : undefined}
      onReady={preloadOtherScreens}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Table">{() => <TableScreen tray={tray} />}</Stack.Screen>
        {OTHER_ROUTES.map((name) => (
          <Stack.Screen key={name} name={name} component={OtherScreen} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
