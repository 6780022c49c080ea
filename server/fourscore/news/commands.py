import click

from fourscore.core.context import get_settings
from fourscore.core.database import db
from fourscore.news.errors import PublisherListError
from fourscore.news.models import PublisherState
from fourscore.news.publishers import read_publishers


def print_feed_status() -> None:
    """Print each publisher's newest item and last error."""
    try:
        publishers = read_publishers(get_settings().news.publishers_file)
    except PublisherListError as error:
        raise click.ClickException(error.message) from error
    for publisher in publishers:
        state = db.session.get(PublisherState, publisher.url) or PublisherState()
        last_item = f"{state.last_item_at:%Y-%m-%d %H:%M} UTC" if state.last_item_at else "none"
        status = state.last_error or ("ok" if state.last_success_at else "not polled")
        click.echo(f"{publisher.name:32} last item: {last_item:20}  {status}")
