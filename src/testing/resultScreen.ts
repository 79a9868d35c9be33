import { screen, waitFor } from '@testing-library/react-native';

import type { AnalysisDetail, AnalysisResult, PoseTrack } from '@/lib/api/types';
import { ResultScreen } from '@/screens/ResultScreen';

import { apiMock } from './apiMock';
import { getVideoPlayers } from './expoVideoMock';
import { createAnalysisDetail } from './fixtures';
import { renderScreen } from './render';
import { createAnalysisResult } from './resultFixtures';

/** A left leg that moves to the right for six seconds, sampled five times a second. */
function createPoseTrack(): PoseTrack {
  return {
    joints: ['left_hip', 'left_knee', 'left_ankle'],
    frames: Array.from({ length: 31 }, (_, index) => {
      const x = 0.3 + index / 100;
      return { timeSec: index / 5, coordinates: [x, 0.5, x + 0.06, 0.68, x + 0.06, 0.88] };
    }),
  };
}

export function mockAnalysis(analysis: AnalysisDetail): void {
  apiMock.onGet(`/analyses/${analysis.id}`).reply(200, analysis);
  apiMock.onGet(`/analyses/${analysis.id}/poses`).reply(200, createPoseTrack());
}

/** Render Result and wait for its analysis. The video is left loading. */
export async function renderResultScreen(
  resultOverrides: Partial<AnalysisResult> = {},
  analysisOverrides: Partial<AnalysisDetail> = {},
) {
  const analysis = createAnalysisDetail({
    result: createAnalysisResult(resultOverrides),
    ...analysisOverrides,
  });
  mockAnalysis(analysis);
  const view = renderScreen(ResultScreen, { params: { analysisId: analysis.id } });
  await screen.findByText('Phase by phase');
  return view;
}

/** Make every mounted video player ready, and return them once they are visible. */
export async function loadVideos() {
  const players = getVideoPlayers();
  players.forEach((player) => player.emitStatus('readyToPlay'));
  await waitFor(() => expect(screen.queryAllByText('Loading video…').length).toBe(0));
  return players;
}
