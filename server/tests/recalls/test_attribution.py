"""In each fictional notice OV100 is Vesta's model, and ZK700 and ZK800 are Zenko's."""

import pytest

OPENING = "This recall involves Vesta and Zenko brand ovens."
each_notice = pytest.mark.parametrize(
    "description",
    [
        pytest.param(
            "This recall involves Vesta® model OV100 and Zenko® models ZK700 and ZK800.",
            id="trademarks",
        ),
        pytest.param(
            "This recall involves ovens sold under the Vesta brand name with model OV100; and "
            "under the Zenko brand name with models Juno ZK700 and Rhea ZK800.",
            id="product-lines",
        ),
        pytest.param(
            f"{OPENING} Vesta Model number Capacity OV100 30-pint Zenko ZK700 ZK800 50-pint",
            id="row-headings",
        ),
        pytest.param(
            f"{OPENING} The models are OV100 (Vesta), ZK700 (Zenko) and ZK800 (Zenko).",
            id="brand-after-model",
        ),
        pytest.param(
            "This recall involves threaded valves. Brand Model Number Vesta OV100 Threaded "
            "Zenko ZK700 Threaded ZK800 Threaded",
            id="brand-column",
        ),
        pytest.param(
            "This recall involves Vesta 24-inch and Zenko 30-inch ovens. Units: Model Number "
            "Serial Number Vesta OV100 2200001 to 2299999 Zenko ZK700 ZK800 2300001 to 2300450",
            id="names-of-the-opening",
        ),
    ],
)


@each_notice
def test_finds_the_last_model_of_a_brand(is_recalled, description):
    assert is_recalled(description, "ZK800", "Zenko")


@each_notice
def test_rejects_the_model_of_an_earlier_brand(is_recalled, description):
    assert not is_recalled(description, "OV100", "Zenko")


@each_notice
def test_rejects_the_model_of_a_later_brand(is_recalled, description):
    assert not is_recalled(description, "ZK800", "Vesta")


def test_a_product_line_does_not_hide_a_model_from_its_firm(is_recalled):
    description = (
        "This recall involves Acme 24-inch and Juno ovens. Units: Model Number Serial Number "
        "Acme OV100 2200001 to 2299999 Juno OV200 2300001 to 2300450"
    )
    assert is_recalled(description, "OV200", "Acme")


def test_tables_printed_side_by_side_hide_no_model(is_recalled):
    description = (
        f"{OPENING} Brand Model Vesta OV100 Zenko ZK700 OV200 ZK800 OV300 ZK900 OV400 ZK950"
    )
    assert is_recalled(description, "OV300", "Vesta")
