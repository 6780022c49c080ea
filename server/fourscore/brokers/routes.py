from uuid import UUID

from apiflask import APIBlueprint
from flask import request

from fourscore.accounts.authentication import get_current_user, require_profile
from fourscore.brokers import authorization, catalog, connections, orders, tasks, transitions
from fourscore.brokers.schemas import (
    BrokerItem,
    BrokerList,
    BrokerQuery,
    ConnectionAuthorization,
    ConnectionCallback,
    ConnectionItem,
    ConnectionList,
    ConnectionRequest,
    LiveAccount,
    OrderDetail,
    OrderPage,
    OrderQuery,
    OrderRequest,
)
from fourscore.core.access import allow_anonymous
from fourscore.core.context import get_now
from fourscore.core.schemas import IdempotencyHeaders
from fourscore.core.task_queue import enqueue_task

blueprint = APIBlueprint("brokers", __name__)


@blueprint.get("/brokers")
@blueprint.input(BrokerQuery, location="query")
@blueprint.output(BrokerList)
def list_brokers(query_data: BrokerQuery) -> BrokerList:
    """List the brokers of the profile's country, whatever `country` says."""
    require_profile()
    country = str(get_current_user().country)
    brokers = [broker for broker in catalog.list_brokers() if broker.is_available_in(country)]
    return BrokerList(items=list(map(BrokerItem.model_validate, brokers)), country=country)


@blueprint.post("/brokers/<broker_id>/events")
@allow_anonymous
@blueprint.output({}, status_code=204)
def receive_event(broker_id: str) -> str:
    """Receive a broker's event. Its signature authenticates it."""
    adapter = catalog.create_adapter(broker_id)
    if report := adapter.parse_event(request.get_data(), dict(request.headers), get_now()):
        transitions.apply_report(broker_id, report)
    return ""


@blueprint.get("/connections")
@blueprint.output(ConnectionList)
def list_connections() -> ConnectionList:
    return connections.list_connections(get_current_user().id)


@blueprint.post("/connections")
@blueprint.input(ConnectionRequest)
@blueprint.output(ConnectionAuthorization, status_code=201)
def start_authorization(json_data: ConnectionRequest) -> ConnectionAuthorization:
    require_profile()
    return authorization.start_authorization(get_current_user(), json_data.broker)


@blueprint.post("/connections/callback")
@blueprint.input(ConnectionCallback)
@blueprint.output(ConnectionItem, status_code=201)
def complete_authorization(json_data: ConnectionCallback) -> ConnectionItem:
    return authorization.complete_authorization(get_current_user(), json_data.code, json_data.state)


@blueprint.delete("/connections/<uuid:connection_id>")
@blueprint.output({}, status_code=204)
def unlink_connection(connection_id: UUID) -> str:
    connections.unlink_connection(get_current_user().id, connection_id)
    enqueue_task(tasks.send_revocations)
    return ""


@blueprint.get("/connections/<uuid:connection_id>/account")
@blueprint.output(LiveAccount)
def get_account(connection_id: UUID) -> LiveAccount:
    return connections.fetch_account(get_current_user(), connection_id)


@blueprint.get("/orders")
@blueprint.input(OrderQuery, location="query")
@blueprint.output(OrderPage)
def list_orders(query_data: OrderQuery) -> OrderPage:
    return orders.list_orders(get_current_user().id, query_data)


@blueprint.post("/orders")
@blueprint.input(IdempotencyHeaders, location="headers")
@blueprint.input(OrderRequest)
@blueprint.output(OrderDetail, status_code=201)
def place_order(headers_data: IdempotencyHeaders, json_data: OrderRequest) -> OrderDetail:
    return orders.place_order(get_current_user(), headers_data.idempotency_key, json_data)


@blueprint.get("/orders/<uuid:order_id>")
@blueprint.output(OrderDetail)
def get_order(order_id: UUID) -> OrderDetail:
    return orders.get_order(get_current_user().id, order_id)


@blueprint.post("/orders/<uuid:order_id>/cancel")
@blueprint.output(OrderDetail)
def cancel_order(order_id: UUID) -> OrderDetail:
    return orders.cancel_order(get_current_user().id, order_id)
