from uuid import uuid4

import pytest

from dev.demo import seed_demo_family


@pytest.fixture
async def demo(database, job_context):
    async with database.begin() as session:
        return await seed_demo_family(session, job_context, email_domain=f"{uuid4().hex}.example.com")


@pytest.fixture
def list_subjects(gateways):
    """Return the subjects of the mails to a client's user, newest first."""
    return lambda client: [mail.subject for mail in gateways.mailer.list_mails(client.email)]
