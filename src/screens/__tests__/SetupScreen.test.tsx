import { fireEvent, screen } from '@testing-library/react-native';

import { useAthletes } from '@/hooks/useAthletes';
import { getUneditedClip } from '@/lib/clips/trimRange';
import {
  apiMock,
  createAthlete,
  createProfile,
  getRequestBodies,
  renderScreen,
  setOnline,
} from '@/testing';
import { advanceTime, pressButton, selectOption } from '@/testing/appEvents';
import { FakeSubmissionServer } from '@/testing/FakeSubmissionServer';
import {
  createItemWithClip,
  createQueueItem,
  createStoredClip,
  createThrowDetails,
  readUploadQueue,
  seedUploadQueue,
} from '@/testing/queueFixtures';

import { SetupScreen } from '../SetupScreen';

const CLIP = createStoredClip();
const ATHLETES = [
  createAthlete({
    implementWeights: [
      { event: 'discus', weightKg: 1.5 },
      { event: 'javelin', weightKg: 0.7 },
    ],
  }),
  createAthlete({ label: 'Priya', handedness: 'left', shotStyle: 'rotational' }),
];

jest.useFakeTimers();

let server: FakeSubmissionServer;
beforeEach(() => {
  server = new FakeSubmissionServer();
  apiMock.onGet('/athlete-labels').reply(200, { athletes: ATHLETES });
});

/** In the app, BackgroundSync loads the athletes before Setup opens. */
function SetupAfterAthletes(props) {
  return useAthletes().length > 0 && <SetupScreen {...props} />;
}

async function renderSetup({ items = [], ...options } = {}) {
  const view = renderScreen(SetupAfterAthletes, {
    params: { editedClip: getUneditedClip(CLIP) },
    services: await seedUploadQueue({ drafts: [CLIP], items }),
    ...options,
  });
  await advanceTime();
  return view;
}

const typeText = (label: string, text: string) =>
  fireEvent.changeText(screen.getByLabelText(label), text);

async function submitForm() {
  await pressButton('Submit');
  return getRequestBodies('post', '/analyses')[0];
}

describe('a new throw', () => {
  it("defaults to the profile's event, an overall focus and the account holder", async () => {
    await renderSetup({ profile: createProfile({ defaultEvent: 'hammer' }) });

    expect(await submitForm()).toMatchObject({
      event: 'hammer',
      focusAreas: ['overall'],
      athleteLabel: null,
    });
  });

  it('sends the focus areas, distance in metres and note', async () => {
    await renderSetup({ profile: createProfile({ units: 'ft' }) });
    fireEvent.press(screen.getByRole('checkbox', { name: 'Power position' }));
    typeText('Distance', '150-0');
    typeText('Note', ' Headwind ');

    expect(await submitForm()).toMatchObject({
      focusAreas: ['power_position'],
      distance: expect.closeTo(45.72),
      note: 'Headwind',
    });
  });

  it('leaves only Processing above the tabs', async () => {
    const { navigation } = await renderSetup();
    typeText('Note', 'Headwind');

    const { id } = await submitForm();

    expect(navigation.getRootState().routes).toMatchObject([
      { name: 'Tabs' },
      { name: 'Processing', params: { analysisId: id } },
    ]);
  });

  it('is queued offline with the time of Submit as its date', async () => {
    await renderSetup();
    setOnline(false);
    const expectedThrownAt = new Date().toISOString();

    await submitForm();

    expect((await readUploadQueue()).items).toMatchObject([
      { details: { thrownAt: expectedThrownAt } },
    ]);
  });

  it('is queued once when Submit is pressed twice', async () => {
    await renderSetup();

    fireEvent.press(screen.getByRole('button', { name: 'Submit' }));
    await submitForm();

    expect(server.analyses.size).toBe(1);
  });

  it('is blocked by an implausible distance, with the range', async () => {
    await renderSetup();
    typeText('Distance', '140');

    expect(await submitForm()).toBeUndefined();
    expect(screen.getByText(/Discus distances run from 2 to 82 m/)).toBeOnTheScreen();
  });

  it('needs a style for shot put', async () => {
    await renderSetup();
    await selectOption('Shot put');

    expect(await submitForm()).toBeUndefined();
    expect(screen.getByText('Choose glide or rotational.')).toBeOnTheScreen();
  });

  it('sends no shot style with another event', async () => {
    await renderSetup();
    await selectOption('Priya');

    expect(await submitForm()).toMatchObject({ event: 'discus', shotStyle: null });
  });

  it("takes the event's last implement weight", async () => {
    await renderSetup();
    await selectOption('Javelin');

    expect(await submitForm()).toMatchObject({ implementWeightKg: 0.7 });
  });

  it('asks before a typed note is lost', async () => {
    await renderSetup();
    typeText('Note', 'Headwind');

    await pressButton('Back');

    expect(screen.getByText('Discard these details?')).toBeOnTheScreen();
  });
});

