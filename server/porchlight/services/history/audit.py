"""The change history. Conflict detection, live updates and notifications derive from it."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy.ext.asyncio import AsyncSession

from porchlight.models.audit import AuditAction, AuditEntry
from porchlight.models.record import Record
from porchlight.permissions import Area, Audience
from porchlight.schemas.notifications import NotificationSubject
from porchlight.services.notifications.delivery import notify_members, shorten_label
from porchlight.services.notifications.rules import classify_change, resolve_action
from porchlight.services.realtime_notices import ChangeNotice, publish_notice


@dataclass(frozen=True, kw_only=True)
class AuditSubject:
    """The thing that changed. `area` and `audience` decide who may know about it."""

    family_id: UUID
    record_type: str
    record_id: UUID
    label: str | None
    area: Area | None
    audience: Audience = Audience.MEMBERS


def describe_record(record: Record) -> AuditSubject:
    return AuditSubject(
        family_id=record.family_id,
        record_type=record.record_type,
        record_id=record.id,
        label=record.get_label(),
        area=record.area,
        audience=record.audience,
    )


def compute_changes(old_values: Mapping[str, Any], new_values: Mapping[str, Any]) -> dict[str, Any]:
    """Return the `changes` of an audit entry. Both arguments are keyed by attribute name."""
    return {
        to_camel(name): {"from": old_values.get(name), "to": value}
        for name, value in new_values.items()
        if value != old_values.get(name)
    }


async def append_audit_entry(
    session: AsyncSession,
    subject: AuditSubject,
    *,
    actor_id: UUID | None,
    action: AuditAction,
    changes: dict[str, Any] | None = None,
    edited_at: datetime | None = None,
) -> None:
    """Store the change, announce it and notify members. None of it has an effect unless `session` commits."""
    changes = changes or {}
    session.add(
        AuditEntry(
            family_id=subject.family_id,
            actor_id=actor_id,
            area=subject.area,
            audience=subject.audience,
            record_type=subject.record_type,
            record_id=subject.record_id,
            action=action,
            label=subject.label,
            changes=changes,
            edited_at=edited_at,
        )
    )
    changes_child_names = subject.record_type == "child" and (action is not AuditAction.UPDATED or "name" in changes)
    await announce_change(session, subject, affects_family=changes_child_names)
    notified_action = resolve_action(action, changes)
    if kind := classify_change(subject.record_type, notified_action, changes):
        notification = NotificationSubject(
            kind=kind,
            area=subject.area,
            record_type=subject.record_type,
            record_id=subject.record_id,
            action=notified_action,
            actor_id=actor_id,
            label=subject.label and shorten_label(subject.label),
        )
        await notify_members(session, notification, family_id=subject.family_id, audience=subject.audience)


async def announce_change(session: AsyncSession, subject: AuditSubject, *, affects_family: bool = False) -> None:
    """Make the apps of those who may see `subject` refetch its area, once `session` commits."""
    # A guardian's own levels are outside their history, but their app must apply them at once.
    audience = Audience.MEMBERS if subject.record_type == "membership" else subject.audience
    notice = ChangeNotice(
        family_id=subject.family_id, area=subject.area, audience=audience, affects_family=affects_family
    )
    await publish_notice(session, notice)
