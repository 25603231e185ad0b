from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import MISSING, AfterValidator, Field

from dosefolio.schemas import ApiModel, EpochMilliseconds, TextSanitizer
from dosefolio.time_zones import TIME_ZONE_NAMES
from dosefolio.users.schemas import PersonName


class Relation(StrEnum):
    SELF = "self"
    PARENT = "parent"
    SPOUSE = "spouse"
    CHILD = "child"
    OTHER = "other"


class LinkStatus(StrEnum):
    NONE = "none"
    LINKED = "linked"
    UNLINKED = "unlinked"


def validate_time_zone(name: str) -> str:
    if name not in TIME_ZONE_NAMES:
        raise ValueError("timeZone is not an IANA time zone name")
    return name


BirthYear = Annotated[int, Field(ge=1900, le=2200)]
TimeZoneName = Annotated[
    str, Field(min_length=1, max_length=64), AfterValidator(validate_time_zone)
]
HealthNote = Annotated[str, Field(max_length=500), TextSanitizer]
EmergencyContact = Annotated[str, Field(max_length=200), TextSanitizer]


class MemberProfile(ApiModel):
    """The fields of a member that a user enters."""

    name: PersonName
    relation: Relation = Field(description="Relation to the owner.")
    birth_year: BirthYear | None
    time_zone: TimeZoneName
    allergies: HealthNote | None
    conditions: HealthNote | None
    emergency_contact: EmergencyContact | None


class MemberLink(ApiModel):
    """The second account that has access to a linked member."""

    owner_name: str
    linked_user_id: UUID
    linked_user_name: str
    is_linked_user_patient: bool
    peer_synced_version: int = Field(
        description="Highest member version that the account other than the caller has received."
    )
    peer_synced_at: EpochMilliseconds | None


class Member(MemberProfile):
    id: UUID
    owner_user_id: UUID
    link_status: LinkStatus
    link: MemberLink | None = Field(description="Null unless `linkStatus` is `linked`.")
    version: int
    created_at: EpochMilliseconds


class MemberFields(ApiModel):
    """The changed fields of a member's profile."""

    name: PersonName | MISSING = MISSING
    relation: Relation | MISSING = MISSING
    birth_year: BirthYear | MISSING | None = MISSING
    time_zone: TimeZoneName | MISSING = MISSING
    allergies: HealthNote | MISSING | None = MISSING
    conditions: HealthNote | MISSING | None = MISSING
    emergency_contact: EmergencyContact | MISSING | None = MISSING


class MemberRemoval(ApiModel):
    """A member that was deleted, or that the caller was unlinked from."""

    member_id: UUID
    replaced_by_member_id: UUID | None = Field(
        description="The caller's own copy of the member, with the same row ids."
    )


class MemberList(ApiModel):
    members: list[Member]
    removals: list[MemberRemoval]
