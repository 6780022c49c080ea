import polars as pl
import pytest

from benchmarks.forecast_accuracy import PUBLISHED_PERIOD_START
from benchmarks.support.feed_frames import read_feed_table
from fourscore.quant.forecast import run_walk_forward
from fourscore.quant.forecast_accuracy import measure_accuracy
from fourscore.quant.forecast_samples import build_price_panel, build_samples
from fourscore.quant.forecast_signals import fit_network

pytestmark = pytest.mark.xdist_group("real_forecast")


@pytest.fixture(scope="module")
def earlier_accuracy(real_data_directory):
    prices, actions, members = (
        read_feed_table(real_data_directory / "market-data", table)
        for table in ("prices", "corporate_actions", "index_members")
    )
    panel = build_price_panel(prices.filter(pl.col("date") < PUBLISHED_PERIOD_START), actions)
    return measure_accuracy(run_walk_forward(build_samples(panel, members), fit_network).forecasts)


def test_range_covers_75_to_85_percent_before_december_2021(earlier_accuracy):
    assert 0.75 <= earlier_accuracy.range_coverage <= 0.85


def test_rank_correlation_is_below_the_level_that_indicates_a_leak(earlier_accuracy):
    assert earlier_accuracy.rank_correlation < 0.08
