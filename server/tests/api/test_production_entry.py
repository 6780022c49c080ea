import subprocess
import sys

import pytest

from dev.config import SERVER_DIRECTORY


def read_example_environment():
    lines = (SERVER_DIRECTORY / ".env.example").read_text(encoding="utf-8").splitlines()
    pairs = (line.split("=", 1) for line in lines if line and not line.startswith("#"))
    return {name: value.strip("'") for name, value in pairs}


def import_production_entry(environment):
    script = "import sys, fourscore.production; sys.exit('dev' in sys.modules)"
    return subprocess.run(
        [sys.executable, "-c", script], env=environment, capture_output=True, text=True, check=False
    )


@pytest.fixture
def environment():
    secrets = ("SECRET_KEY", "S3_ACCESS_KEY_ID", "S3_SECRET_ACCESS_KEY")
    return read_example_environment() | dict.fromkeys(secrets, "s" * 32)


def test_entry_starts_from_the_example_configuration_without_dev(environment):
    result = import_production_entry(environment)

    assert result.returncode == 0, result.stderr


def test_entry_refuses_to_start_without_its_secret_key(environment):
    result = import_production_entry(environment | {"SECRET_KEY": ""})

    assert result.returncode == 1
    assert "secret_key" in result.stderr
