import type { LinkingOptions } from '@react-navigation/native';
import { ADDRESSES, type Routes } from './routes';

const names = Object.entries(ADDRESSES);

/**
 * Gives each screen an address, so that Back and reload work. The screen is named in the query
 * and not the path, so the build can be served as plain files from any folder.
 */
export const linking: LinkingOptions<Routes> | undefined = {
  prefixes: [],
  getPathFromState({ routes, index = routes.length - 1 }) {
    const route = routes[index];
    const screen = names.find(([name]) => name === route?.name)?.[1];
    const query = screen ? `?${new URLSearchParams({ screen, ...route?.params })}` : '';
    return location.pathname + query;
  },
  getStateFromPath(path) {
    const { screen, ...params } = Object.fromEntries(new URL(path, location.href).searchParams);
    const top = names.filter(([, each]) => each === screen).map(([name]) => ({ name, params }));
    return { routes: [{ name: 'Table' }, ...top] };
  },
};
