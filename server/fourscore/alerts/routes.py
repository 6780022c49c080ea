from uuid import UUID

from apiflask import APIBlueprint

from fourscore.accounts.authentication import get_current_user
from fourscore.alerts import devices, inbox
from fourscore.alerts.schemas import AlertPage, DeviceRequest, UnreadAlertCount
from fourscore.core.paging import PageQuery

blueprint = APIBlueprint("alerts", __name__)


@blueprint.get("/alerts")
@blueprint.input(PageQuery, location="query")
@blueprint.output(AlertPage)
def list_alerts(query_data: PageQuery) -> AlertPage:
    return inbox.list_alerts(get_current_user(), query_data)


@blueprint.get("/alerts/unread-count")
@blueprint.output(UnreadAlertCount)
def count_unread_alerts() -> UnreadAlertCount:
    return UnreadAlertCount(count=inbox.count_unread_alerts(get_current_user().id))


@blueprint.put("/alerts/read")
@blueprint.output({}, status_code=204)
def mark_all_alerts_read() -> str:
    inbox.mark_all_alerts_read(get_current_user().id)
    return ""


@blueprint.put("/alerts/<uuid:alert_id>/read")
@blueprint.output({}, status_code=204)
def mark_alert_read(alert_id: UUID) -> str:
    inbox.mark_alert_read(get_current_user().id, alert_id)
    return ""


@blueprint.put("/devices")
@blueprint.input(DeviceRequest)
@blueprint.output({}, status_code=204)
def register_device(json_data: DeviceRequest) -> str:
    devices.register_device(get_current_user(), json_data)
    return ""
