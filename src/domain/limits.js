// The server's limits on text, in characters.
export const MAX_NAME_LENGTH = 200;
export const MAX_TEXT_LENGTH = 20000;
