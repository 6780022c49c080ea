"""One label for the buy, hold and sell counts."""

from enum import StrEnum

MIN_STRONG_BALANCE = 3 / 4
MIN_DIRECTIONAL_BALANCE = 1 / 3


class ConsensusLabel(StrEnum):
    STRONG_BUY = "strong_buy"
    BUY = "buy"
    HOLD = "hold"
    SELL = "sell"
    STRONG_SELL = "strong_sell"


def classify_consensus(
    buy_count: int | None, hold_count: int | None, sell_count: int | None
) -> ConsensusLabel | None:
    """Classify the balance (buy - sell) / total. Return None when there is no rating."""
    rating_count = (buy_count or 0) + (hold_count or 0) + (sell_count or 0)
    if rating_count == 0:
        return None
    balance = ((buy_count or 0) - (sell_count or 0)) / rating_count
    if abs(balance) >= MIN_STRONG_BALANCE:
        return ConsensusLabel.STRONG_BUY if balance > 0 else ConsensusLabel.STRONG_SELL
    if abs(balance) >= MIN_DIRECTIONAL_BALANCE:
        return ConsensusLabel.BUY if balance > 0 else ConsensusLabel.SELL
    return ConsensusLabel.HOLD
