import pytest

from fourscore.earnings.surprise import classify_outcome, compute_growth_pct, compute_surprise_pct


@pytest.mark.parametrize(
    ("estimate", "actual", "expected"),
    [
        (2.0, 2.2, ("beat", 10)),
        (2.0, 1.5, ("missed", -25)),
        (-1.0, -0.5, ("beat", 50)),
        (-1.0, -1.5, ("missed", -50)),
        (0.0, 0.05, ("beat", None)),
        (2.004, 2.0, ("met", -0.2)),
        (None, 1.0, (None, None)),
        (1.0, None, (None, None)),
    ],
)
def test_outcome_and_surprise_compare_actual_with_estimate(estimate, actual, expected):
    assert (classify_outcome(estimate, actual), compute_surprise_pct(estimate, actual)) == expected


@pytest.mark.parametrize(
    ("year_ago", "current", "expected"),
    [(2, 3, 50), (2, -1, -150), (-1, 1, None), (0, 1, None), (None, 1, None), (2, None, None)],
)
def test_growth_requires_positive_year_ago_value(year_ago, current, expected):
    assert compute_growth_pct(year_ago, current) == expected
