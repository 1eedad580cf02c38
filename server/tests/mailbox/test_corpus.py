import pytest

from tests.mailbox.messages import build_forward, extract, load_corpus

pytestmark = pytest.mark.parametrize("entry", load_corpus(), ids=lambda entry: entry.name)


def test_extracts_the_expected_values(entry):
    assert extract(entry.message) == entry.expected


def test_extracts_the_same_values_from_a_forward(entry):
    assert extract(build_forward(entry.message)) == entry.expected
