from concurrent.futures import ThreadPoolExecutor

import pytest

from dosefolio.sync import routes
from dosefolio.sync.pull import render_changes_page
from dosefolio.sync.schemas import ChangesPage
from tests.account import read_error
from tests.concurrency import run_concurrently
from tests.factories import (
    build_create,
    build_delete,
    build_dose_event,
    build_medicine,
)


def push_answers(account, member_id, medicine, count):
    answers = [build_dose_event(medicine) for _ in range(count)]
    account.push_mutations(member_id, *(build_create("doseEvents", answer) for answer in answers))
    return [answer["id"] for answer in answers]


def list_answer_ids(page):
    return [answer["id"] for answer in page["rows"]["doseEvents"]]


def test_page_matches_its_declared_schema(owner, member_id, rows):
    owner.push_mutations(member_id, build_delete("medicines", build_medicine()))
    page = owner.pull_changes(member_id)

    assert ChangesPage.model_validate(page).model_dump(mode="json") == page


def test_returns_only_rows_after_the_cursor(owner, member_id, rows):
    cursor = owner.pull_changes(member_id)["version"]
    answer_ids = push_answers(owner, member_id, rows["medicines"], 2)

    page = owner.pull_changes(member_id, since=cursor)

    assert list_answer_ids(page) == answer_ids
    assert page["rows"]["medicines"] == []
    assert (page["version"], page["hasMore"]) == (10, False)


def test_page_spans_1000_versions_across_entity_types(owner, member_id, rows):
    answer_ids = [rows["doseEvents"]["id"]]
    for _ in range(10):
        answer_ids += push_answers(owner, member_id, rows["medicines"], 100)

    first_page = owner.pull_changes(member_id)
    second_page = owner.pull_changes(member_id, since=first_page["version"])

    assert (first_page["version"], second_page["version"]) == (1000, 1008)
    assert len(list_answer_ids(second_page)) == 8
    assert (first_page["hasMore"], second_page["hasMore"]) == (True, False)
    assert list_answer_ids(first_page) + list_answer_ids(second_page) == answer_ids


def test_push_during_a_pull_is_left_for_the_next_pull(owner, member_id, rows, monkeypatch):
    def push_then_render(*arguments):
        push_answers(owner, member_id, rows["medicines"], 1)
        return render_changes_page(*arguments)

    monkeypatch.setattr(routes, "render_changes_page", push_then_render)

    page = owner.pull_changes(member_id, since=8)

    assert (list_answer_ids(page), page["version"]) == ([], 8)


def test_cursor_never_skips_a_row_under_concurrent_pushes(owner, member_id, rows):
    cursor = owner.pull_changes(member_id)["version"]
    pulled_ids = []
    with ThreadPoolExecutor(6) as executor:
        pushes = [
            executor.submit(push_answers, owner, member_id, rows["medicines"], 3) for _ in range(60)
        ]
        is_last_pull = False
        while not is_last_pull:
            is_last_pull = all(push.done() for push in pushes)
            page = owner.pull_changes(member_id, since=cursor)
            cursor = page["version"]
            pulled_ids += list_answer_ids(page)

    assert sorted(pulled_ids) == sorted(row_id for push in pushes for row_id in push.result())


def test_concurrent_resends_create_one_row(owner, member_id):
    mutation = build_create("medicines", build_medicine())

    results = run_concurrently([lambda: owner.push_mutations(member_id, mutation)] * 6)

    assert results == [["applied"]] * 6
    assert owner.pull_changes(member_id)["version"] == 2


@pytest.mark.parametrize("since", [-1, 2**63, "latest"])
def test_invalid_cursor_is_refused(owner, member_id, since):
    response = owner.send_request("GET", f"/members/{member_id}/changes?since={since}")

    assert read_error(response) == (422, "invalid_request")


def test_cursor_advances_over_deleted_rows(owner, member_id):
    medicine = build_medicine()
    owner.push_mutations(member_id, build_create("medicines", medicine))
    for _ in range(10):
        push_answers(owner, member_id, medicine, 100)
    owner.push_mutations(member_id, build_delete("medicines", medicine))

    first_page = owner.pull_changes(member_id)
    second_page = owner.pull_changes(member_id, since=first_page["version"])

    assert (first_page["hasMore"], second_page["hasMore"]) == (True, False)
    assert second_page["deletions"] == [{"entityType": "medicines", "id": medicine["id"]}]
