import datetime
from typing import Literal

from pydantic import Field

from newel.recalls.facts import HazardCategory
from newel.schemas import ApiModel


class RecallFacts(ApiModel):
    number: str
    date: datetime.date
    product_type: str
    hazard: HazardCategory
    url: str


class RecallCoverage(ApiModel):
    region: Literal["US"] = "US"
    source: Literal["CPSC"] = "CPSC"
    earliest_date: datetime.date
    latest_date: datetime.date = Field(description="The date of the newest recall in the data.")
    recall_count: int
    matchable_count: int = Field(description="How many of the recalls name a model number.")


class RecallListing(ApiModel):
    coverage: RecallCoverage
    recalls: list[RecallFacts]
