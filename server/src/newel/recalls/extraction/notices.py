"""Conversion of a CPSC notice into the facts of a recall."""

from newel.recalls.cpsc import Notice
from newel.recalls.extraction.brands import extract_brands
from newel.recalls.extraction.categories import classify_hazard, classify_product
from newel.recalls.extraction.model_numbers import extract_model_patterns
from newel.recalls.facts import Recall


def extract_recall(notice: Notice) -> Recall:
    patterns = extract_model_patterns(notice)
    has_several_brands = len(patterns.by_brand) > 1
    return Recall(
        number=notice.recall_number,
        date=notice.recall_date.date(),
        brands=extract_brands(notice, list(patterns.by_brand)),
        product_type=classify_product(notice),
        model_patterns=sorted(patterns.included),
        excluded_patterns=sorted(patterns.excluded),
        patterns_by_brand={
            brand: sorted(brand_patterns)
            for brand, brand_patterns in patterns.by_brand.items()
            if has_several_brands
        },
        hazard=classify_hazard(notice),
        url=notice.url,
    )
