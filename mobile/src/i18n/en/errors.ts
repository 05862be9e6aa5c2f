/** Keyed by the API's error codes, and by those that the app raises itself. */
export const errors = {
  unexpected: 'Something went wrong on our side. Please try again.',
  network_error: "We can't reach Porchlight just now. Check your connection and try again.",
  storage_failed: "Your phone couldn't store this. Free up some space and try again.",
  database_unavailable: 'Porchlight is busy just now. Please try again in a moment.',
  rate_limited: "That's a few tries in a row. Please try again a little later.",
  unauthenticated: 'Please sign in again.',
  invalid_input: "Something here can't be saved as it is. Please check the details.",
  not_found: 'This has been deleted or is no longer shared with you.',
  area_access_denied: 'This area is no longer shared with you.',
  action_forbidden: "Your access doesn't include this change.",
  membership_required: "You're no longer a member of this family.",
  stale_write: 'This was changed on another phone after your edit.',

  invalid_credentials: "That doesn't match. Please check it and try again.",
  code_expired: 'Your code has expired. Please go back and ask for a new one.',
  account_not_found: "There's no account for this address yet. Go back to create one.",
  account_exists: 'This address already has an account. Go back to sign in.',
  screen_lock_missing: "First set up a passcode in your phone's settings.",
  mail_unavailable: "We couldn't send the email just now. Please try again in a moment.",

  invalid_invite: "That code isn't working. Check it, or ask for a new one.",
  membership_exists: 'You already belong to a family.',
  own_invite: "That's your own family's code. Share it with the person you're inviting.",
  invite_used: 'This invite has already been used.',
  invite_limit_reached: 'You have 20 open invites. Revoke one to make another.',
  family_locked: 'Unlock your family to send invites.',
  coparent_exists: 'This family already has a co-parent or an open co-parent invite.',
  guardian_limit_reached: 'This family already has 4 trusted guardians.',
  owner_cannot_leave: "The family's owner can't leave while there are other members.",

  already_unlocked: 'Your family is already unlocked.',
  receipt_in_use: 'This purchase already unlocks another family.',
  invalid_receipt: "The store couldn't confirm this purchase.",

  thread_closed: 'This person has left the family, so the conversation is closed.',

  status_changed: 'This request has already been answered or withdrawn.',

  file_too_large: 'This file is larger than 20 MB. Please choose a smaller one.',
  file_missing: 'This file is no longer on your phone. Please discard it and add it again.',
  download_failed: "We couldn't download this. Check your connection and try again.",
  storage_unavailable: "Porchlight can't store files just now. Please try again later.",
  storage_limit_reached: "Your family's storage is full. Deleted photos and documents free their space after 30 days.",
  unsupported_file_type: 'Please choose a PDF, JPG, PNG or HEIC file.',

  expense_settled: 'This expense is settled. Undo the settlement to change it.',
  question_exists: 'This expense already has a question waiting for an answer.',
  already_bought: 'Someone else marked this as bought first. The wishlist shows who.',
  settlement_changed: 'The expenses have changed since you confirmed. Please check the new amount.',

  child_deleted: 'Restore the child first, then try again.',
  export_failed: "We couldn't download your copy. Check your connection and your phone's free space, and try again.",
} as const
