import { io } from 'socket.io-client';

import { subscribeToAnalysisStatus } from '../statusSocket';

it.each([
  ['http://api.test:5100', 'http://api.test:5100', '/socket.io'],
  ['https://club.test/sectorline', 'https://club.test', '/sectorline/socket.io'],
  ['https://club.test/sectorline/', 'https://club.test', '/sectorline/socket.io'],
])('connects to the Socket.IO endpoint under %s', (apiUrl, expectedOrigin, expectedPath) => {
  subscribeToAnalysisStatus(apiUrl, 'token', jest.fn());

  expect(io).toHaveBeenCalledWith(expectedOrigin, expect.objectContaining({ path: expectedPath }));
});
