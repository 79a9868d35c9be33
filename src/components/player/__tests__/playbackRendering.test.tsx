import { screen } from '@testing-library/react-native';

import { pressButton } from '@/testing';
import { VideoView } from '@/testing/expoVideoMock';
import { loadVideos, renderResultScreen } from '@/testing/resultScreen';

/**
 * Return the components that render on their own during `action`: those whose props keep their
 * identity while a child receives new props.
 */
function findRenderRoots(action) {
  const components = screen.UNSAFE_root.findAll(() => true);
  const previousProps = new Map(components.map((component) => [component, component.props]));
  const hasNewProps = (node) => typeof node !== 'string' && node.props !== previousProps.get(node);

  action();

  return screen.UNSAFE_root.findAll(
    (component) => !hasNewProps(component) && component.children.some(hasNewProps),
  ).map((component) => component.type.name);
}

async function startPlayback() {
  await renderResultScreen();
  const [player] = await loadVideos();
  await pressButton('Go to entry');
  await pressButton('Play');
  return player;
}

it("renders only the overlay and the scrubber's thumb for a new frame", async () => {
  const player = await startPlayback();

  const renderRoots = findRenderRoots(() => player.emitTimeUpdate(1.6));

  expect(renderRoots).toEqual(['TrackingOverlay', 'ScrubberThumb']);
});

it('renders only the overlay and the scrubber for a new phase', async () => {
  const player = await startPlayback();

  const renderRoots = findRenderRoots(() => player.emitTimeUpdate(2.1));

  expect(renderRoots).toEqual(['TrackingOverlay', 'PhaseScrubber']);
});

it('renders nothing for a time update within the same frame', async () => {
  const player = await startPlayback();

  expect(findRenderRoots(() => player.emitTimeUpdate(1.51))).toEqual([]);
});

it('does not render the video inside the overlay again', async () => {
  const player = await startPlayback();
  VideoView.mockClear();

  player.emitTimeUpdate(2.1);

  expect(VideoView).not.toHaveBeenCalled();
});
