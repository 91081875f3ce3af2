import pytest

from tests.factories import create_brand


@pytest.fixture
def mailer(smtp_mailer):
    return smtp_mailer


@pytest.fixture
async def brand(context):
    return await create_brand(context, sample_body="Hello {firstName},\n\nSee you at our sale.")
