from apiflask import APIBlueprint

from fourscore.analysts import history, service
from fourscore.analysts.schemas import (
    AnalystActionPage,
    AnalystActionQuery,
    AnalystHistory,
    AnalystHistoryQuery,
    AnalystSummary,
)
from fourscore.companies.lookup import get_company

blueprint = APIBlueprint("analysts", __name__)


@blueprint.get("/analyst/<ticker>")
@blueprint.output(AnalystSummary)
def get_analyst_summary(ticker: str) -> AnalystSummary:
    return service.get_summary(get_company(ticker))


@blueprint.get("/analyst/<ticker>/history")
@blueprint.input(AnalystHistoryQuery, location="query")
@blueprint.output(AnalystHistory)
def get_analyst_history(ticker: str, query_data: AnalystHistoryQuery) -> AnalystHistory:
    return history.get_history(get_company(ticker), query_data.range)


@blueprint.get("/analyst/<ticker>/actions")
@blueprint.input(AnalystActionQuery, location="query")
@blueprint.output(AnalystActionPage)
def list_analyst_actions(ticker: str, query_data: AnalystActionQuery) -> AnalystActionPage:
    return service.list_actions(get_company(ticker), query_data)
