export const MAX_JOB_COUNT = 500;
export const MAX_LENGTH_INCHES = 200;
export const MAX_QUANTITY = 999;
export const MAX_PRICE = 99_999;
export const MAX_NAME_LENGTH = 40;
export const MAX_NOTE_LENGTH = 200;

export const UNDO_TIMEOUT_MS = 5000;

export const JOB_LIMIT_MESSAGE = `The limit is ${MAX_JOB_COUNT} jobs. Delete one to add another.`;
