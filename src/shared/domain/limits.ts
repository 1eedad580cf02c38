export const MAX_NAME_LENGTH = 200;
export const MAX_NOTE_LENGTH = 100_000;
