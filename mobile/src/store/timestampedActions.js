/** Adds the current time as `meta.timestamp`, which keeps reducers pure. */
export function prepareTimestampedAction(payload) {
  return {payload, meta: {timestamp: new Date().toISOString()}};
}

/** Declares a slice reducer whose action carries `meta.timestamp`. */
export function withTimestamp(reducer) {
  return {prepare: prepareTimestampedAction, reducer};
}
