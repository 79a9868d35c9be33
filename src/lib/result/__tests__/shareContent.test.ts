import { createAnalysisDetail } from '@/testing/fixtures';
import { createAnalysisResult, createResultFix } from '@/testing/resultFixtures';

import { createClipFileName, createShareText } from '../shareContent';

it('lists the throw, score, cue and each fix with its measurement and drills', () => {
  const result = createAnalysisResult({ fixes: [createResultFix()] });
  const analysis = createAnalysisDetail({ athleteLabel: 'Sam', distance: 44.8, result });

  expect(createShareText(analysis, 'm').split('\n')).toEqual([
    'Sam · Discus · 44.80 m · 10 May 2026',
    'Technique score: 7.4/10',
    'Next throw, think “Firm left side”',
    '',
    '1. Firm up your block leg (Release · High impact)',
    'Block knee: 141°, aim for 160–180°',
    'Drill: Stand throw, no reverse, 3 × 6',
    '',
    'Analysed with Sectorline',
  ]);
});

it('says that a throw was partial', () => {
  const analysis = createAnalysisDetail({ result: createAnalysisResult({ throwType: 'partial' }) });

  expect(createShareText(analysis, 'm')).toContain('Partial throw');
});

it('leaves out the private note', () => {
  expect(createShareText(createAnalysisDetail({ note: 'Sore knee' }), 'm')).not.toContain('Sore');
});

it('names the clip file by event and time, whatever the title', () => {
  expect(createClipFileName(createAnalysisDetail({ title: '../a/b' }))).toBe(
    'sectorline-discus-2026-05-10-1642.mp4',
  );
});
