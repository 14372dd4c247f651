import { isRouteInSight } from './routesInSight';

const route = (name, state) => ({ key: name, name, state });

function gridUnder(...names) {
  const tabs = { index: 1, routes: [route('mixer'), route('grid')] };
  return { routes: [route('index'), route('project', tabs), ...names.map((name) => route(name))] };
}

test('the tab in front is in sight', () => {
  expect(isRouteInSight(gridUnder(), 'grid')).toBe(true);
});

test('another tab is not', () => {
  expect(isRouteInSight(gridUnder(), 'mixer')).toBe(false);
});

test('a screen stays in sight under sheets', () => {
  expect(isRouteInSight(gridUnder('generate', 'clip'), 'grid')).toBe(true);
});

test('a full screen hides what is under it', () => {
  expect(isRouteInSight(gridUnder('settings'), 'grid')).toBe(false);
});
