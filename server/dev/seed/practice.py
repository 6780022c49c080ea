from dev.control.panel import DevContext


def seed_practice(context: DevContext) -> None:
    pass
