import axios from 'axios';
import noop from 'lodash-es/noop';
import {createHttpClient} from './httpClient';

test('gives a request 15 s', async () => {
  const adapter = jest.fn().mockResolvedValue({status: 200, headers: {}});
  axios.defaults.adapter = adapter;
  const http = createHttpClient({
    apiUrl: 'https://api.example',
    onReachabilityChange: noop,
  });

  await http.request({url: '/me'});

  expect(adapter.mock.lastCall[0].timeout).toBe(15000);
});