describe('an athlete', () => {
  it('brings their hand and shot style', async () => {
    await renderSetup();
    await selectOption('Shot put');
    await selectOption('Priya');

    expect(await submitForm()).toMatchObject({
      athleteLabel: 'Priya',
      handedness: 'left',
      shotStyle: 'rotational',
    });
  });

  it('does not replace a shot style that was chosen above', async () => {
    await renderSetup();
    await selectOption('Shot put');
    await selectOption('Glide');
    await selectOption('Priya');

    expect(await submitForm()).toMatchObject({ shotStyle: 'glide' });
  });

  it('is recognised when typed in another case', async () => {
    await renderSetup();
    await selectOption('Add athlete');

    typeText("Athlete's name", 'priya ');

    expect(screen.getByRole('radio', { name: 'Left-handed' })).toBeChecked();
  });

  it('keeps the chosen hand while a new label is typed', async () => {
    await renderSetup();
    await selectOption('Add athlete');
    typeText("Athlete's name", 'To');
    await selectOption('Left-handed');
    typeText("Athlete's name", 'Tom');

    expect(await submitForm()).toMatchObject({ athleteLabel: 'Tom', handedness: 'left' });
  });

  it('is suggested from a throw that is still on the phone', async () => {
    server.rejectRequests('POST /analyses', 503, 'service_unavailable');
    const details = createThrowDetails({ athleteLabel: 'Tom', handedness: 'left' });
    await renderSetup({ items: [createQueueItem({ details })] });

    await selectOption('Tom');

    expect(screen.getByRole('radio', { name: 'Left-handed' })).toBeChecked();
  });
});

describe('a re-analysis', () => {
  const params = { analysisId: 'analysis-1' };

  it('reuses the video and keeps the date and the exact distance', async () => {
    const { videoId, thrownAt } = server.addAnalysis({ distance: 44.8 });
    await renderSetup({ params, profile: createProfile({ units: 'ft' }) });

    expect(await submitForm()).toMatchObject({ videoId, thrownAt, distance: 44.8 });
    expect(getRequestBodies('post', '/videos')).toEqual([]);
  });

  it('keeps a complete analysis', async () => {
    server.addAnalysis({});
    await renderSetup({ params });

    await submitForm();

    expect(server.analyses.size).toBe(2);
  });

  it('replaces a refused analysis, as the event that was detected', async () => {
    const noThrow = { reason: 'wrong_event', detectedEvent: 'hammer' };
    server.addAnalysis({ status: 'failed', errorCode: 'no_throw_detected', noThrow });
    await renderSetup({ params });

    await submitForm();

    expect([...server.analyses.values()]).toMatchObject([{ event: 'hammer', status: 'queued' }]);
  });
});

describe('a throw that is held for the quota', () => {
  function renderHeldThrow(isUploaded: boolean) {
    const state = { status: 'held', resetsAt: new Date().toISOString(), isUploaded };
    const item = createItemWithClip({ state });
    return renderSetup({ items: [item], params: { analysisId: item.id } });
  }

  it('is sent once, as edited, when the quota resets during the edit', async () => {
    server.usedCount = 10;
    await renderHeldThrow(false);
    server.usedCount = 0;
    setOnline(false);
    setOnline(true);
    await selectOption('Hammer');

    await submitForm();

    expect(getRequestBodies('post', '/analyses')).toMatchObject([{ event: 'hammer' }]);
  });

  it('is sent unchanged when the edit is abandoned', async () => {
    await renderHeldThrow(false);

    await pressButton('Back');

    expect([...server.analyses.keys()]).toEqual(['analysis-1']);
  });

  it('reuses its finished upload', async () => {
    await renderHeldThrow(true);

    expect(await submitForm()).toMatchObject({ videoId: 'video-1' });
  });

  it('is replaced by the edit, on the same upload, if the server has just accepted it', async () => {
    const item = createItemWithClip({ state: { status: 'uploaded' } });
    server.addAnalysis({ id: item.id, videoId: item.videoId, status: 'queued' });
    await renderSetup({ items: [item], params: { analysisId: item.id } });
    await selectOption('Hammer');

    await submitForm();

    expect([...server.analyses.values()]).toMatchObject([{ event: 'hammer', videoId: 'video-1' }]);
  });
});
