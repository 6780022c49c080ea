from apiflask import APIBlueprint

from fourscore.accounts.authentication import get_current_user
from fourscore.deletion import service

blueprint = APIBlueprint("deletion", __name__)


@blueprint.delete("/me")
@blueprint.output({}, status_code=204)
def delete_account() -> str:
    service.delete_account(get_current_user().id)
    return ""
