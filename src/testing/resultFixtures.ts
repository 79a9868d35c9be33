import type {
  AnalysisResult,
  KeyFrame,
  Measurement,
  ResultFix,
  ResultPhase,
} from '@/lib/api/types';

const DISCUS_SUB_SCORES = {
  'wind-up': 8.6,
  entry: 7.1,
  flight: 8.9,
  'power position': 7,
  release: 6.3,
};

export function createKeyFrame(overrides: Partial<KeyFrame> = {}): KeyFrame {
  return {
    timeSec: 4.5,
    imageUrl: 'http://media.test/frame.jpg?signature=1',
    athleteBox: { x: 0.35, y: 0.1, width: 0.3, height: 0.8 },
    jointPositions: [
      { joint: 'left_hip', x: 0.5, y: 0.5 },
      { joint: 'left_knee', x: 0.56, y: 0.68 },
      { joint: 'left_ankle', x: 0.56, y: 0.88 },
    ],
    ...overrides,
  };
}

export function createMeasurement(overrides: Partial<Measurement> = {}): Measurement {
  return {
    fixKey: 'discus.soft_block',
    label: 'Block knee',
    phaseName: 'release',
    value: 141,
    unit: 'degrees',
    unitDescription: '180° is straight',
    targetMin: 160,
    targetMax: 180,
    scaleMin: 110,
    scaleMax: 180,
    noise: 4,
    score: 4.5,
    status: 'failed',
    timeSec: 4.5,
    joints: ['left_hip', 'left_knee', 'left_ankle'],
    cue: 'Firm left side',
    isDisplaced: false,
    ...overrides,
  };
}

export function createResultFix(overrides: Partial<ResultFix> = {}): ResultFix {
  const evidence = overrides.evidence ?? createMeasurement();
  return {
    rank: 1,
    fixKey: evidence.fixKey,
    kind: 'fault',
    impact: 'high',
    title: 'Firm up your block leg',
    explanation: 'Your left knee is still bent as the discus leaves.',
    cue: evidence.cue,
    phaseName: evidence.phaseName,
    drills: [
      {
        name: 'Stand throw, no reverse',
        prescription: '3 × 6',
        cues: ['Heel down early'],
        equipment: 'Discus',
        howTo: 'Throw from the power position and keep both feet down.',
        safetyNote: 'Check that the sector is clear.',
      },
    ],
    evidence,
    keyFrame: createKeyFrame({ timeSec: evidence.timeSec }),
    trackingStatus: null,
    ...overrides,
  };
}

function createPhases(): ResultPhase[] {
  return Object.entries(DISCUS_SUB_SCORES).map(([name, subScore], index) => ({
    name,
    subScore,
    comment: `Comment on the ${name}.`,
    startSec: index,
    endSec: index + 1,
    keyFrameSec: index + 0.5,
    keyFrame: createKeyFrame({ timeSec: index + 0.5 }),
  }));
}

function createFixes(): ResultFix[] {
  return [
    createResultFix(),
    createResultFix({
      rank: 2,
      title: 'Keep the discus back',
      evidence: createMeasurement({
        fixKey: 'discus.early_arm',
        label: 'Arm lag',
        phaseName: 'power position',
        cue: 'Hips first',
        timeSec: 3.5,
      }),
    }),
    createResultFix({
      rank: 3,
      title: 'Sweep wider',
      impact: 'medium',
      evidence: createMeasurement({
        fixKey: 'discus.narrow_sweep',
        label: 'Sweep width',
        phaseName: 'entry',
        cue: 'Wide right leg',
        timeSec: 1.5,
      }),
    }),
  ];
}

export function createAnalysisResult(overrides: Partial<AnalysisResult> = {}): AnalysisResult {
  const fixes = overrides.fixes ?? createFixes();
  return {
    score: 7.4,
    scoreChange: null,
    cue: 'Firm left side',
    modelVersion: 'pose-1',
    cameraView: 'side',
    throwType: 'full',
    turnCount: null,
    releaseSec: 4.5,
    strengths: ['Long, relaxed arm through release'],
    phases: createPhases(),
    fixes,
    measurements: fixes.map((fix) => fix.evidence),
    unmeasuredChecks: [],
    clip: {
      url: 'http://media.test/clip.mp4?signature=1',
      durationSec: 6,
      frameRate: 30,
      widthPx: 1280,
      heightPx: 720,
    },
    ...overrides,
  };
}
