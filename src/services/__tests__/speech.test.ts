import { speak } from 'expo-speech';

import { speech } from '../speech';

jest.mock('expo-speech', () => ({ speak: jest.fn() }));
jest.useFakeTimers();

it('speaks British English', () => {
  void speech.speakText('Firm left side');

  expect(speak).toHaveBeenCalledWith(
    'Firm left side',
    expect.objectContaining({ language: 'en-GB' }),
  );
});

it.each(['onDone', 'onStopped', 'onError'])('resolves on %s', async (callbackName) => {
  const utterance = speech.speakText('Firm left side');

  jest.mocked(speak).mock.calls[0][1][callbackName]();

  await expect(utterance).resolves.toBeUndefined();
});

it('resolves when the speech engine never answers', async () => {
  const utterance = speech.speakText('Firm left side');

  jest.runAllTimers();

  await expect(utterance).resolves.toBeUndefined();
});
