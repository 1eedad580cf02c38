"""The schema of the bundled data set."""

import datetime
from enum import StrEnum

from pydantic import BaseModel


class HazardCategory(StrEnum):
    CARBON_MONOXIDE = "carbon_monoxide"
    EXPLOSION = "explosion"
    GAS_LEAK = "gas_leak"
    FIRE = "fire"
    SHOCK = "shock"
    BURN = "burn"
    LACERATION = "laceration"
    TIP_OVER = "tip_over"
    ENTRAPMENT = "entrapment"
    IMPACT = "impact"
    FALL = "fall"
    ALARM_FAILURE = "alarm_failure"
    INJURY = "injury"
    OTHER = "other"


class Recall(BaseModel, frozen=True):
    """The facts of one recall.

    A pattern is a glob over a normalized model number: `?` is one character, `*` is any number.
    `patterns_by_brand` holds the subset of `model_patterns` that the notice assigns to a brand.
    """

    number: str
    date: datetime.date
    brands: list[str]
    product_type: str
    model_patterns: list[str]
    excluded_patterns: list[str] = []
    patterns_by_brand: dict[str, list[str]] = {}
    hazard: HazardCategory
    url: str


class RecallDataSet(BaseModel, frozen=True):
    recalls: list[Recall]
    """Oldest first."""
