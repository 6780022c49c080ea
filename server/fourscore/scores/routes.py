from apiflask import APIBlueprint

from fourscore.accounts.authentication import get_current_user, require_subscriber
from fourscore.scores import breakdown, lookup, rankings, track_record
from fourscore.scores.schemas import (
    BandStatistics,
    CompanyScore,
    FactorBreakdown,
    RankingPage,
    RankingQuery,
    ScoreHistory,
    ScorePeers,
)

blueprint = APIBlueprint("scores", __name__)


@blueprint.get("/scores/<ticker>")
@blueprint.output(CompanyScore)
def get_company_score(ticker: str) -> CompanyScore:
    return lookup.get_company_score(ticker, is_subscriber=get_current_user().is_subscriber)


@blueprint.get("/scores/<ticker>/history")
@blueprint.output(ScoreHistory)
def get_score_history(ticker: str) -> ScoreHistory:
    return lookup.get_score_history(ticker)


@blueprint.get("/scores/<ticker>/peers")
@blueprint.output(ScorePeers)
def list_peers(ticker: str) -> ScorePeers:
    return lookup.list_peers(ticker)


@blueprint.get("/scores/<ticker>/factors")
@blueprint.output(FactorBreakdown)
def get_factor_breakdown(ticker: str) -> FactorBreakdown:
    require_subscriber()
    return breakdown.get_factor_breakdown(ticker)


@blueprint.get("/rankings")
@blueprint.input(RankingQuery, location="query")
@blueprint.output(RankingPage)
def list_rankings(query_data: RankingQuery) -> RankingPage:
    return rankings.list_rankings(query_data)


@blueprint.get("/stats/bands")
@blueprint.output(BandStatistics)
def get_band_statistics() -> BandStatistics:
    return track_record.get_band_statistics()
