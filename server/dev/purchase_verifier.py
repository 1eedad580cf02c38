import re
from datetime import UTC, datetime

from newel.ports import VerifiedPurchase


class FakePurchaseVerifier:
    """Accepts the tokens of the app's fake `Billing`: `fake:<plan id>:<expiry in ms>`."""

    async def verify_purchase(self, purchase_token: str) -> VerifiedPurchase | None:
        match = re.fullmatch(r"fake:[^:]+:([0-9]{1,13})", purchase_token)
        if match is None:
            return None
        return VerifiedPurchase(purchase_token, datetime.fromtimestamp(int(match[1]) / 1000, UTC))
