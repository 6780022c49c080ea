"""When a change of score or smart target deserves an alert."""

from bisect import bisect_left

MIN_SCORE_MOVE = 10
MIN_TARGET_MOVE_PCT = 2
BAND_UPPER_BOUNDS = (20, 40, 60, 80, 100)
BAND_LABELS = ("Very weak", "Weak", "Neutral", "Strong", "Very strong")


def get_band_label(score: int) -> str:
    return BAND_LABELS[bisect_left(BAND_UPPER_BOUNDS, score)]


def is_score_alert_due(previous_score: int, score: int) -> bool:
    has_crossed_band = get_band_label(previous_score) != get_band_label(score)
    return has_crossed_band or abs(score - previous_score) >= MIN_SCORE_MOVE


def is_target_alert_due(alerted_change_pct: float, change_pct: float) -> bool:
    has_changed_sign = (alerted_change_pct < 0) != (change_pct < 0)
    # Rounded because 3.3 - 1.3 is just under 2 in binary floating point.
    return has_changed_sign or round(abs(change_pct - alerted_change_pct), 6) >= MIN_TARGET_MOVE_PCT
