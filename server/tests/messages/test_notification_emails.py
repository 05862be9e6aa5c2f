import pytest

from porchlight.errors import ServiceUnavailableError
from porchlight.jobs import email_notifications
from porchlight.jobs.runner import run_job
from tests.support.clock import advance_clock
from tests.support.messages import mark_read, send_message
from tests.support.notifications import ALWAYS_QUIET, set_preferences, share_update


@pytest.fixture
def count_emails_after(job_context, coparent_client):
    async def count_emails_after(**duration):
        with advance_clock(**duration):
            await run_job(email_notifications.job, job_context)
        return len(job_context.gateways.mailer.list_mails(coparent_client.email))

    return count_emails_after


async def test_unseen_message_is_emailed_once_after_five_minutes(count_emails_after, owner_client, pair_thread):
    await send_message(owner_client, pair_thread)

    assert [await count_emails_after(minutes=minutes) for minutes in (4, 6, 120)] == [0, 1, 1]


async def test_email_holds_no_content(count_emails_after, gateways, owner_client, coparent_client, pair_thread):
    await send_message(owner_client, pair_thread, "Private")

    await count_emails_after(minutes=6)

    [mail] = gateways.mailer.list_mails(coparent_client.email)
    assert [word for word in ("Private", "Alex") if word in mail.subject + mail.body] == []


async def test_emails_are_at_least_an_hour_apart(count_emails_after, owner_client, pair_thread):
    await send_message(owner_client, pair_thread)
    await count_emails_after(minutes=6)

    await send_message(owner_client, pair_thread)

    assert [await count_emails_after(minutes=minutes) for minutes in (60, 67)] == [1, 2]


async def test_read_message_is_not_emailed(count_emails_after, owner_client, coparent_client, pair_thread):
    await mark_read(coparent_client, await send_message(owner_client, pair_thread))

    assert await count_emails_after(minutes=6) == 0


async def test_timeline_update_is_not_emailed(count_emails_after, owner_client, child):
    await share_update(owner_client, child)

    assert await count_emails_after(minutes=6) == 0


@pytest.mark.parametrize("preferences", [{"sendsEmail": False}, ALWAYS_QUIET])
async def test_preferences_stop_the_email(count_emails_after, owner_client, coparent_client, pair_thread, preferences):
    await set_preferences(coparent_client, **preferences)

    await send_message(owner_client, pair_thread)

    assert await count_emails_after(minutes=6) == 0


async def test_email_is_retried_after_a_mail_failure(
    monkeypatch, count_emails_after, gateways, owner_client, pair_thread
):
    async def fail_to_send(_mail):
        raise ServiceUnavailableError("mail_unavailable", "The SMTP server is down.")

    await send_message(owner_client, pair_thread)
    with monkeypatch.context() as patch:
        patch.setattr(gateways.mailer, "send", fail_to_send)
        await count_emails_after(minutes=6)

    assert await count_emails_after(minutes=7) == 1
