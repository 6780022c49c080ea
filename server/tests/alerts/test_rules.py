import pytest

from fourscore.alerts.rules import is_score_alert_due, is_target_alert_due


@pytest.mark.parametrize("scores", [(41, 51), (51, 41), (20, 21), (41, 40), (60, 61), (80, 81)])
def test_move_of_ten_points_or_across_a_band_is_due(scores):
    assert is_score_alert_due(*scores)


@pytest.mark.parametrize("scores", [(41, 50), (55, 55), (79, 80), (0, 9), (91, 100), (21, 22)])
def test_smaller_move_within_a_band_is_not_due(scores):
    assert not is_score_alert_due(*scores)


@pytest.mark.parametrize("changes", [(0.2, -0.1), (-0.1, 0.2), (1.3, 3.3), (-1.0, -3.0)])
def test_target_sign_change_or_two_point_move_is_due(changes):
    assert is_target_alert_due(*changes)


@pytest.mark.parametrize("changes", [(1.0, 2.99), (-3.0, -1.01), (2.0, 2.0)])
def test_smaller_target_move_is_not_due(changes):
    assert not is_target_alert_due(*changes)
