from apiflask import APIBlueprint

from fourscore.accounts.authentication import get_current_user
from fourscore.companies.lookup import get_company
from fourscore.earnings import calendar, service
from fourscore.earnings.schemas import CompanyEarnings, EarningsCalendarPage, EarningsCalendarQuery

blueprint = APIBlueprint("earnings", __name__)


@blueprint.get("/earnings/<ticker>")
@blueprint.output(CompanyEarnings)
def get_company_earnings(ticker: str) -> CompanyEarnings:
    return service.get_company_earnings(get_company(ticker))


@blueprint.get("/earnings-calendar")
@blueprint.input(EarningsCalendarQuery, location="query")
@blueprint.output(EarningsCalendarPage)
def list_earnings_calendar(query_data: EarningsCalendarQuery) -> EarningsCalendarPage:
    return calendar.list_reports(get_current_user().id, query_data)
