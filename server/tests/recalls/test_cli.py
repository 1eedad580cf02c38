import json

import pytest
from typer.testing import CliRunner

from newel.recalls.cli import commands
from newel.recalls.dataset import load_bundled_data_set, read_data_set


@pytest.fixture
def output_path(tmp_path):
    return tmp_path / "recalls.json"


@pytest.fixture
def run_import(tmp_path, output_path):
    def run(response):
        response_path = tmp_path / "response.json"
        response_path.write_text(response if isinstance(response, str) else json.dumps(response))
        arguments = ["import-recalls", str(response_path), "--output", str(output_path)]
        return CliRunner().invoke(commands, arguments)

    return run


def test_import_stores_only_facts(run_import, build_row, output_path):
    run_import([build_row()])

    assert json.loads(output_path.read_text())["recalls"] == [
        {
            "number": "99001",
            "date": "2026-03-05",
            "brands": ["Acme", "Acme Appliance"],
            "product_type": "Range, oven or cooktop",
            "model_patterns": ["OV100"],
            "hazard": "fire",
            "url": "https://recalls.example/99001",
        }
    ]


def test_a_partial_response_keeps_earlier_recalls(run_import, build_row, output_path):
    run_import([build_row()])
    run_import([build_row(RecallNumber="99002")])

    assert [recall.number for recall in read_data_set(output_path).recalls] == ["99001", "99002"]


def test_a_republished_recall_replaces_its_earlier_version(run_import, build_row, output_path):
    run_import([build_row()])
    run_import([build_row("Model OV200 is affected.")])

    assert [recall.model_patterns for recall in read_data_set(output_path).recalls] == [["OV200"]]


def test_import_accepts_null_fields(run_import, build_row):
    assert run_import([build_row(None, Manufacturers=None, Products=None)]).exit_code == 0


def test_import_repairs_a_url_without_its_second_slash(run_import, build_row, output_path):
    run_import([build_row(URL="https:/recalls.example/1")])

    assert read_data_set(output_path).recalls[0].url == "https://recalls.example/1"


@pytest.mark.parametrize(
    ("response", "expected_message"),
    [
        ("<html>Unavailable</html>", "expected a JSON array"),
        ({"Message": "Failed"}, "expected a JSON array"),
        ([{"RecallNumber": None, "Title": "Timeout"}], "may be an API error: Timeout"),
        ([{"RecallNumber": "99002", "RecallDate": "soon"}], "(RecallNumber 99002): RecallDate"),
    ],
)
def test_import_explains_a_bad_response(run_import, response, expected_message):
    result = run_import(response)

    assert result.exit_code == 1
    assert expected_message in result.stderr


def test_an_error_row_leaves_the_data_set_unchanged(run_import, build_row, output_path):
    run_import([build_row()])
    expected = output_path.read_bytes()

    run_import([build_row(RecallNumber="99002"), {"Title": "Timeout"}])

    assert output_path.read_bytes() == expected


@pytest.mark.parametrize(
    ("brand", "model_number", "expected"),
    [("Navien", "NPE-180A", ["19057"]), ("Bosch", "NPE-180A", [])],
)
def test_check_prints_a_json_array_from_the_bundled_data(brand, model_number, expected):
    result = CliRunner().invoke(commands, ["check-recall", brand, model_number])

    assert json.loads(result.stdout) == expected


def test_every_bundled_recall_links_to_cpsc():
    hosts = {recall.url.split("/")[2] for recall in load_bundled_data_set().recalls}

    assert hosts <= {"cpsc.gov", "www.cpsc.gov"}
