"""Each case imports a fictional notice, then checks what an owner might type."""

import pytest

from newel.recalls.cpsc import Notice
from newel.recalls.extraction.notices import extract_recall
from newel.recalls.facts import HazardCategory

SERIAL_TABLE = (
    "Recalled units: Model Number UPC Serial Number Range "
    "OV100W 012345678905 KD2200001 through KD2299999 OV200W 012345678912 KD2300001 to KD2300450"
)
PREFIX_TABLE = (
    "Recalled units: Brand Model Number Begins With Serial Number Begins With "
    "Acme OV41, OV42 AL1, BL1, CL1 Zenko ZK7 AL2, BL2, CL2"
)
LETTER_TABLE = "Units: Serial Numbers ENDING with Model Numbers BEGINNING with QA, QB, QC RT, RV"
NUMERIC_TABLE = "Units: Models Serial Number Range 820013 124912 - 125271 820014 142966 - 143728"
SERIAL_LIST = "Units: Model Numbers Serial Numbers OV210EZ KD15A12606 KD15A12620"
FOOTNOTE_TABLE = (
    "Units: Model number beginning with Serial number range *marks units of an earlier notice. "
    "OV41T OV42T OV43T OV44T"
)


@pytest.mark.parametrize(
    ("description", "model_number"),
    [
        pytest.param("The models are OV100, OV200 and OV300.", "OV300", id="list"),
        pytest.param("Model OV-100W is affected.", " ov 100w ", id="case-and-punctuation"),
        pytest.param("Model number 20481 is affected.", "20481", id="numeric"),
        pytest.param("Model number OV 192 T is affected.", "OV192T", id="spaces"),
        pytest.param("The OV100W oven is affected.", "OV100W", id="unlabeled"),
        pytest.param("Item number 55120 is affected.", "55120", id="item-number"),
        pytest.param("Models beginning with OV4 are affected.", "OV4550SS", id="prefix"),
        pytest.param("Model OV150* is affected.", "OV150B1", id="star"),
        pytest.param("Model OVxx3B is affected.", "OV123B", id="inner-wildcard"),
        pytest.param("Model OV100SS/AA is affected.", "OV100SS", id="region-omitted"),
        pytest.param("Model OV100SS is affected.", "OV100SS/AA", id="region-added"),
        pytest.param("Model OV-180(A) is affected.", "OV-180", id="optional-part"),
        pytest.param("Model OVN9700 is affected.", "OVN9700AWW", id="color-suffix"),
        pytest.param("Model OVN520PADM is affected.", "OVN520PADM7", id="revision-suffix"),
        pytest.param("Models 460100 through 460110 are affected.", "460105", id="model-range"),
        pytest.param("This recall involves Vesta 80 and Vesta 90 ovens.", "Vesta 90", id="named"),
        pytest.param("Models OV100 (serial numbers 101 to 900), OV200.", "OV200", id="inline"),
        pytest.param("Model OV608 is affected.", "OV608K", id="kit-suffix"),
        pytest.param("Model OV127S is affected.", "OV127S-54", id="option-suffix"),
        pytest.param("Model OVEN3051BW is affected.", "OVEN3051BWA", id="letter-revision"),
        pytest.param("Models OVMA/B/C are affected.", "OVMB", id="letter-alternatives"),
        pytest.param("Models OVB-4 through OVB-9 are affected.", "OVB-6", id="lettered-range"),
        pytest.param("Only models OVR gas and OVRH electric ovens.", "OVRH", id="letters-only"),
        pytest.param(NUMERIC_TABLE, "820014", id="numeric-table"),
        pytest.param(SERIAL_TABLE, "OV200W", id="table"),
        pytest.param(PREFIX_TABLE, "OV4250", id="prefix-table"),
        pytest.param(LETTER_TABLE, "RV2100", id="letter-table"),
        pytest.param(FOOTNOTE_TABLE, "OV43T55UC", id="footnote-after-header"),
    ],
)
def test_finds_a_recalled_model(is_recalled, description, model_number):
    assert is_recalled(description, model_number)


