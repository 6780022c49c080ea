from functools import partial
from uuid import uuid4

from dev.fakes.keys import ensure_key_file
from tests.support import run_concurrently


def test_concurrent_starts_share_one_key(config):
    def read_key(name):
        return ensure_key_file(config, name, lambda: uuid4().bytes).read_bytes()

    keys = run_concurrently([partial(read_key, "concurrent.key")] * 8)

    assert len(set(keys)) == 1
