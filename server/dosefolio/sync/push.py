from dataclasses import dataclass, field
from uuid import UUID

from pydantic import MISSING
from sqlalchemy.orm import Session

from dosefolio.live.events import publish_member_change
from dosefolio.medicines.schemas import DoseEvent, Medicine, MedicineFields, ScheduleVersion
from dosefolio.members.models import MemberModel
from dosefolio.members.schemas import MemberFields, Relation
from dosefolio.members.service import is_only_self_member
from dosefolio.records.schemas import RecordPage
from dosefolio.schemas import ApiModel
from dosefolio.sync.entities import ENTITIES
from dosefolio.sync.rows import delete_row, find_row, has_tombstone, insert_row
from dosefolio.sync.schemas import (
    CreateRow,
    DeleteRow,
    EntityType,
    Mutation,
    MutationResult,
    PushResult,
    RejectionReason,
    UpdateRow,
)


@dataclass
class MutationWriter:
    """Applies one user's mutations to a locked member.

    Each private `_apply` method returns the reason for a rejection, or None on success.
    """

    session: Session
    member: MemberModel
    user_id: UUID
    max_row_count: int
    released_file_ids: list[UUID] = field(default_factory=list)

    def apply_mutations(self, mutations: list[Mutation | None]) -> PushResult:
        initial_version = self.member.version
        results = []
        for mutation in mutations:
            reason = self._apply_mutation(mutation)
            results.append(
                MutationResult(status="rejected" if reason else "applied", reason=reason)
            )
        if self.member.version != initial_version:
            publish_member_change(self.session, self.member)
        return PushResult(results=results, version=self.member.version)

    def _apply_mutation(self, mutation: Mutation | None) -> RejectionReason | None:
        if mutation is None:
            return RejectionReason.INVALID
        if mutation.operation == "create":
            return self._apply_create(mutation)
        if mutation.operation == "delete":
            return self._apply_delete(mutation)
        if mutation.entity_type == "member":
            return self._apply_member_update(mutation.fields)
        return self._apply_update(mutation)

    def _apply_create(self, mutation: CreateRow) -> RejectionReason | None:
        entity_type, row = mutation.entity_type, mutation.row
        if self._exceeds_row_limit(entity_type, row.id):
            return RejectionReason.LIMIT_EXCEEDED
        self._overwrite_untrusted_fields(row)
        if insert_row(self.session, self.member, entity_type, dict(row)):
            return None
        parent = ENTITIES[entity_type].parent
        if parent is None or self._is_known_id(entity_type, row.id):
            return None
        parent_id = getattr(row, parent.column_name)
        if not has_tombstone(self.session, self.member, parent.entity_type, parent_id):
            return RejectionReason.NOT_FOUND
        # The row is deleted with its parent, so that queued edits of it are not rejected.
        delete_row(self.session, self.member, entity_type, row.id)
        return None

    def _apply_update(self, mutation: UpdateRow) -> RejectionReason | None:
        row = find_row(self.session, self.member, mutation.entity_type, mutation.id)
        if row is None:
            is_deleted = has_tombstone(self.session, self.member, mutation.entity_type, mutation.id)
            return None if is_deleted else RejectionReason.NOT_FOUND
        self._overwrite_untrusted_fields(mutation.fields)
        row.assign_fields(mutation.fields)
        row.version = self.member.increment_version()
        return None

    def _apply_member_update(self, fields: MemberFields) -> RejectionReason | None:
        if fields.relation not in (MISSING, self.member.relation):
            if is_only_self_member(self.session, self.member):
                return RejectionReason.INVALID
            if fields.relation is Relation.SELF and self.user_id != self.member.owner_user_id:
                return RejectionReason.OWNER_ONLY
        self.member.assign_fields(fields)
        self.member.increment_version()
        return None

    def _apply_delete(self, mutation: DeleteRow) -> RejectionReason | None:
        if mutation.entity_type == "records" and self.user_id != self.member.owner_user_id:
            return RejectionReason.OWNER_ONLY
        if self._exceeds_row_limit(mutation.entity_type, mutation.id):
            return RejectionReason.LIMIT_EXCEEDED
        self.released_file_ids += delete_row(
            self.session, self.member, mutation.entity_type, mutation.id
        )
        return None

    def _overwrite_untrusted_fields(self, fields: ApiModel) -> None:
        match fields:
            case DoseEvent():
                fields.acted_by_user_id = self.user_id
            case ScheduleVersion():
                fields.created_by_user_id = self.user_id
            case RecordPage():
                fields.storage_key = None
            case Medicine() | MedicineFields() if isinstance(fields.record_id, UUID):
                if find_row(self.session, self.member, "records", fields.record_id) is None:
                    fields.record_id = None

    def _exceeds_row_limit(self, entity_type: EntityType, row_id: UUID) -> bool:
        is_full = self.member.row_count >= self.max_row_count
        return is_full and not self._is_known_id(entity_type, row_id)

    def _is_known_id(self, entity_type: EntityType, row_id: UUID) -> bool:
        row = find_row(self.session, self.member, entity_type, row_id)
        return row is not None or has_tombstone(self.session, self.member, entity_type, row_id)
