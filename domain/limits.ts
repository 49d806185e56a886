const SECOND = 1000;
export const MINUTE_MS = 60 * SECOND;
export const DAY_MS = 24 * 60 * MINUTE_MS;

export const MAX_QTY = 99_999;
export const MAX_HELD_TASKS = 3;
export const MAX_TASK_LINES = 500;
export const MAX_MOVE_ITEMS = 1000;
export const MAX_COUNT_ENTRIES = 5000;
export const MAX_BATCH_CHANGES = 500;
export const MAX_BODY_BYTES = 2 * 1024 * 1024;
export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;
export const MAX_CODE_TRIES = 5;
export const PAGE_SIZE = 50;
export const POOL_SIZE = 100;

export const MISSES_BEFORE_TYPING = 2;
export const UNDO_WINDOW_MS = 10 * MINUTE_MS;
export const NEARBY_METRES = 300;
export const FIX_LIFETIME_MS = 2 * MINUTE_MS;
export const PING_INTERVAL_MS = 30 * SECOND;

export const REQUEST_TIMEOUT_MS = 15 * SECOND;
export const FILE_TIMEOUT_MS = 2 * MINUTE_MS;
export const POLL_INTERVAL_MS = 5 * SECOND;
export const HEARTBEAT_MS = 10 * SECOND;
export const FAILURES_BEFORE_PARKING = 5;
