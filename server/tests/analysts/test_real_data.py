import pytest


def test_aapl_consensus_matches_known_values(real_data_client):
    summary = real_data_client.get("/analyst/AAPL").json

    assert [summary[f"target{name}"] for name in ("Low", "Mean", "High")] == [250, 348.62, 425]
    assert [summary[name] for name in ("buy", "hold", "sell")] == [33, 13, 5]


def test_ctva_spinoff_does_not_inflate_upside(real_data_client):
    points = real_data_client.get("/analyst/CTVA/history").json["points"]

    upside_by_date = {point["date"]: point["targetMean"] / point["close"] - 1 for point in points}
    # The consensus of 09-30, 92.60, is still the latest on 10-01, when the price is 12.57.
    assert upside_by_date["2026-10-01"] == pytest.approx(92.6 / (12.57 + 68.26) - 1, abs=1e-4)
    assert max(upside_by_date.values()) < 1


def test_ctva_upgrade_after_spinoff_shows_raised_target(real_data_client):
    upgrades = real_data_client.get("/analyst/CTVA/actions?action=upgrade").json["items"]

    upgrade = next(item for item in upgrades if item["date"] == "2026-10-06")
    assert upgrade["targetPrice"] == 19
    assert upgrade["previousTargetPrice"] == pytest.approx(83 * 12.57 / (12.57 + 68.26), abs=1e-4)
