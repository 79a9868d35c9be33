import { screen } from '@testing-library/react-native';

import { apiMock, createErrorResponse, getRequestBodies } from '@/testing';
import { renderApp, submitEmail } from '@/testing/renderApp';

it('refuses an invalid address without a request', async () => {
  renderApp();

  await submitEmail('alex@example');

  expect(await screen.findByText("That doesn't look like an e-mail address.")).toBeOnTheScreen();
  expect(apiMock.history.post).toEqual([]);
});

it('requests a code for the trimmed, lower-case address', async () => {
  apiMock.onPost('/auth/code').reply(204);
  renderApp();

  await submitEmail(' Alex@Example.com ');

  await screen.findByText('Code on its way');
  expect(getRequestBodies('post', '/auth/code')).toEqual([{ email: 'alex@example.com' }]);
});

it('disables the button while the code is being sent', async () => {
  apiMock.onPost('/auth/code').reply(() => new Promise(() => {}));
  renderApp();

  await submitEmail('alex@example.com');

  expect(await screen.findByRole('button', { name: 'Send code', busy: true })).toBeDisabled();
});

it('says that the account was deleted', async () => {
  apiMock.onPost('/auth/code').reply(403, createErrorResponse('account_deleted'));
  renderApp();

  await submitEmail('alex@example.com');

  expect(await screen.findByText(/This account has been deleted/)).toBeOnTheScreen();
});

it('keeps the address when there is no connection', async () => {
  apiMock.onPost('/auth/code').networkError();
  renderApp();

  await submitEmail('alex@example.com');

  await screen.findByText(/Check your signal/);
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('alex@example.com');
});
