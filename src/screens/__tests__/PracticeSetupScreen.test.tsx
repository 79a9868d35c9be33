import { fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '@/testing';
import { advanceTime, pressButton, selectOption } from '@/testing/appEvents';
import { createProfileWithUsedCount } from '@/testing/queueFixtures';

import { PracticeSetupScreen } from '../PracticeSetupScreen';

const CONTINUE_LABEL = 'Check sound and framing';

jest.useFakeTimers();

async function renderPracticeSetup(options = {}) {
  const view = renderScreen(PracticeSetupScreen, options);
  await advanceTime();
  return view;
}

it('says that school athletes need supervision and hammer needs a cage', async () => {
  await renderPracticeSetup();

  expect(
    screen.getByText(/School athletes need supervision, and hammer needs a cage/),
  ).toBeOnTheScreen();
});

it('opens the practice with the chosen settings', async () => {
  const { getCurrentRoute } = await renderPracticeSetup();
  await selectOption('Javelin');
  fireEvent.press(screen.getByRole('checkbox', { name: 'Block' }));
  await selectOption('4');
  await selectOption('60 s');

  await pressButton(CONTINUE_LABEL);

  expect(getCurrentRoute()).toMatchObject({
    name: 'Practice',
    params: { details: { event: 'javelin', focusAreas: ['block'] }, throwsPerSet: 4, restSec: 60 },
  });
});

it('explains a denied camera permission', async () => {
  const { services } = await renderPracticeSetup();
  services.camera.requestPermission.mockResolvedValue(false);

  await pressButton(CONTINUE_LABEL);

  expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
});

it('cannot start when the quota is used up', async () => {
  await renderPracticeSetup({ profile: createProfileWithUsedCount(10) });

  expect(screen.getByRole('button', { name: CONTINUE_LABEL })).toBeDisabled();
});
