import AxiosMockAdapter from 'axios-mock-adapter';
import NativeFormData from 'react-native/Libraries/Network/FormData';

// Jest's global FormData is Node's. axios reads the global on import, so it is loaded again.
globalThis.FormData = NativeFormData;
jest.resetModules();
const { setApiCredentials } = jest.requireActual('@/lib/api/client');
const { uploader } = jest.requireActual('../uploader');
const objectStoreMock = new AxiosMockAdapter(jest.requireActual('axios'));

function uploadClip(overrides = {}) {
  return uploader.uploadFile({
    file: { uri: 'file:///documents/1.mov', contentType: 'video/quicktime' },
    target: { url: 'http://objects.test/clips', fields: { key: 'uploads/1', policy: 'signed' } },
    signal: new AbortController().signal,
    onProgress: jest.fn(),
    ...overrides,
  });
}

beforeEach(() => {
  objectStoreMock.reset();
  objectStoreMock.onPost('http://objects.test/clips').reply(204);
});

it('sends the signed fields first, and the file by its URI', async () => {
  await uploadClip();

  expect(objectStoreMock.history.post[0].data.getParts()).toMatchObject([
    { fieldName: 'key', string: 'uploads/1' },
    { fieldName: 'policy', string: 'signed' },
    { fieldName: 'file', uri: 'file:///documents/1.mov', type: 'video/quicktime' },
  ]);
});

it('does not send the session token to the object store', async () => {
  setApiCredentials({ token: 'token', onRejected: jest.fn() });

  await uploadClip();

  expect(objectStoreMock.history.post[0].headers.Authorization).toBeUndefined();
});

it('reports progress as a fraction', async () => {
  const onProgress = jest.fn();
  await uploadClip({ onProgress });

  objectStoreMock.history.post[0].onUploadProgress({ progress: 0.25 });

  expect(onProgress).toHaveBeenCalledWith(0.25);
});

it('rejects when the signal aborts', async () => {
  const controller = new AbortController();
  const upload = uploadClip({ signal: controller.signal });

  controller.abort();

  await expect(upload).rejects.toMatchObject({ code: 'ERR_CANCELED' });
});

it('rejects with the status of a refusal', async () => {
  objectStoreMock.onPost('http://objects.test/clips').reply(403);

  await expect(uploadClip()).rejects.toMatchObject({ response: { status: 403 } });
});
