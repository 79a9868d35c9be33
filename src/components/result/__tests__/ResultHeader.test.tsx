import { screen, waitFor } from '@testing-library/react-native';

import {
  apiMock,
  createAnalysisDetail,
  createAnalysisResult,
  pressButton,
  setOnline,
} from '@/testing';
import { mockAnalysis, renderResultScreen } from '@/testing/resultScreen';

describe('sharing', () => {
  it('passes the score and fixes to the share sheet', async () => {
    const { services } = await renderResultScreen();
    await pressButton('Share');

    await pressButton('Share score and fixes');

    await waitFor(() =>
      expect(services.sharing.shareText).toHaveBeenCalledWith(
        expect.stringContaining('3. Sweep wider'),
      ),
    );
  });

  it('shares the clip by a newly signed URL', async () => {
    const { services } = await renderResultScreen();
    mockAnalysis(
      createAnalysisDetail({
        result: createAnalysisResult({ clip: { url: 'http://media.test/new' } }),
      }),
    );
    await pressButton('Share');

    await pressButton('Share clip');

    await waitFor(() =>
      expect(services.sharing.shareRemoteClip).toHaveBeenCalledWith(
        expect.objectContaining({ url: 'http://media.test/new' }),
      ),
    );
  });

  it('reports a clip that could not be downloaded', async () => {
    const { services } = await renderResultScreen();
    services.sharing.shareRemoteClip.mockRejectedValue(new Error('Download failed'));
    await pressButton('Share');

    await pressButton('Share clip');

    expect(await screen.findByText(/^We couldn't share that/)).toBeOnTheScreen();
  });

  it('disables sharing the clip offline', async () => {
    await renderResultScreen();
    setOnline(false);

    await pressButton('Share');

    expect(screen.getByRole('button', { name: 'Share clip' })).toBeDisabled();
  });
});

describe('deleting', () => {
  async function openDeleteDialog() {
    const view = await renderResultScreen();
    await pressButton('More actions');
    await pressButton('Delete analysis');
    return view;
  }

  it('sends no request if cancelled', async () => {
    await openDeleteDialog();

    await pressButton('Cancel');

    expect(apiMock.history.delete).toHaveLength(0);
  });

  it('leaves Result once confirmed', async () => {
    apiMock.onDelete('/analyses/analysis-1').reply(204);
    const { getCurrentRoute } = await openDeleteDialog();

    await pressButton('Delete');

    await waitFor(() => expect(getCurrentRoute().name).toBe('Tabs'));
  });

  it('keeps the dialog open with the reason for a failure', async () => {
    apiMock.onDelete('/analyses/analysis-1').networkError();
    await openDeleteDialog();

    await pressButton('Delete');

    expect(await screen.findByRole('alert')).toHaveTextContent(/signal/);
  });
});

it('opens the edit form from the menu', async () => {
  const { getCurrentRoute } = await renderResultScreen();
  await pressButton('More actions');

  await pressButton('Edit details');

  expect(getCurrentRoute()).toMatchObject({
    name: 'EditAnalysis',
    params: { analysisId: 'analysis-1' },
  });
});

it('opens the edit form from "Add distance"', async () => {
  const { getCurrentRoute } = await renderResultScreen({}, { distance: null });

  await pressButton('Add distance');

  expect(getCurrentRoute().name).toBe('EditAnalysis');
});

it('has no "Add distance" for a throw with a distance', async () => {
  await renderResultScreen({}, { distance: 44.8 });

  expect(screen.queryByText('Add distance')).toBeNull();
});

it('opens a re-analysis of the same throw', async () => {
  const { getCurrentRoute } = await renderResultScreen();

  await pressButton('Re-analyse');

  expect(getCurrentRoute()).toMatchObject({ name: 'Setup', params: { analysisId: 'analysis-1' } });
});
