export const MAX_AMOUNT_PESEWAS = 1_000_000_000;
export const MAX_INSTALMENT_COUNT = 104;
export const MAX_MARKUP_BASIS_POINTS = 20_000;
export const MAX_GRACE_DAYS = 90;

export const MAX_NAME_LENGTH = 100;
export const MAX_ADDRESS_LENGTH = 300;
export const MAX_NATIONAL_ID_LENGTH = 40;
export const MAX_REFERENCE_LENGTH = 60;
export const MAX_SERIAL_NUMBER_LENGTH = 60;
export const MAX_NOTE_LENGTH = 1000;
export const MAX_REASON_LENGTH = 500;
export const MAX_COURT_ORDER_LENGTH = 100;
export const MAX_NOTICE_LENGTH = 4000;
export const MAX_IMPORT_BYTES = 10 * 1024 * 1024;
