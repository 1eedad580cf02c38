from typing import Annotated

from fastapi import APIRouter, Query

from newel.auth.dependencies import CurrentUser
from newel.recalls.dataset import load_bundled_data_set
from newel.recalls.schemas import RecallCoverage, RecallFacts, RecallListing

router = APIRouter(tags=["recalls"])

NumbersQuery = Annotated[
    str,
    Query(max_length=4_000, description="Recall numbers, separated by commas."),
]


@router.get("/recalls")
async def list_recalls(_user: CurrentUser, numbers: NumbersQuery = "") -> RecallListing:
    """Describe the recall data, and list the known recalls among `numbers`, newest first."""
    recalls = load_bundled_data_set().recalls
    requested_numbers = set(numbers.split(","))
    coverage = RecallCoverage(
        earliest_date=recalls[0].date,
        latest_date=recalls[-1].date,
        recall_count=len(recalls),
        matchable_count=sum(bool(recall.model_patterns) for recall in recalls),
    )
    requested = [recall for recall in reversed(recalls) if recall.number in requested_numbers]
    return RecallListing(
        coverage=coverage, recalls=[RecallFacts.model_validate(recall) for recall in requested]
    )
