import pytest

from fourscore.companies.lookup import get_company
from fourscore.core.context import get_services
from fourscore.core.errors import DependencyUnavailableError
from fourscore.feed.errors import InvalidFeedError

LOGO = b'<svg xmlns="http://www.w3.org/2000/svg"/>'


def test_logo_is_served_without_a_session_and_cannot_run_scripts(feed, anonymous_client):
    feed.write_file("logos", "logos/ACME.svg", LOGO)
    feed.run_import()

    response = anonymous_client.get(get_company("ACME").logo_url)

    assert (response.data, response.mimetype) == (LOGO, "image/svg+xml")
    assert "sandbox" in response.headers["Content-Security-Policy"]


@pytest.mark.parametrize("file_name", [f"{'0' * 64}.png", "model.npz"])
def test_unknown_logo_is_not_found(anonymous_client, file_name):
    assert anonymous_client.get(f"/logos/{file_name}").status_code == 404


def test_storage_outage_postpones_only_the_logos(feed, monkeypatch):
    def fail_upload(*arguments):
        raise DependencyUnavailableError("Object storage", "S3_ENDPOINT_URL")

    feed.write_file("logos", "logos/ACME.svg", LOGO)
    with monkeypatch.context() as patch:
        patch.setattr(type(get_services().storage), "put_object", fail_upload)
        feed.run_import()
    assert (get_company("ACME").last_price, get_company("ACME").logo_url) == (102, None)

    feed.run_import()

    assert get_company("ACME").logo_url is not None


@pytest.mark.parametrize(
    ("path", "problem"), [("logos/ACME.png", "not a .png image"), ("logos/NOPE.svg", "'NOPE'")]
)
def test_invalid_logo_is_rejected(feed, path, problem):
    feed.write_file("logos", path, LOGO)

    with pytest.raises(InvalidFeedError, match=problem):
        feed.run_import()
