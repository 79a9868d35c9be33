import { createAnalysisResult } from '@/testing/resultFixtures';

import { describeMismatch } from '../resultWording';

it.each([
  [{ cameraView: 'rear' }, 'One was filmed side-on, the other from behind.'],
  [{ throwType: 'partial' }, 'One is a full throw, the other partial.'],
  [{ modelVersion: 'other' }, 'They were scored by different versions of Sectorline.'],
])('names the mismatch %j', (difference, expectedText) => {
  expect(describeMismatch(createAnalysisResult(), createAnalysisResult(difference))).toBe(
    expectedText,
  );
});
