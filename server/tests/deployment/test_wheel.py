import json
from pathlib import Path

import pytest

from newel.recalls.dataset import load_bundled_data_set
from tests.deployment.programs import run_command, wait_until
from tests.deployment.stack import APPLE_APP_ID
from tests.deployment.wheel import SERVER_DIRECTORY
from tests.mailbox.client import ORDER_NUMBER, TRACKING_NUMBER, build_shipping_notice
from tests.mailbox.messages import build_forward

pytestmark = pytest.mark.xdist_group("wheel")


def list_files(package_directory):
    files = (path for path in package_directory.rglob("*") if path.is_file())
    return {path.relative_to(package_directory) for path in files if path.suffix != ".pyc"}


async def locate_package(executable):
    python = executable.with_name("python")
    code = "import newel; print(newel.__path__[0])"
    return Path((await run_command(python, "-c", code, env={}, cwd=python.parent)).strip())


async def test_package_is_imported_from_the_wheel(wheel_executable):
    assert (await locate_package(wheel_executable)).is_relative_to(wheel_executable.parents[1])


async def test_wheel_holds_every_module_template_and_data_file(wheel_executable):
    source_files = list_files(SERVER_DIRECTORY / "src" / "newel")

    assert source_files - list_files(await locate_package(wheel_executable)) == set()


async def test_api_is_ready(stack):
    assert (await stack.create_client().get("/health/ready")).status_code == 200


async def test_user_signs_in_with_a_code_sent_over_tls(stack):
    user = await stack.sign_in()

    assert (await user.client.get("/me")).json()["email"] == user.email


async def test_mail_received_over_starttls_updates_its_item(stack):
    owner = await stack.create_owner()
    project_id = await owner.create_row("project")
    item_id = await owner.create_row(
        "item", projectId=project_id, status="ordered", orderNumber=ORDER_NUMBER
    )
    address = (await owner.client.get("/mailbox")).json()["address"]

    async def is_shipped():
        return (await owner.get_row("item", item_id))["status"] == "shipped"

    await stack.send_mail(build_forward(build_shipping_notice(), sender=owner.email), address)
    await wait_until(is_shipped, "the item is shipped")

    assert (await owner.get_row("item", item_id))["trackingNumber"] == TRACKING_NUMBER


async def test_api_serves_the_bundled_recalls(stack):
    user = await stack.sign_in()

    coverage = (await user.client.get("/recalls")).json()["coverage"]

    assert coverage["recallCount"] == len(load_bundled_data_set().recalls)


async def test_apple_association_names_the_configured_app(stack):
    response = await stack.create_client().get("/.well-known/apple-app-site-association")

    assert response.json()["webcredentials"]["apps"] == [APPLE_APP_ID]


async def test_set_plan_needs_only_the_two_addresses(stack):
    user = await stack.sign_in()

    await stack.run_newel(
        "set-plan", user.email, "paid", variable_names=("DATABASE_URL", "REDIS_URL")
    )

    assert (await user.client.get("/me")).json()["plan"] == "paid"


async def test_parse_mail_needs_no_variable(stack, tmp_path):
    path = tmp_path / "notice.eml"
    path.write_bytes(bytes(build_shipping_notice()))

    output = await stack.run_newel("parse-mail", path)

    assert json.loads(output)["trackingNumber"] == TRACKING_NUMBER


async def test_check_recall_needs_no_variable(stack):
    output = await stack.run_newel("check-recall", "Navien", "NPE-180A")

    assert json.loads(output) == ["19057"]
