import boto3
import pytest
from moto.server import ThreadedMotoServer

from dev.config import LOOPBACK
from dev.fakes.storage import DirectoryStorage
from dev.ports import find_free_ports
from fourscore.core.errors import DependencyUnavailableError
from fourscore.core.storage import S3ObjectStorage
from fourscore.settings.storage import StorageSettings


def create_s3_storage(port):
    settings = StorageSettings(
        endpoint_url=f"http://{LOOPBACK}:{port}",
        bucket="fourscore",
        access_key_id="test",
        secret_access_key="test",
    )
    return S3ObjectStorage(settings)


@pytest.fixture(scope="module")
def s3_storage():
    port = find_free_ports()
    server = ThreadedMotoServer(LOOPBACK, port, verbose=False)
    server.start()
    boto3.client(
        "s3",
        endpoint_url=f"http://{LOOPBACK}:{port}",
        region_name="us-east-1",
        aws_access_key_id="test",
        aws_secret_access_key="test",
    ).create_bucket(Bucket="fourscore")
    yield create_s3_storage(port)
    server.stop()


@pytest.fixture
def directory_storage(tmp_path):
    return DirectoryStorage(tmp_path)


@pytest.fixture(params=["s3_storage", "directory_storage"])
def storage(request):
    return request.getfixturevalue(request.param)


def test_latest_content_is_returned(storage):
    storage.put_object("logos/BRK.B.svg", b"old", "image/svg+xml")
    storage.put_object("logos/BRK.B.svg", b"new", "image/svg+xml")

    assert storage.get_object("logos/BRK.B.svg") == b"new"


def test_missing_key_returns_none(storage):
    assert storage.get_object("logos/NONE.svg") is None


def test_unreachable_storage_names_its_variable():
    with pytest.raises(DependencyUnavailableError, match="S3_ENDPOINT_URL"):
        create_s3_storage(find_free_ports()).get_object("logos/A.svg")
