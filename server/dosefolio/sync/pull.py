"""Reads a page of changes from all tables in one query.

PostgreSQL renders each row in its API shape, because building and validating a Python object
per row would dominate the time of a restore.
"""

from pydantic_core import to_json
from sqlalchemy import (
    JSON,
    FromClause,
    Select,
    Text,
    bindparam,
    func,
    literal_column,
    select,
    union_all,
)
from sqlalchemy.orm import Session

from dosefolio.members.schemas import Member
from dosefolio.schemas import ApiModel
from dosefolio.sync.entities import ENTITIES
from dosefolio.sync.models import TombstoneModel
from dosefolio.sync.schemas import Deletion

MAX_CHANGES_PER_PAGE = 1000
DELETIONS = "deletions"


def _select_changes(
    list_name: str, table: FromClause, schema: type[ApiModel]
) -> Select[str, int, object]:
    keys_and_columns = [
        argument
        for name, field in schema.model_fields.items()
        for argument in (literal_column(f"'{field.alias}'", Text), table.c[name])
    ]
    return select(
        literal_column(f"'{list_name}'", Text),
        table.c.version,
        func.json_build_object(*keys_and_columns, type_=JSON),
    ).where(
        table.c.member_id == bindparam("member_id"),
        table.c.version > bindparam("since"),
        table.c.version <= bindparam("until"),
    )


SELECT_CHANGES = union_all(
    *(_select_changes(name, entity.table, entity.schema) for name, entity in ENTITIES.items()),
    _select_changes(DELETIONS, TombstoneModel.__table__, Deletion),
).order_by("version")


def render_changes_page(session: Session, member: Member, since: int) -> bytes:
    """Return the JSON of a ChangesPage. `member` must come from the snapshot of `session`."""
    # A version belongs to at most one row, so a version range bounds the page. With LIMIT
    # instead, outdated statistics make the planner sort all remaining rows for every page.
    version = min(since + MAX_CHANGES_PER_PAGE, member.version)
    parameters = {"member_id": member.id, "since": since, "until": version}
    changes = session.connection().execute(SELECT_CHANGES, parameters).all()

    lists: dict[str, list[object]] = {name: [] for name in (*ENTITIES, DELETIONS)}
    for list_name, _, content in changes:
        lists[list_name].append(content)
    deletions = lists.pop(DELETIONS)
    page = {
        "member": member,
        "rows": lists,
        "deletions": deletions,
        "version": version,
        "hasMore": version < member.version,
    }
    return to_json(page)
