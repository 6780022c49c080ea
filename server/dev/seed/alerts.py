from dev.control.panel import DevContext


def seed_alerts(context: DevContext) -> None:
    pass
