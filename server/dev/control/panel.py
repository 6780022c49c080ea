from collections.abc import Callable, Mapping, Sequence
from dataclasses import dataclass
from typing import Any

from dev.config import DevConfig
from dev.fakes import Fakes


@dataclass(frozen=True)
class DevContext:
    config: DevConfig
    fakes: Fakes


@dataclass(frozen=True)
class ControlAction:
    """A form on the control page, served at `POST /actions/<name>`."""

    name: str
    label: str
    default_values: Mapping[str, str]
    run: Callable[[DevContext, Mapping[str, str]], str]
    """Runs in the product's app context and returns a message."""


@dataclass(frozen=True)
class ControlPanel:
    """A section of the control page. Its rows are served at `GET /panels/<name>`."""

    name: str
    title: str
    actions: Sequence[ControlAction] = ()
    list_rows: Callable[[DevContext], list[dict[str, Any]]] = lambda context: []
