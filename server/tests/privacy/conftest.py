import pytest

from tests.support.demo import seed_new_demo_family


@pytest.fixture
async def demo(job_context):
    return await seed_new_demo_family(job_context)


@pytest.fixture
def list_subjects(gateways):
    """Return the subjects of the mails to a client's user, newest first."""
    return lambda client: [mail.subject for mail in gateways.mailer.list_mails(client.email)]
