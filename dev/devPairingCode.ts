/** Pairs with the development connector and with the fake, any number of times. */
export const DEV_PAIRING_CODE = '482913';
