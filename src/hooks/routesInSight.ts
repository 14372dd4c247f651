/** The routes that open as a sheet, with the screen behind still showing. */
export const SHEET_ROUTES = ['new-project', 'generate', 'clip', 'scene', 'key-and-tempo', 'export'];

interface NavigatorState {
  index?: number;
  routes: readonly { key?: string; name: string; state?: NavigatorState }[];
}

/** Whether the route with this key is in front, or has only sheets over it. */
export function isRouteInSight(state: NavigatorState | undefined, routeKey: string): boolean {
  if (!state) return false;
  for (let index = state.index ?? state.routes.length - 1; index >= 0; index -= 1) {
    const route = state.routes[index];
    if (route.key === routeKey || isRouteInSight(route.state, routeKey)) return true;
    if (!SHEET_ROUTES.includes(route.name)) return false;
  }
  return false;
}
