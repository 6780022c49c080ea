"""The feed tables that come from quarterly reports: fundamentals and earnings."""

from dataclasses import dataclass

import numpy as np
import polars as pl

from dev.simulated_feed.catalog import ANCHOR_DATE
from dev.simulated_feed.market import Dates, Indexes, SimulatedMarket
from dev.simulated_feed.noise import Matrix, draw_mean_reverting, draw_normals, draw_uniforms

# Four quarters precede the first session, so that its trailing figures are complete.
FIRST_MONTH = np.datetime64("2017-12")
CALENDAR_QUARTER_TICKERS = ["AAPL", "MSFT", "META", "AMZN", "GOOGL", "TSLA", "JPM"]
NET_MARGINS = {
    "Communication Services": 0.2,
    "Consumer Discretionary": 0.09,
    "Consumer Staples": 0.07,
    "Energy": 0.1,
    "Financials": 0.26,
    "Health Care": 0.17,
    "Industrials": 0.11,
    "Information Technology": 0.26,
    "Materials": 0.13,
    "Real Estate": 0.28,
    "Utilities": 0.15,
}


@dataclass(frozen=True)
class QuarterlyReports:
    """Matrices with a row per fiscal quarter and a column per company."""

    period_end: Dates
    report_session_index: Indexes
    revenue: Matrix
    net_income: Matrix
    # On the share basis of ANCHOR_DATE.
    share_count: Matrix


def simulate_reports(market: SimulatedMarket) -> QuarterlyReports:
    tickers = market.tickers
    columns = np.arange(len(tickers))
    month_count = (market.sessions[-1].astype("datetime64[M]") - FIRST_MONTH).astype(int)
    quarters = np.arange(month_count // 3 - 1)[:, np.newaxis]
    anchor_quarter = (np.datetime64(ANCHOR_DATE, "M") - FIRST_MONTH).astype(int) // 3 - 2

    # Three fiscal calendars and a month of reporting lags put some reports in every week.
    month_offset = (draw_uniforms("fiscal_month", tickers) * 3).astype(int)
    month_offset[np.isin(tickers, CALENDAR_QUARTER_TICKERS)] = 0
    period_end = (FIRST_MONTH + 3 * quarters + month_offset + 1).astype("datetime64[D]") - 1
    lag_days = 16 + (draw_uniforms("report_lag", tickers) * 31).astype(int)

    # Results follow the previous year's prices, which keeps valuations plausible.
    log_price = np.log(market.adjusted_close[market.find_next_session_indexes(period_end), columns])
    price_trend = _sum_trailing_year(log_price) / 4
    revenue_noise = draw_normals("revenue", tickers, len(quarters)).cumsum(0)
    log_revenue = 0.45 * price_trend + 0.012 * revenue_noise + 0.006 * quarters
    log_margin = 0.3 * price_trend + 0.1 * draw_mean_reverting(
        "margin", tickers, len(quarters), 0.7
    )

    market_cap = market.get_parameter("market_cap_billions") * 1e9
    price_earnings_ratio = market.get_parameter("price_earnings_ratio")
    sector_margin = market.companies["sector"].replace_strict(NET_MARGINS).to_numpy()
    margin = sector_margin * (0.75 + 0.5 * draw_uniforms("net_margin", tickers))
    annual_revenue = market_cap / np.abs(price_earnings_ratio).clip(12, 60) / margin
    revenue_growth = np.exp(log_revenue - log_revenue[anchor_quarter])
    income_growth = revenue_growth * np.exp(log_margin - log_margin[anchor_quarter])
    buyback_rate = 0.007 * draw_uniforms("buyback", tickers) - 0.002
    return QuarterlyReports(
        period_end=period_end,
        report_session_index=market.find_next_session_indexes(period_end + lag_days),
        revenue=annual_revenue / 4 * revenue_growth,
        net_income=market_cap / price_earnings_ratio / 4 * income_growth,
        share_count=market_cap
        / market.get_parameter("price")
        * np.exp(buyback_rate * (anchor_quarter - quarters)),
    )


def build_fundamentals(market: SimulatedMarket, reports: QuarterlyReports) -> pl.DataFrame:
    def draw_ratio(stream: str, minimum: float, maximum: float) -> Matrix:
        level = minimum + (maximum - minimum) * draw_uniforms(stream, market.tickers)
        drift = draw_mean_reverting(stream, market.tickers, len(reports.revenue), 0.85)
        return level * np.exp(0.06 * drift)

    cells = reports.report_session_index, np.arange(market.companies.height)
    is_bank = market.companies["industry"].str.contains("Bank").to_numpy()
    revenue = _sum_trailing_year(reports.revenue)
    net_income = _sum_trailing_year(reports.net_income)
    operating_income = net_income + np.abs(net_income) * draw_ratio("tax", 0.15, 0.3)
    gross_profit = operating_income.clip(min=0) + revenue * draw_ratio("expenses", 0.1, 0.3)
    assets = revenue * draw_ratio("assets", 0.8, 2.2) * np.where(is_bank, 12, 1)
    equity = assets * draw_ratio("equity", 0.2, 0.55) * np.where(is_bank, 0.25, 1)
    figures = {
        "revenue_ttm": revenue,
        "gross_profit_ttm": np.where(is_bank, np.nan, gross_profit),
        "operating_income_ttm": operating_income,
        "net_income_ttm": net_income,
        "operating_cash_flow_ttm": net_income + revenue * draw_ratio("depreciation", 0.02, 0.1),
        "capex_ttm": revenue * draw_ratio("capex", 0.02, 0.09),
        "total_assets": assets,
        "total_equity": equity,
        "total_debt": (assets - equity) * draw_ratio("debt", 0.15, 0.6),
        "cash": assets * draw_ratio("cash", 0.04, 0.2),
        "shares_outstanding": reports.share_count / market.split_factor[cells],
    }
    return market.build_table(
        market.is_traded[cells] & (reports.report_session_index > 0),
        period_end=reports.period_end,
        filed_on=market.sessions[reports.report_session_index],
        **{name: values.round(-3) for name, values in figures.items()},
    )


def build_earnings(market: SimulatedMarket, reports: QuarterlyReports) -> pl.DataFrame:
    """Return every past report and the next one of each listed company."""
    tickers = market.tickers
    rows = reports.report_session_index
    as_of_index = market.find_session_index(market.as_of)
    is_reported = market.is_traded[rows, np.arange(len(tickers))] & (rows > 0)
    is_next = ((rows > as_of_index).cumsum(0) == 1) & market.is_traded[as_of_index]

    eps = reports.net_income / reports.share_count * market.split_factor[as_of_index]
    surprise = 0.03 + 0.05 * draw_normals("surprise", tickers, len(rows))
    is_before_open = draw_uniforms("report_time", tickers) < 0.45
    return market.build_table(
        is_reported | is_next,
        period_end=reports.period_end,
        report_date=market.sessions[rows],
        report_time=np.where(is_before_open, "before_open", "after_close"),
        eps_estimate=(eps - np.abs(eps) * surprise).round(2),
        eps_actual=np.where(is_reported, eps.round(2), np.nan),
        revenue_estimate=(reports.revenue * (1 - surprise / 4)).round(-5),
        revenue_actual=np.where(is_reported, reports.revenue.round(-5), np.nan),
    )


def _sum_trailing_year(quarterly_values: Matrix) -> Matrix:
    """Sum four quarters; the first row stands in for the quarters before it."""
    padded = np.pad(quarterly_values, ((3, 0), (0, 0)), mode="edge")
    return padded[3:] + padded[2:-1] + padded[1:-2] + padded[:-3]
