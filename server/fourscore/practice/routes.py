from apiflask import APIBlueprint

from fourscore.accounts.authentication import get_current_user
from fourscore.core.paging import PageQuery
from fourscore.core.schemas import IdempotencyHeaders
from fourscore.practice import history, portfolio, trades
from fourscore.practice.schemas import (
    PracticeEntryPage,
    PracticePortfolio,
    PracticeTrade,
    PracticeTradeRequest,
    PracticeValues,
)

blueprint = APIBlueprint("practice", __name__)


@blueprint.get("/practice")
@blueprint.output(PracticePortfolio)
def get_portfolio() -> PracticePortfolio:
    return portfolio.get_portfolio(get_current_user())


@blueprint.get("/practice/values")
@blueprint.output(PracticeValues)
def list_values() -> PracticeValues:
    return history.list_values(get_current_user().id)


@blueprint.get("/practice/history")
@blueprint.input(PageQuery, location="query")
@blueprint.output(PracticeEntryPage)
def list_entries(query_data: PageQuery) -> PracticeEntryPage:
    return history.list_entries(get_current_user().id, query_data)


@blueprint.post("/practice/trades")
@blueprint.input(PracticeTradeRequest)
@blueprint.input(IdempotencyHeaders, location="headers")
@blueprint.output(PracticeTrade, status_code=201)
def create_trade(
    json_data: PracticeTradeRequest, headers_data: IdempotencyHeaders
) -> PracticeTrade:
    return trades.execute_trade(get_current_user().id, json_data, headers_data.idempotency_key)


@blueprint.post("/practice/reset")
@blueprint.output({}, status_code=204)
def reset_account() -> str:
    trades.reset_account(get_current_user().id)
    return ""
