export * from './apiMock';
export * from './fakeServices';
export * from './fixtures';
export * from './render';
export * from './resultFixtures';
export * from './userEvents';
