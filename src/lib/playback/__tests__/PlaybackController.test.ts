import { createAnalysisResult, createMeasurement } from '@/testing/resultFixtures';

import { PlaybackController } from '../PlaybackController';

/** Returns a controller on a wind-up check that was measured on the first frame of the entry. */
function createControllerAtPhaseBoundary() {
  const measurement = createMeasurement({ phaseName: 'wind-up', timeSec: 1 });
  const result = createAnalysisResult({ measurements: [measurement] });
  return new PlaybackController(result, measurement.fixKey);
}

it("reports the check's phase while it shows that check", () => {
  expect(createControllerAtPhaseBoundary().getCurrentPhaseName()).toBe('wind-up');
});

it("reports the frame's phase after a step", () => {
  const controller = createControllerAtPhaseBoundary();

  controller.stepFrames(1);

  expect(controller.getCurrentPhaseName()).toBe('entry');
});

it('reports the release phase at a release that ends it', () => {
  const controller = new PlaybackController(createAnalysisResult({ releaseSec: 5 }), null);

  expect(controller.getCurrentPhaseName()).toBe('release');
});
