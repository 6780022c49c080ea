from apiflask import APIBlueprint

from fourscore.accounts.authentication import get_current_user
from fourscore.news import service
from fourscore.news.commands import print_feed_status
from fourscore.news.schemas import NewsPage, NewsQuery

blueprint = APIBlueprint("news", __name__, cli_group=None)
blueprint.cli.command("news-status")(print_feed_status)


@blueprint.get("/news")
@blueprint.input(NewsQuery, location="query")
@blueprint.output(NewsPage)
def list_news(query_data: NewsQuery) -> NewsPage:
    return service.list_news(get_current_user().id, query_data)
