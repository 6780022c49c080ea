import click
from sqlalchemy import select

from fourscore.accounts.models import Role, User
from fourscore.core.database import db
from fourscore.core.live import publish_change


@click.argument("email")
@click.argument("role", type=click.Choice([role.value for role in Role]))
def set_role(email: str, role: str) -> None:
    """Grant or revoke the moderator role of the account that signs in with EMAIL."""
    user = db.session.scalar(select(User).where(User.auth_subject == email.strip().lower()))
    if user is None:
        raise click.ClickException(f"no account has email {email!r}; it must sign in once first")
    user.role = Role(role)
    db.session.commit()
    publish_change("me", user_id=user.id)
    click.echo(f"{user.auth_subject} has the role {role}")
