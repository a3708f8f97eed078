const NEEDS_CONNECTION =
  'This needs a connection. Try again when you’re online.';

export default {
  offline: NEEDS_CONNECTION,
  timeout: NEEDS_CONNECTION,
  cancelled: 'This was interrupted. Try again.',
  storage_failed:
    'Your phone couldn’t save this. Free up some storage, then try again.',
  file_missing: 'The file is no longer on this phone.',
  sign_in_failed: 'Sign-in didn’t finish. Try again.',
  browser_unavailable: 'Your browser couldn’t be opened. Try again.',
  unauthenticated: 'Your session has ended. Sign in again.',
  forbidden: 'Access denied. Your role can’t do this.',
  not_found: 'This no longer exists. It may have been deleted.',
  stale_version: 'Someone else changed this first. Check it, then try again.',
  invalid_input: 'Something in this isn’t valid. Check it, then try again.',
  id_taken: 'This couldn’t be saved. Start it again.',
  too_large: 'This is too large to send.',
  rate_limited: 'Too many attempts. Wait a minute, then try again.',
  unavailable: 'The server is busy. Try again in a moment.',
  internal: 'Something went wrong. Try again.',
};
