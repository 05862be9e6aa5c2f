"""Roles, areas and the resolved identity of a caller."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from uuid import UUID

from porchlight.errors import ActionForbiddenError, AreaAccessDeniedError


class Role(StrEnum):
    OWNER = "owner"
    COPARENT = "coparent"
    GUARDIAN = "guardian"


class Area(StrEnum):
    CALENDAR = "calendar"
    CHILDREN = "children"
    TIMELINE = "timeline"
    MESSAGES = "messages"
    CONTACTS = "contacts"
    DOCUMENTS = "documents"
    WISHLIST = "wishlist"
    EXPENSES = "expenses"


class Level(StrEnum):
    NONE = "none"
    VIEW = "view"
    EDIT = "edit"


class Audience(StrEnum):
    """The roles that may call an operation or see a change."""

    MEMBERS = "members"
    PARENTS = "parents"
    OWNER = "owner"


AUDIENCE_ROLES = {
    Audience.MEMBERS: frozenset(Role),
    Audience.PARENTS: frozenset({Role.OWNER, Role.COPARENT}),
    Audience.OWNER: frozenset({Role.OWNER}),
}

PARENT_PERMISSIONS = dict.fromkeys(Area, Level.EDIT)

GUARDIAN_DEFAULT_PERMISSIONS = dict.fromkeys(Area, Level.NONE) | {
    Area.CALENDAR: Level.VIEW,
    Area.CHILDREN: Level.VIEW,
    Area.TIMELINE: Level.VIEW,
}


def resolve_permissions(role: Role, stored_levels: Mapping[str, str] | None) -> Mapping[Area, Level]:
    """Return the level of every area. A guardian has the default level wherever `stored_levels` has no entry."""
    if role is not Role.GUARDIAN:
        return PARENT_PERMISSIONS
    return GUARDIAN_DEFAULT_PERMISSIONS | {Area(area): Level(level) for area, level in (stored_levels or {}).items()}


@dataclass(frozen=True, slots=True)
class Member:
    """A user's active membership."""

    user_id: UUID
    membership_id: UUID
    family_id: UUID
    role: Role
    permissions: Mapping[Area, Level]
    joined_at: datetime
    time_zone: str

    @property
    def is_parent(self) -> bool:
        return self.role is not Role.GUARDIAN

    def can_view(self, area: Area | None, audience: Audience = Audience.MEMBERS) -> bool:
        """An `area` of None stands for data of the family as a whole."""
        return self.role in AUDIENCE_ROLES[audience] and (area is None or self.permissions[area] is not Level.NONE)

    def list_visible_areas(self) -> list[Area]:
        return [area for area in Area if self.can_view(area)]

    def require_access(
        self, area: Area | None, level: Level = Level.VIEW, audience: Audience = Audience.MEMBERS
    ) -> None:
        if not self.can_view(area):
            raise AreaAccessDeniedError(f"The caller's level for area '{area}' is 'none'.")
        if area is not None and level is Level.EDIT and self.permissions[area] is not Level.EDIT:
            raise ActionForbiddenError(f"The operation requires level 'edit' for area '{area}'.")
        if self.role not in AUDIENCE_ROLES[audience]:
            raise ActionForbiddenError(f"The operation is limited to audience '{audience}'; role is '{self.role}'.")


@dataclass(frozen=True, slots=True)
class Caller:
    """A signed-in user. `member` is None without an active membership."""

    user_id: UUID
    auth_session_id: UUID
    member: Member | None
    idempotency_key: str | None = None
