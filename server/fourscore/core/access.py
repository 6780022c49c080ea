"""Every route needs a session unless it is marked with `allow_anonymous`."""

from collections.abc import Callable
from typing import Any, TypeVar

ViewT = TypeVar("ViewT", bound=Callable[..., Any])


def allow_anonymous(view: ViewT) -> ViewT:
    vars(view)["is_anonymous_allowed"] = True
    return view


def is_anonymous_allowed(view: Callable[..., Any]) -> bool:
    return getattr(view, "is_anonymous_allowed", False)
