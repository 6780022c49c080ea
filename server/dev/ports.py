import secrets
import socket
from contextlib import ExitStack

from dev.config import LOOPBACK

STACK_PORT_COUNT = 5


def find_free_ports() -> int:
    """Return the first of STACK_PORT_COUNT consecutive free ports, below the ephemeral range."""
    while True:
        first_port = 10_000 + 10 * secrets.randbelow(2_000)
        try:
            with ExitStack() as stack:
                for port in range(first_port, first_port + STACK_PORT_COUNT):
                    stack.enter_context(socket.socket()).bind((LOOPBACK, port))
        except OSError:
            continue
        return first_port
