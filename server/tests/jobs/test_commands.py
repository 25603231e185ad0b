import os
from base64 import b64encode
from unittest.mock import patch

import pytest

from dosefolio.__main__ import main
from tests.account import read_json
from tests.factories import JPEG_BYTES, build_create, build_medicine
from tests.processes import PAGE_ENCRYPTION_KEY, build_environment

NEW_KEY = bytes(range(160, 192))


@pytest.fixture
def run_command(database_url, page_directory):
    def run_with_keys(command, keys=(NEW_KEY, PAGE_ENCRYPTION_KEY)):
        environment = build_environment(database_url, page_directory)
        environment["PAGE_ENCRYPTION_KEYS"] = ",".join(b64encode(key).decode() for key in keys)
        with patch.dict(os.environ, environment):
            main([command])

    return run_with_keys


def test_old_key_can_be_removed_after_reencryption(run_command, start_api, owner, storage_key):
    run_command("reencrypt-pages")

    owner.client = start_api(page_encryption_keys=[NEW_KEY]).client
    assert owner.send_request("GET", f"/pages/{storage_key}").content == JPEG_BYTES


@pytest.mark.usefixtures("storage_key")
def test_reencryption_leaves_no_copy_under_the_old_key(run_command, page_directory):
    [path] = page_directory.iterdir()

    run_command("reencrypt-pages")

    assert list(page_directory.iterdir()) == [path]


@pytest.mark.usefixtures("storage_key")
def test_reencryption_skips_a_file_with_the_current_key(run_command, capsys):
    run_command("reencrypt-pages", keys=[PAGE_ENCRYPTION_KEY])

    assert "reencrypted_count=0, failed_count=0" in capsys.readouterr().out


def test_failed_reencryption_is_reported_and_keeps_the_file(run_command, owner, storage_key):
    with pytest.raises(SystemExit, match="failed_count=1"):
        run_command("reencrypt-pages", keys=[NEW_KEY])

    assert owner.send_request("GET", f"/pages/{storage_key}").content == JPEG_BYTES


def test_new_secret_key_invalidates_access_tokens(start_api, owner):
    owner.client = start_api(secret_key="x" * 32).client

    assert owner.send_request("GET", "/users/me").status_code == 401


def test_new_secret_key_signs_nobody_out(start_api, owner):
    api = start_api(secret_key="x" * 32)
    owner.client = api.client

    owner.access_token = read_json(api.send_refresh(owner.refresh_token))["accessToken"]

    assert owner.send_request("GET", "/users/me").status_code == 200


def test_change_after_a_restore_reaches_a_phone_whose_cursor_is_ahead(
    run_command, api, owner, member_id
):
    run_command("finish-restore")
    account = api.sign_in(owner.destination)
    medicine = build_medicine()
    account.push_mutations(member_id, build_create("medicines", medicine))

    pages = [account.pull_changes(member_id, since=500)]
    while pages[-1]["hasMore"]:
        pages.append(account.pull_changes(member_id, since=pages[-1]["version"]))

    assert pages[-1]["rows"]["medicines"] == [medicine]


def test_restore_ends_the_sessions_in_the_backup(run_command, api, owner):
    run_command("finish-restore")

    assert api.send_refresh(owner.refresh_token).status_code == 401
