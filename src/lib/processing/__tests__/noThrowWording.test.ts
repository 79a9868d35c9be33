import { describeNoThrow } from '../noThrowWording';

it.each([
  [{ reason: 'no_person' }, /^No throw detected\. Nobody was in frame/],
  [{ reason: 'wrong_event', detectedEvent: 'hammer' }, /^Wrong event\? This looks like hammer/],
])('describes %o as %s', (details, expectedPattern) => {
  expect(describeNoThrow(details)).toMatch(expectedPattern);
});
