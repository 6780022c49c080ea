from apiflask import APIBlueprint, FileSchema
from flask import Response

from fourscore.companies import logos, price_history, search, service
from fourscore.companies.lookup import get_company, get_feed_as_of, is_stale
from fourscore.companies.schemas import (
    CompanyDetail,
    CompanySummary,
    MarketStatus,
    PriceHistory,
    PriceQuery,
    SearchQuery,
    SearchResults,
)
from fourscore.core.access import allow_anonymous

LOGO_HEADERS = {
    "Cache-Control": "public, max-age=31536000, immutable",
    # An SVG from the feed could hold a script, which must not run on the API's origin.
    "Content-Security-Policy": "default-src 'none'; style-src 'unsafe-inline'; sandbox",
    "X-Content-Type-Options": "nosniff",
}

blueprint = APIBlueprint("companies", __name__)


@blueprint.get("/companies")
@blueprint.input(SearchQuery, location="query")
@blueprint.output(SearchResults)
def search_companies(query_data: SearchQuery) -> SearchResults:
    companies = search.search_companies(query_data.q, query_data.limit)
    as_of = get_feed_as_of()
    return SearchResults(
        items=[CompanySummary.model_validate(company) for company in companies],
        next_cursor=None,
        as_of=as_of,
        is_stale=is_stale(as_of),
    )


@blueprint.get("/companies/<ticker>")
@blueprint.output(CompanyDetail)
def get_company_detail(ticker: str) -> CompanyDetail:
    return service.build_company_detail(get_company(ticker))


@blueprint.get("/companies/<ticker>/prices")
@blueprint.input(PriceQuery, location="query")
@blueprint.output(PriceHistory)
def get_price_history(ticker: str, query_data: PriceQuery) -> PriceHistory:
    return price_history.get_price_history(get_company(ticker), query_data.range)


@blueprint.get("/market")
@blueprint.output(MarketStatus)
def get_market_status() -> MarketStatus:
    return service.get_market_status()


@blueprint.get("/logos/<file_name>")
@allow_anonymous
@blueprint.output(FileSchema(), content_type="image/*")
def get_logo(file_name: str) -> Response:
    content = logos.load_logo(file_name)
    return Response(content, mimetype=logos.get_logo_content_type(file_name), headers=LOGO_HEADERS)
