from dev.control.panel import DevContext


def seed_timeline(context: DevContext) -> None:
    pass
