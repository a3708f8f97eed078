import {getErrorMessage} from '.';

test('an unknown code does not show the server’s detail', () => {
  const error = {status: 409, code: 'new_code', detail: 'pq: deadlock'};

  expect(getErrorMessage(error)).toBe('Something went wrong. Try again.');
});

test('invalid input names the field and the limit', () => {
  const errors = [{field: 'lines.0.unitPrice', code: 'too_large', limit: 5000}];

  expect(getErrorMessage({code: 'invalid_input', errors})).toBe(
    'Unit price: Enter 5,000 or less.',
  );
});
