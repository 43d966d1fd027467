const SERVER_TROUBLE = 'Twinplate is having trouble. Try again in a moment.';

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
  recording_failed: 'The voice note couldn’t be recorded. Please try again.',
  render_failed: 'The picture couldn’t be made. Please try again.',
  rate_limited: 'That was a lot at once. Wait a little and try again.',
  mail_limit_reached:
    'We’ve sent several emails to this address. Use the latest one, or try again in an hour.',
  mail_unavailable: 'We couldn’t send the email just now. Try again in a few minutes.',
  apple_unavailable:
    'Sign in with Apple isn’t available right now. Try again later, or use your email.',
  media_quota_exceeded: 'Your backup is full. New photos stay on this phone until there is room.',
  insufficient_coins: 'Not enough coins.',
  internal_error: SERVER_TROUBLE,
  overloaded: SERVER_TROUBLE,
  server_storage_full: SERVER_TROUBLE,
} as const;
