import pytest

from tests.deployment.stack import open_stack
from tests.deployment.wheel import install_wheel


@pytest.fixture(scope="session")
async def wheel_executable(tmp_path_factory):
    return await install_wheel(tmp_path_factory.mktemp("wheel"))


@pytest.fixture(scope="module")
async def stack(tmp_path_factory, wheel_executable):
    """The production processes, started from the installed wheel."""
    async with open_stack(tmp_path_factory.mktemp("stack"), (wheel_executable,)) as stack:
        yield stack