@pytest.mark.parametrize(
    ("description", "model_number"),
    [
        pytest.param("Model OV100W is affected.", "OV101W", id="one-digit-off"),
        pytest.param("Model OV100W is affected.", "OV100", id="incomplete"),
        pytest.param("Model OVEN129 is affected.", "OVEN129-B", id="lettered-successor"),
        pytest.param("Model OV100W is affected.", "*", id="typed-wildcard"),
        pytest.param("Model OV100W with serial number KD4410.", "KD4410", id="serial"),
        pytest.param("Model OV100W with date code 2241B.", "2241B", id="date-code"),
        pytest.param("Model OV100W was sold in 2019 and 2020.", "2019", id="year"),
        pytest.param("Model OV100W draws 1500 watts.", "1500", id="quantity"),
        pytest.param("Models beginning with 012345.", "012345678905", id="upc-under-prefix"),
        pytest.param('The label has model OV100W and "Date: 0515".', "0515", id="date"),
        pytest.param("Model 72100 and an order number of 016555.", "016555", id="order-number"),
        pytest.param("Units: Model Serial OV121 Between A2001 and A2310", "A2310", id="between"),
        pytest.param(SERIAL_LIST, "KD15A12620", id="serial-list"),
        pytest.param(NUMERIC_TABLE, "142966", id="numeric-table-serial"),
        pytest.param(SERIAL_TABLE, "KD2200001", id="table-serial"),
        pytest.param(SERIAL_TABLE, "012345678905", id="table-upc"),
        pytest.param(PREFIX_TABLE, "BL123456", id="table-serial-prefix"),
        pytest.param(LETTER_TABLE, "QB2100", id="table-serial-letters"),
        pytest.param(
            "Models begin with OV2. Serial numbers are OV2000100 through OV2000900.",
            "OV2000100",
            id="serial-under-prefix",
        ),
        pytest.param(
            "Model OV100W is affected. Model OV100W-B is not included.", "OV100W-B", id="excluded"
        ),
        pytest.param(
            "Models begin with OV4. Models ending with an E are not included.",
            "OV450E",
            id="excluded-ending",
        ),
    ],
)
def test_ignores_what_is_not_a_recalled_model(is_recalled, description, model_number):
    assert not is_recalled(description, model_number)


def test_a_repaired_subset_does_not_clear_the_model(is_recalled):
    description = "Model OV100W is affected. OV100W ovens with a blue dot are not included."
    assert is_recalled(description, "OV100W")


@pytest.mark.parametrize("brand", ["acme", "Acme Appliance Co.", "ACME Gallery", "zen ko"])
def test_accepts_a_spelling_of_the_brand(is_recalled, brand):
    assert is_recalled("This recall involves Zen-Ko brand ovens, model OV100.", "OV100", brand)


@pytest.mark.parametrize("brand", ["Zenko", "Acm", "Ovens", "Inc.", ""])
def test_rejects_another_brand(is_recalled, brand):
    assert not is_recalled("This recall involves ovens, model OV100.", "OV100", brand)


def test_ge_matches_general_electric(is_recalled):
    assert is_recalled("This recall involves General Electric ovens, model OV100.", "OV100", "GE")


def test_finds_a_brand_that_only_a_table_row_names(is_recalled):
    assert is_recalled(PREFIX_TABLE, "ZK700", "Zenko")


def test_rejects_the_model_of_another_table_row(is_recalled):
    assert not is_recalled(PREFIX_TABLE, "OV4250", "Zenko")


@pytest.mark.parametrize(
    ("title", "expected"),
    [
        ("Acme Recalls Ovens Due to Fire and Burn Hazards", HazardCategory.FIRE),
        ("Acme Recalls Fire Extinguishers Due to Impact Hazard", HazardCategory.IMPACT),
        ("Acme Recalls Alarms Due to Failure to Alert to a Fire", HazardCategory.ALARM_FAILURE),
        ("Acme Recalls Ovens", HazardCategory.OTHER),
    ],
)
def test_classifies_the_hazard(build_row, title, expected):
    assert extract_recall(Notice.model_validate(build_row(Title=title))).hazard is expected


@pytest.mark.parametrize(("model_number", "expected"), [("ZK700", True), ("OV100", False)])
def test_assigns_models_to_the_brand_before_their_label(is_recalled, model_number, expected):
    description = (
        "This recall involves Acme and Zenko brand ovens. "
        "Acme models OV100 and OV200 and Zenko models ZK700 and ZK800 are affected."
    )
    assert is_recalled(description, model_number, "Zenko") is expected


def test_accepts_one_word_of_a_camel_case_brand(is_recalled):
    assert is_recalled("This recall involves ZenkoChef ovens, model OV100.", "OV100", "Zenko")


@pytest.mark.parametrize("listed_model", ["41272", "790.41272", "790.4127200"])
def test_finds_a_sears_model_that_the_notice_abbreviates(is_recalled, listed_model):
    description = f"This recall involves Kenmore ovens, model {listed_model}."
    assert is_recalled(description, "790.41272000", "Kenmore")
