from dataclasses import dataclass, field


@dataclass
class DeliveredPush:
    token: str
    provider: str
    title: str
    body: str
    data: dict[str, str]
    """What expo-notifications would hand to the app."""


@dataclass
class FakeDevices:
    """The phones behind both providers."""

    pushes: list[DeliveredPush] = field(default_factory=list)
    unregistered_tokens: set[str] = field(default_factory=set)
    tapped_push_by_token: dict[str, DeliveredPush] = field(default_factory=dict)
    """A tap waits here until the app runs and collects it."""
