import requests

from tests.processes import run_api


def test_sign_in_writes_no_code_token_or_address_to_the_log(app, config, fakes, tmp_path):
    email = "ada@example.com"
    log_path = tmp_path / "api.log"
    log_options = "--log-level debug --access-logfile -"

    with log_path.open("w") as log, run_api(config, log, GUNICORN_CMD_ARGS=log_options):
        requests.post(f"{config.api_url}/auth/code", json={"email": email}, timeout=30)
        code = fakes.mailbox.messages[-1].code
        body = {"email": email, "code": code}
        token = requests.post(f"{config.api_url}/auth/verify", json=body, timeout=30).json()[
            "token"
        ]
        requests.get(
            f"{config.api_url}/me", headers={"Authorization": f"Bearer {token}"}, timeout=30
        )

    log_text = log_path.read_text()
    assert "POST /auth/verify" in log_text
    assert [secret for secret in (email, code, token) if secret in log_text] == []
