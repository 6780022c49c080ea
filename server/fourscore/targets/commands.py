import click
from flask.cli import with_appcontext

from fourscore.core.errors import ApiError
from fourscore.targets.training import train_model


@click.command("train-target-model")
@with_appcontext
def train_model_command() -> None:
    """Train and store a new smart target model. The next daily update predicts with it."""
    try:
        record = train_model()
    except ApiError as error:
        raise click.ClickException(error.message) from error
    if record is None:
        raise click.ClickException("no model was trained: index_members have too few prices")
    click.echo(f"Stored model version {record.version} as {record.storage_key}")
