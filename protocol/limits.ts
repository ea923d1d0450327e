/** Limits that the app and the connector both enforce. docs/limits.md lists them for users. */

export const DEFAULT_PAGE_SIZE = 50;
export const MAX_PAGE_SIZE = 500;
export const MAX_LOOKUP_PAGE_SIZE = 5_000;
export const MAX_SEARCH_LENGTH = 200;
export const MAX_KEY_LENGTH = 2_000;
export const MAX_NAME_LENGTH = 300;
export const MAX_DEVICE_NAME_LENGTH = 100;
export const MAX_CHANGE_BYTES = 1024 * 1024;
export const MAX_ATTACHMENT_BYTES = 5 * 1024 * 1024;
export const MAX_CONTROL_COUNT = 2_000;
export const MAX_EXPRESSION_LENGTH = 2_000;
export const MAX_EXPRESSION_DEPTH = 50;
/** Digits of a number once its exponent is expanded. */
export const MAX_NUMBER_DIGITS = 400;
export const MAX_WAIT_SECONDS = 10;
export const PAIRING_CODE_LENGTH = 6;
export const DEFAULT_CONNECTOR_PORT = 8443;
