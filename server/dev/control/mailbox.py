from typing import Any

from dev.control.panel import ControlPanel, DevContext


def list_messages(context: DevContext) -> list[dict[str, Any]]:
    return [
        {"recipient": mail.recipient, "subject": mail.subject, "code": mail.code}
        for mail in reversed(context.fakes.mailbox.messages)
    ]


PANEL = ControlPanel("mailbox", "Mailbox", list_rows=list_messages)
