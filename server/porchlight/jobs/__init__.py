"""Scheduled work. Each module except `runner` defines one `job`."""

from porchlight.jobs import (
    apply_google_play_refunds,
    complete_deletions,
    complete_exports,
    email_notifications,
    load_public_holidays,
    purge_credentials,
    purge_exports,
    purge_files,
    purge_notifications,
    purge_records,
    repeat_expenses,
    retry_mails,
)

JOBS = (
    apply_google_play_refunds.job,
    complete_deletions.job,
    complete_exports.job,
    email_notifications.job,
    load_public_holidays.job,
    purge_credentials.job,
    purge_exports.job,
    purge_files.job,
    purge_notifications.job,
    purge_records.job,
    repeat_expenses.job,
    retry_mails.job,
)
