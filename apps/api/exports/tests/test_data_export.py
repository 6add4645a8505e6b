import json
from datetime import timedelta
from unittest.mock import Mock

import pytest
from django.core.files.storage import default_storage
from kombu.exceptions import OperationalError
from moto import mock_aws

from exports import tasks
from tests.client import get_error
from tests.endpoints import block_user, send_share
from tests.production_settings import load_production_settings


def request_export(client):
    return f"/users/me/exports/{client.post('/users/me/exports').json()['id']}"


def download_export(client, export_path):
    return json.loads(client.get(f"{export_path}/file").getvalue())


def list_export_files():
    return default_storage.listdir("exports")[1]


@pytest.fixture
def pending_export_path(sender):
    with pytest.MonkeyPatch.context() as patch:
        patch.setattr(tasks.write_export_file, "delay", Mock(side_effect=OperationalError))
        return request_export(sender)


def test_export_holds_the_account_data(sender, recipient, unrelated_user, share):
    received_share = send_share(recipient, sender).json()
    block_user(sender, unrelated_user)

    account_data = download_export(sender, request_export(sender))

    assert account_data["version"] == 1
    assert account_data["user"] == sender.get("/users/me").json()
    assert account_data["shares"] == [share, received_share]
    assert account_data["blocks"] == sender.get("/users/me/blocks").json()["blocks"]
    assert len(account_data["sessions"]) == 1


def test_export_omits_shares_between_other_users(unrelated_user, share):
    assert download_export(unrelated_user, request_export(unrelated_user))["shares"] == []


@pytest.mark.parametrize("suffix", ["", "/file"])
def test_only_the_owner_can_read_an_export(sender, recipient, suffix):
    export_path = request_export(sender)

    assert get_error(recipient.get(export_path + suffix)) == (404, "not_found")


def test_export_expires_after_24_hours(clock, sender):
    export_path = request_export(sender)
    clock.shift(timedelta(hours=24))

    assert get_error(sender.get(f"{export_path}/file")) == (404, "not_found")


def test_pending_export_cannot_be_downloaded(sender, pending_export_path):
    assert get_error(sender.get(f"{pending_export_path}/file")) == (409, "export_not_ready")


def test_periodic_task_writes_an_export_that_the_broker_missed(sender, pending_export_path):
    tasks.enqueue_pending_exports()

    assert sender.get(pending_export_path).json()["status"] == "ready"


def test_purge_deletes_only_expired_files(clock, sender):
    request_export(sender)
    clock.shift(timedelta(hours=24))
    current_export = sender.post("/users/me/exports").json()

    tasks.purge_expired_exports()

    assert list_export_files() == [f"{current_export['id']}.json"]


def test_account_deletion_deletes_export_files(sender):
    request_export(sender)

    sender.delete("/users/me")

    assert list_export_files() == []


def test_sixth_export_in_a_day_is_refused(sender):
    for _ in range(5):
        request_export(sender)

    assert get_error(sender.post("/users/me/exports")) == (429, "rate_limited")


@mock_aws
def test_export_is_served_from_the_configured_s3_bucket(settings, sender, share):
    settings.STORAGES = load_production_settings(
        S3_BUCKET="offhand-exports",
        S3_REGION="us-east-1",
        S3_ACCESS_KEY_ID="test",
        S3_SECRET_ACCESS_KEY="test",
    )["STORAGES"]
    default_storage.bucket.create()

    account_data = download_export(sender, request_export(sender))

    assert account_data["shares"] == [share]
    assert len(list(default_storage.bucket.objects.all())) == 1
