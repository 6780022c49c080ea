import click
from flask.cli import with_appcontext

from fourscore.core.errors import ApiError
from fourscore.jobs.market import run_daily_update


@click.command("daily-update")
@with_appcontext
def run_daily_update_command() -> None:
    """Import the feed at MARKET_DATA_URL, then update scores, targets and alerts."""
    try:
        run_daily_update(click.echo)
    except ApiError as error:
        raise click.ClickException(error.message) from error
