from apiflask import APIBlueprint

from fourscore.accounts.authentication import get_current_user
from fourscore.favorites import service
from fourscore.favorites.schemas import FavoriteItem, FavoriteList, FavoriteRequest

blueprint = APIBlueprint("favorites", __name__)


@blueprint.get("/favorites")
@blueprint.output(FavoriteList)
def list_favorites() -> FavoriteList:
    return service.list_favorites(get_current_user())


@blueprint.put("/favorites/<ticker>")
@blueprint.input(FavoriteRequest)
@blueprint.output(FavoriteItem)
def save_favorite(ticker: str, json_data: FavoriteRequest) -> FavoriteItem:
    return service.save_favorite(get_current_user(), ticker, json_data.alerts)


@blueprint.delete("/favorites/<ticker>")
@blueprint.output({}, status_code=204)
def delete_favorite(ticker: str) -> str:
    service.delete_favorite(get_current_user().id, ticker)
    return ""
