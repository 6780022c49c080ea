from apiflask import APIBlueprint

from fourscore.accounts.authentication import require_subscriber
from fourscore.targets import queries
from fourscore.targets.commands import train_model_command
from fourscore.targets.schemas import TargetResponse, TargetStatistics

blueprint = APIBlueprint("targets", __name__, cli_group=None)
blueprint.cli.add_command(train_model_command)


@blueprint.get("/targets/<ticker>")
@blueprint.output(TargetResponse)
def get_target(ticker: str) -> TargetResponse:
    require_subscriber()
    return TargetResponse(queries.get_target(ticker))


@blueprint.get("/stats/targets")
@blueprint.output(TargetStatistics)
def get_target_statistics() -> TargetStatistics:
    return queries.get_target_statistics()
