import json

from typer.testing import CliRunner

from newel.cli import app
from tests.mailbox.client import ORDER_NUMBER, TRACKING_NUMBER, build_shipping_notice


def run_parse_mail(directory, *contents):
    paths = [directory / f"{index}.eml" for index in range(len(contents))]
    for path, content in zip(paths, contents, strict=True):
        path.write_bytes(content)
    result = CliRunner().invoke(app, ["parse-mail", *map(str, paths)])
    return [json.loads(line) for line in result.stdout.splitlines()]


def test_prints_the_extracted_values(tmp_path):
    assert run_parse_mail(tmp_path, bytes(build_shipping_notice())) == [
        {
            "file": str(tmp_path / "0.eml"),
            "vendor": "Harbor Plumbing",
            "orderNumber": ORDER_NUMBER,
            "status": "shipped",
            "trackingNumber": TRACKING_NUMBER,
            "carrier": "UPS",
            "deliveryEstimate": "2027-01-14",
        }
    ]


def test_unreadable_file_does_not_stop_the_rest(tmp_path):
    lines = run_parse_mail(tmp_path, b"", bytes(build_shipping_notice()))

    assert [line["status"] for line in lines] == [None, "shipped"]
