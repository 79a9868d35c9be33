import { filterFocusAreas, toggleFocusArea } from '../focusAreas';

it.each([
  ['replaces overall with an area', ['overall'], 'release', ['release']],
  ['adds a second area', ['release'], 'block', ['release', 'block']],
  ['replaces every area with overall', ['release', 'block'], 'overall', ['overall']],
  ['returns to overall when the last area is removed', ['release'], 'release', ['overall']],
])('toggleFocusArea %s', (_name, selectedAreas, area, expected) => {
  expect(toggleFocusArea(selectedAreas, area)).toEqual(expected);
});

it.each([
  ['keeps the areas that the event has', ['release', 'block'], ['release']],
  ['returns to overall when the event has none of them', ['block'], ['overall']],
])('filterFocusAreas %s', (_name, selectedAreas, expected) => {
  expect(filterFocusAreas(selectedAreas, 'hammer')).toEqual(expected);
});
