/* global btoa, crypto */
import {sha256} from '@noble/hashes/sha2.js';

const RANDOM_BYTE_COUNT = 32;

const encodeBase64Url = bytes =>
  btoa(String.fromCharCode(...bytes))
    .replace(/\+/g, '-')
    .replace(/\//g, '_')
    .replace(/[=]/g, '');

/**
 * Returns a secret for `state` or the code verifier. On a phone, `crypto`
 * comes from react-native-get-random-values, which index.js imports.
 */
export const createRandomSecret = () =>
  encodeBase64Url(crypto.getRandomValues(new Uint8Array(RANDOM_BYTE_COUNT)));

/** Returns the S256 challenge (RFC 7636) of an ASCII code verifier. */
export const computeCodeChallenge = codeVerifier =>
  encodeBase64Url(
    sha256(Uint8Array.from(codeVerifier, character => character.charCodeAt(0))),
  );
