from pydantic import Field

from newel.schemas import ApiModel

# A signed App Store transaction, with its certificate chain, is a few kilobytes.
MAX_PURCHASE_TOKEN_LENGTH = 32_768


class PurchaseClaim(ApiModel):
    purchase_token: str = Field(min_length=1, max_length=MAX_PURCHASE_TOKEN_LENGTH)
