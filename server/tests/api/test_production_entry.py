import subprocess
import sys

import pytest

from dev.config import SERVER_DIRECTORY


def read_example_environment():
    lines = (SERVER_DIRECTORY / ".env.example").read_text(encoding="utf-8").splitlines()
    pairs = (line.split("=", 1) for line in lines if line and not line.startswith("#"))
    return {name: value.strip("'") for name, value in pairs}


def run_python(arguments, environment):
    return subprocess.run(
        [sys.executable, *arguments],
        cwd=SERVER_DIRECTORY,
        env=environment,
        capture_output=True,
        text=True,
        timeout=120,
        check=False,
    )


@pytest.fixture
def environment(tmp_path):
    secret_names = ("SECRET_KEY", "S3_ACCESS_KEY_ID", "S3_SECRET_ACCESS_KEY")
    login_variables = {"HOME": str(tmp_path), "MAIL": "/var/mail/fourscore"}
    return read_example_environment() | dict.fromkeys(secret_names, "s" * 32) | login_variables


def test_entry_starts_from_the_example_configuration_without_dev(environment):
    script = "import sys, fourscore.production; sys.exit('dev' in sys.modules)"

    result = run_python(["-c", script], environment)

    assert result.returncode == 0, result.stderr


def test_gunicorn_refuses_to_start_without_the_secret_key(environment):
    arguments = ["-m", "gunicorn", "--bind", "127.0.0.1:0", "fourscore.production:app"]

    result = run_python(arguments, environment | {"SECRET_KEY": ""})

    assert result.returncode != 0
    assert "secret_key" in result.stderr
