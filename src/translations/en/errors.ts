/** Messages by `AppError` or `ApiError` code. */
export const errors = {
  unknown: 'Something went wrong. Please try again.',
  network_unreachable: 'Twinplate can’t be reached. Check your connection and try again.',
  storage_full: 'Your phone is out of storage. Free up some space and try again.',
  photo_unreadable: 'That file isn’t a photo Twinplate can open. Try another one.',
  photo_unavailable: 'A photo hasn’t reached this phone yet. Connect and try again.',
  record_not_found: 'That was deleted, on this phone or another one.',
  invalid_reference: 'The reference must be another try of the same dish.',
  pin_limit_reached: 'A remake holds up to 12 pins. Delete one to add another.',
  store_unavailable: 'The store isn’t available right now. Try again later.',
  purchase_failed: 'The purchase didn’t go through, and you weren’t charged.',
  render_failed: 'The picture couldn’t be made. Please try again.',
  rate_limited: 'That was a lot at once. Wait a little and try again.',
} as const;
