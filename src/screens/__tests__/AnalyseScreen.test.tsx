import { fireEvent, screen } from '@testing-library/react-native';

import {
  createFakeServices,
  createProfile,
  PICKED_VIDEO,
  renderScreen,
  setOnline,
  apiMock,
} from '@/testing';
import { advanceTime, pressButton } from '@/testing/appEvents';
import { FakeSubmissionServer } from '@/testing/FakeSubmissionServer';
import {
  createItemWithClip,
  createProfileWithUsedCount,
  createStoredClip,
  seedUploadQueue,
  stallUploads,
} from '@/testing/queueFixtures';

import { AnalyseScreen } from '../AnalyseScreen';

jest.useFakeTimers();

let server: FakeSubmissionServer;
beforeEach(() => {
  server = new FakeSubmissionServer();
});

async function renderAnalyse(options = {}) {
  const view = renderScreen(AnalyseScreen, options);
  await advanceTime();
  return view;
}

describe('throws', () => {
  it('invites a new account to its first throw', async () => {
    await renderAnalyse();

    expect(screen.getByText('Ready for your first throw?')).toBeOnTheScreen();
  });

  it('opens the last throw', async () => {
    server.addAnalysis({ id: 'analysis-1' });
    const { getCurrentRoute } = await renderAnalyse();

    await pressButton(/score 7.4/);

    expect(getCurrentRoute()).toMatchObject({
      name: 'Result',
      params: { analysisId: 'analysis-1' },
    });
  });

  it('hides a failed analysis while its replacement uploads', async () => {
    server.addAnalysis({ id: 'failed-1', status: 'failed', errorCode: 'timeout' });
    const services = await seedUploadQueue({
      items: [createItemWithClip({ replacedAnalysisId: 'failed-1' })],
    });
    stallUploads(services);

    await renderAnalyse({ services });

    expect(screen.queryByText('Last throw')).not.toBeOnTheScreen();
  });

  it('shows an upload in progress', async () => {
    const services = await seedUploadQueue({ items: [createItemWithClip()] });
    stallUploads(services, 0.68);

    await renderAnalyse({ services });

    expect(screen.getByText(/Uploading 68%/)).toBeOnTheScreen();
  });

  it('reopens a recording that was not submitted', async () => {
    const clip = createStoredClip();
    const { getCurrentRoute } = await renderAnalyse({
      services: await seedUploadQueue({ drafts: [clip] }),
    });

    await pressButton(/^Finish 6.0 s clip/);

    expect(getCurrentRoute()).toMatchObject({ name: 'Trim', params: { clip } });
  });

  it('loads the last throw again on Retry', async () => {
    apiMock.reset();
    await renderAnalyse();
    new FakeSubmissionServer().addAnalysis({});

    await pressButton('Retry');

    expect(screen.getByText('Last throw')).toBeOnTheScreen();
  });
});

describe('quota', () => {
  it('subtracts a queued clip', async () => {
    setOnline(false);

    await renderAnalyse({
      profile: createProfileWithUsedCount(3),
      services: await seedUploadQueue({ items: [createItemWithClip()] }),
    });

    expect(screen.getByText('6 left today')).toBeOnTheScreen();
  });

  it('gives the reset time when it is used up', async () => {
    await renderAnalyse({ profile: createProfileWithUsedCount(10) });

    expect(screen.getByText(/They reset at midnight/)).toBeOnTheScreen();
  });
});

describe.each([
  ['camera', 'Record throw', /needs the camera/],
  ['gallery', 'Choose from gallery', /needs your gallery/],
])('%s permission', (serviceName, buttonName, explanation) => {
  async function pressWithoutPermission() {
    const { services } = await renderAnalyse();
    services[serviceName].requestPermission.mockResolvedValue(false);
    await pressButton(buttonName);
    return services;
  }

  it('is not requested before first use', async () => {
    const { services } = await renderAnalyse();

    expect(services[serviceName].requestPermission).not.toHaveBeenCalled();
  });

  it('is explained when it is denied', async () => {
    await pressWithoutPermission();

    expect(screen.getByText(explanation)).toBeOnTheScreen();
  });

  it('links to the system settings when it is denied', async () => {
    const services = await pressWithoutPermission();

    await pressButton('Open settings');

    expect(services.systemSettings.openSettings).toHaveBeenCalled();
  });
});

it('opens the camera', async () => {
  const { getCurrentRoute } = await renderAnalyse();

  await pressButton('Record throw');

  expect(getCurrentRoute().name).toBe('Camera');
});

describe('gallery', () => {
  it('opens Trim with the chosen clip, offline too', async () => {
    setOnline(false);
    const { getCurrentRoute } = await renderAnalyse();

    await pressButton('Choose from gallery');

    expect(getCurrentRoute()).toMatchObject({
      name: 'Trim',
      params: { clip: { source: 'gallery' } },
    });
  });

  it('stays on Analyse when the picker is closed', async () => {
    const { services } = await renderAnalyse();
    services.gallery.pickVideo.mockResolvedValue(null);

    await pressButton('Choose from gallery');

    expect(screen.getByRole('button', { name: 'Choose from gallery' })).toBeEnabled();
  });

  it('is busy while the picker copies the clip', async () => {
    const { services } = await renderAnalyse();
    services.gallery.pickVideo.mockReturnValue(new Promise(() => {}));

    await pressButton('Choose from gallery');

    expect(screen.getByRole('button', { name: /^Importing/ })).toBeBusy();
  });

  it('reports a failed import', async () => {
    const { services } = await renderAnalyse();
    services.gallery.pickVideo.mockRejectedValue(new Error('iCloud is unreachable'));

    await pressButton('Choose from gallery');

    expect(screen.getByText("That clip couldn't be imported")).toBeOnTheScreen();
  });

  it('resumes a selection that was made before Android recreated the activity', async () => {
    const services = createFakeServices();
    services.gallery.getPendingVideo.mockResolvedValue(PICKED_VIDEO);

    const { getCurrentRoute } = await renderAnalyse({ services });

    expect(getCurrentRoute().name).toBe('Trim');
  });
});

describe('filming guide', () => {
  it.each([
    ['right', 1],
    ['left', -1],
  ])("puts the phone on a %s-hander's throwing side", async (handedness, expectedSign) => {
    await renderAnalyse({ profile: createProfile({ handedness }) });

    expect(Math.sign(screen.getByTestId('diagram-phone').props.y)).toBe(expectedSign);
  });

  it('says where to stand without a cage', async () => {
    await renderAnalyse();

    expect(
      screen.getByText(/Prop the phone up and stand well behind the circle/),
    ).toBeOnTheScreen();
  });

  it("opens to another event's advice", async () => {
    await renderAnalyse();
    await pressButton(/Where to film discus/);

    fireEvent.press(screen.getByRole('radio', { name: 'Hammer' }));

    expect(screen.getByText(/Never throw hammer without a cage/)).toBeOnTheScreen();
  });
});
