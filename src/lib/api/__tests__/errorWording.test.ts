import { startOfTomorrow } from 'date-fns';

import { ApiError } from '../ApiError';
import { ERROR_WORDING, getErrorWording } from '../errorWording';
import { errorCodeValues } from '../schema';

it('has a distinct message for every errorCode', () => {
  const messages = errorCodeValues.map((errorCode) => ERROR_WORDING[errorCode].message);

  expect(new Set(messages).size).toBe(errorCodeValues.length);
});

it('adds the reset time to a quota error', () => {
  const error = new ApiError({
    errorCode: 'quota_exceeded',
    resetsAt: startOfTomorrow().toISOString(),
  });

  expect(getErrorWording(error).message).toContain('They reset at midnight.');
});

it.each([
  [1, '1 second'],
  [61, '2 minutes'],
  [3600, '1 hour'],
])('words retryAfterSec=%d as %j', (retryAfterSec, expectedDelay) => {
  const error = new ApiError({ errorCode: 'rate_limited', retryAfterSec });

  expect(getErrorWording(error).message).toContain(`Try again in ${expectedDelay}.`);
});

it('hides the technical message of an unexpected error', () => {
  expect(getErrorWording(new TypeError('x is undefined'))).toEqual(ERROR_WORDING.internal_error);
});
