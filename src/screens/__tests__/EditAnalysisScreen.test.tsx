import { fireEvent, screen } from '@testing-library/react-native';
import { addHours } from 'date-fns';

import {
  apiMock,
  createAnalysisDetail,
  createProfile,
  getRequestBodies,
  pressButton,
  renderScreen,
} from '@/testing';
import { mockAnalysis } from '@/testing/resultScreen';

import { EditAnalysisScreen } from '../EditAnalysisScreen';

const ANALYSIS_PATH = '/analyses/analysis-1';

async function renderForm(analysisOverrides = {}, units = 'm') {
  const analysis = createAnalysisDetail(analysisOverrides);
  mockAnalysis(analysis);
  apiMock.onPatch(ANALYSIS_PATH).reply(200, analysis);
  const view = renderScreen(EditAnalysisScreen, {
    params: { analysisId: analysis.id },
    profile: createProfile({ units }),
  });
  await screen.findByLabelText('Title');
  return view;
}

function typeText(fieldLabel, text) {
  fireEvent.changeText(screen.getByLabelText(fieldLabel), text);
}

async function pickTime(date) {
  await pressButton(/^Time/);
  fireEvent(screen.getByTestId('date-time-picker'), 'change', date);
}

async function saveAndGetUpdate() {
  await pressButton('Save');
  await screen.findByText('Details saved');
  return getRequestBodies('patch', ANALYSIS_PATH)[0];
}

it.each([
  ['Title', ' County final ', { title: 'County final' }],
  ['Note', 'Felt quick', { note: 'Felt quick' }],
  ['Distance', '44,8', { distance: 44.8 }],
  ['Implement weight', '1.75', { implementWeightKg: 1.75 }],
])('saves the field %s', async (fieldLabel, text, expectedUpdate) => {
  await renderForm();

  typeText(fieldLabel, text);

  expect(await saveAndGetUpdate()).toEqual(expectedUpdate);
});

it('moves a throw to the account holder', async () => {
  await renderForm({ athleteLabel: 'Sam' });

  fireEvent.press(screen.getByRole('radio', { name: 'Me' }));

  expect(await saveAndGetUpdate()).toEqual({ athleteLabel: null });
});

it('saves a picked date and time', async () => {
  await renderForm();

  await pickTime(new Date('2024-05-01T09:30:00Z'));

  expect(await saveAndGetUpdate()).toEqual({ thrownAt: '2024-05-01T09:30:00.000Z' });
});

it('clears an emptied field', async () => {
  await renderForm({ distance: 40 });

  typeText('Distance', '');

  expect(await saveAndGetUpdate()).toEqual({ distance: null });
});

it('does not send a distance that was only rounded to feet for display', async () => {
  await renderForm({ distance: 44.8 }, 'ft');

  typeText('Note', 'Windy');

  expect(await saveAndGetUpdate()).toEqual({ note: 'Windy' });
});

it('closes after saving', async () => {
  const { getCurrentRoute } = await renderForm();
  typeText('Note', 'Windy');

  await saveAndGetUpdate();

  expect(getCurrentRoute().name).toBe('Tabs');
});

it('refuses a time in the future', async () => {
  await renderForm();
  await pickTime(addHours(new Date(), 1));

  await pressButton('Save');

  expect(await screen.findByText("A throw can't be dated in the future.")).toBeOnTheScreen();
});

it('names the range for an implausible distance', async () => {
  await renderForm();
  typeText('Distance', '448');

  await pressButton('Save');

  expect(await screen.findByText('Discus distances run from 2 to 82 m.')).toBeOnTheScreen();
});

it('keeps the typed text when the save fails', async () => {
  await renderForm();
  apiMock.onPatch(ANALYSIS_PATH).networkError();
  typeText('Note', 'Windy');

  await pressButton('Save');

  await screen.findByText('Not saved');
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Windy');
});

it('asks before discarding typed text', async () => {
  await renderForm();
  typeText('Note', 'Windy');

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
