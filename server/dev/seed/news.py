from dev.control.panel import DevContext


def seed_news(context: DevContext) -> None:
    pass
