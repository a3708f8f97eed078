import {readdirSync} from 'fs';
import moment from 'moment-timezone';

test('bundles the same time zone database as the server', () => {
  expect(readdirSync('server/internal/localdate')).toContain(
    `zoneinfo-${moment.tz.dataVersion}.zip`,
  );
});
