import pytest


@pytest.fixture
async def guest(accounts):
    """A signed-in user who belongs to no home."""
    return await accounts.sign_in()


@pytest.fixture
async def project_id(owner):
    return await owner.create_row("project")
