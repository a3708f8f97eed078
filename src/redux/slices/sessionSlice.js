import {createSlice, original} from '@reduxjs/toolkit';
import {copyWithStructuralSharing} from '@reduxjs/toolkit/query';
import {accountApi} from '~services/accountService';

const {getAccount} = accountApi.endpoints;

const initialState = {
  /** @type {'restoring' | 'signedOut' | 'signingIn' | 'notLinked' | 'signedIn'} */
  status: 'restoring',
  error: null,
  isExpired: false,
  unlinkedAccount: null,
  // `me` and `company` outlast a 401, to tell whether the next account differs.
  me: null,
  company: null,
  // Whether the token in the keychain is known to belong to `me`.
  isTokenVerified: false,
  // `{state, codeVerifier}` while the browser shows the login.
  loginAttempt: null,
  shouldPromptLogin: false,
};

const storeAccount = (state, {me, company}) => {
  const previous = original(state);
  state.me = copyWithStructuralSharing(previous.me, me);
  state.company = copyWithStructuralSharing(previous.company, company);
};

const markNotLinked = (state, {payload: {authSubject, email}}) => {
  state.status = 'notLinked';
  state.unlinkedAccount = {authSubject, email};
  state.isTokenVerified = false;
  state.shouldPromptLogin = true;
};

const markExpired = state => {
  state.isExpired = state.status === 'signedIn';
  state.status = 'signedOut';
  state.isTokenVerified = false;
  state.unlinkedAccount = null;
};

const slice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionRestored(state, {payload: {hasToken}}) {
      state.status =
        hasToken && state.isTokenVerified ? 'signedIn' : 'signedOut';
    },
    loginOpened(state, {payload: loginAttempt}) {
      // The user may close the browser, which the app does not hear about.
      state.status = 'signedOut';
      state.loginAttempt = loginAttempt;
      state.isTokenVerified = false;
      state.unlinkedAccount = null;
    },
    signInStarted(state) {
      state.status = state.unlinkedAccount ? 'notLinked' : 'signingIn';
      state.loginAttempt = null;
      state.error = null;
    },
    signInFailed(state, {payload: error}) {
      state.status = state.unlinkedAccount ? 'notLinked' : 'signedOut';
      state.error = error;
    },
    accountNotLinked: markNotLinked,
    signedIn(state, {payload: account}) {
      storeAccount(state, account);
      state.status = 'signedIn';
      state.isTokenVerified = true;
      state.isExpired = false;
      state.unlinkedAccount = null;
      state.shouldPromptLogin = false;
    },
    sessionExpired: markExpired,
    signedOut: () => ({
      ...initialState,
      status: 'signedOut',
      shouldPromptLogin: true,
    }),
    /** Every slice that holds an account's data resets on this action. */
    accountDataErased(state) {
      state.me = null;
      state.company = null;
    },
  },
  extraReducers: builder =>
    // An admin can unlink the sign-in id, or move it to another employee.
    builder
      .addMatcher(getAccount.matchFulfilled, (state, {payload: account}) => {
        if (account.me.id === state.me?.id) {
          storeAccount(state, account);
        } else {
          markExpired(state);
        }
      })
      .addMatcher(getAccount.matchRejected, (state, action) => {
        if (action.payload?.status === 404) {
          markNotLinked(state, action);
        }
      }),
});

export const sessionSlice = {
  ...slice,
  persistence: {
    version: 1,
    whitelist: [
      'me',
      'company',
      'isTokenVerified',
      'loginAttempt',
      'shouldPromptLogin',
    ],
  },
};

export const {
  accountDataErased,
  accountNotLinked,
  loginOpened,
  sessionExpired,
  sessionRestored,
  signedIn,
  signedOut,
  signInFailed,
  signInStarted,
} = slice.actions;

export const selectSession = state => state.session;
export const selectIsSignedIn = state => state.session.status === 'signedIn';
export const selectMe = state => state.session.me;
export const selectCompany = state => state.session.company;

/** Returns the signed-in employee's id, or null. */
export const selectEmployeeId = state =>
  selectIsSignedIn(state) ? selectMe(state).id : null;
