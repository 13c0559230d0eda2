import { request } from '../../../app/src/api/request.js';

jest.useFakeTimers();

test('a call gives up after 20 seconds, with a retry notice', async () => {
  const neverAnswers = (url, { signal }) =>
    new Promise((resolve, reject) => signal.addEventListener('abort', reject));
  const onFailure = jest.fn();
  request(neverAnswers, { method: 'GET', url: '/slow' }).catch(onFailure);

  await jest.advanceTimersByTimeAsync(19_999);
  expect(onFailure).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onFailure.mock.lastCall[0]).toMatchObject({
    code: 'timeout',
    message: 'That took too long. Try again.',
  });
});

test('a Wi-Fi login page counts as no connection', async () => {
  const loginPage = async () => ({ ok: true, json: async () => JSON.parse('<html>') });
  await expect(request(loginPage, { method: 'GET', url: '/' })).rejects.toMatchObject({
    code: 'unreachable',
  });
});
