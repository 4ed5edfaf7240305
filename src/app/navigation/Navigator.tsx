import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ComponentType, type ReactNode, Suspense } from 'react';
import { displayName } from '../../../app.json';
import { TableScreen } from '../../table/screens/TableScreen';
import { colors } from '../../ui/theme';
import { linking } from './linking';
import { OTHER_ROUTES, type OtherRoute, type Routes, type ScreenProps } from './routes';
import { preloadOtherScreens, useOtherScreens } from './useOtherScreens';

const Stack = createNativeStackNavigator<Routes>();

const theme: Theme = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.table } };

const documentTitle = { formatter: () => displayName };

const AT_TABLE = { routes: [{ name: 'Table' }] };

function OtherScreen<Name extends OtherRoute>(props: ScreenProps<Name>) {
  const Screen: ComponentType<ScreenProps<Name>> = useOtherScreens()[props.route.name as Name];
  return <Screen {...props} />;
}

const awaited = ({ children }: { children: ReactNode }) => <Suspense>{children}</Suspense>;

/** `startAtTable` ignores the browser's address, which may name the screen that just failed. */
export function Navigator({ startAtTable }: { startAtTable: boolean }) {
  return (
    <NavigationContainer
      theme={theme}
      linking={linking}
      documentTitle={documentTitle}
      initialState={startAtTable ? AT_TABLE : undefined}
      onReady={preloadOtherScreens}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Table" component={TableScreen} />
        {OTHER_ROUTES.map((name) => (
          <Stack.Screen key={name} name={name} component={OtherScreen} layout={awaited} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
