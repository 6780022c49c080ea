"""A user's linked accounts, with their balances and positions."""

from uuid import UUID

from sqlalchemy import select

from fourscore.accounts.sessions import CurrentUser
from fourscore.brokers.adapter import BrokerPosition
from fourscore.brokers.catalog import get_broker_name
from fourscore.brokers.credentials import call_broker
from fourscore.brokers.models import BrokerConnection, ConnectionStatus
from fourscore.brokers.revocation import revoke_connections
from fourscore.brokers.schemas import ConnectionItem, ConnectionList, LiveAccount, LivePosition
from fourscore.companies.currency import convert_total
from fourscore.companies.lookup import get_feed_as_of
from fourscore.companies.models import Company
from fourscore.companies.schemas import CompanySummary
from fourscore.core.context import get_now
from fourscore.core.database import db
from fourscore.core.errors import NotFoundError
from fourscore.core.live import publish_change


def get_connection(user_id: UUID, connection_id: UUID) -> BrokerConnection:
    connection = db.session.get(BrokerConnection, connection_id)
    if connection is None or connection.user_id != user_id:
        raise NotFoundError(f"no connection has id {connection_id}")
    return connection


def list_connections(user_id: UUID) -> ConnectionList:
    connections = db.session.scalars(
        select(BrokerConnection)
        .where(
            BrokerConnection.user_id == user_id,
            BrokerConnection.status != ConnectionStatus.REVOKED,
        )
        .order_by(BrokerConnection.created_at, BrokerConnection.id)
    )
    return ConnectionList(items=[build_connection_item(connection) for connection in connections])


def unlink_connection(user_id: UUID, connection_id: UUID) -> None:
    get_connection(user_id, connection_id)
    revoke_connections(BrokerConnection.id == connection_id)
    db.session.commit()
    publish_change("connections", "orders", user_id=user_id)


def fetch_account(user: CurrentUser, connection_id: UUID) -> LiveAccount:
    """Every USD amount is the broker's own; the market feed adds only names and scores."""
    get_connection(user.id, connection_id)
    account = call_broker(connection_id, lambda adapter, token: adapter.get_account(token))
    positions = sorted(account.positions, key=lambda position: -position.market_value)
    companies = db.session.scalars(
        select(Company).where(Company.ticker.in_([position.symbol for position in positions]))
    )
    company_by_ticker = {company.ticker: company for company in companies}
    total_value = account.cash + sum(position.market_value for position in positions)
    return LiveAccount(
        cash=account.cash,
        buying_power=account.buying_power,
        total_value=total_value,
        converted_total=convert_total(total_value, user.currency, get_feed_as_of()),
        positions=[
            _build_position(position, company_by_ticker.get(position.symbol))
            for position in positions
        ],
        as_of=get_now(),
    )


def build_connection_item(connection: BrokerConnection) -> ConnectionItem:
    return ConnectionItem(
        id=connection.id,
        broker=connection.broker,
        broker_name=get_broker_name(connection.broker),
        account_id=connection.account_id,
        status=connection.status,
    )


def _build_position(position: BrokerPosition, company: Company | None) -> LivePosition:
    cost_basis = position.qty * position.average_cost
    gain = position.market_value - cost_basis
    return LivePosition(
        ticker=position.symbol,
        company=CompanySummary.model_validate(company) if company else None,
        qty=position.qty,
        average_cost=position.average_cost,
        market_value=position.market_value,
        gain=gain,
        gain_pct=float(gain / abs(cost_basis) * 100) if cost_basis else None,
    )
