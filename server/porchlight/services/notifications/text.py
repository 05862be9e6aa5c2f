"""The wording of notifications."""

from typing import NamedTuple

from porchlight.models.audit import AuditAction
from porchlight.models.notifications import NotificationKind
from porchlight.schemas.notifications import NotificationSubject

APP_NAME = "Porchlight"
FORMER_MEMBER_NAME = "A former member"

NOUN_BY_RECORD_TYPE = {
    "child": "a child's profile",
    "contact": "a contact",
    "document": "a document",
    "event": "an event",
    "expense": "an expense",
    "request": "a request",
    "timeline_entry": "an update",
    "wishlist_item": "a wish",
}

VERB_BY_ACTION = {AuditAction.CREATED: "added", AuditAction.UPDATED: "changed"}

# The changes that a verb and a noun from the tables above do not describe.
SPECIAL_PREDICATES = {
    ("request", AuditAction.CREATED): "sent a request",
    ("request", AuditAction.WITHDRAWN): "withdrew a request",
    ("timeline_entry", AuditAction.CREATED): "shared an update",
    ("child", AuditAction.UPDATED): "updated allergies or medication",
    ("settlement", AuditAction.CREATED): "settled up",
    ("settlement", AuditAction.DELETED): "reopened settled expenses",
    ("membership", AuditAction.JOINED): "joined the family",
    ("membership", AuditAction.LEFT): "left the family",
    ("membership", AuditAction.REMOVED): "removed a member",
    ("membership", AuditAction.UPDATED): "changed a guardian's permissions",
    ("family", AuditAction.DELETED): "asked for the family to be deleted",
    ("family", AuditAction.RESTORED): "cancelled the family's deletion",
}


class NotificationText(NamedTuple):
    title: str
    body: str


def compose_text(subject: NotificationSubject, *, actor_name: str | None) -> NotificationText:
    """`actor_name` is None for a former member, and for a change that has no actor."""
    name = actor_name or (FORMER_MEMBER_NAME if subject.actor_id else APP_NAME)
    if subject.kind is NotificationKind.MESSAGES:
        return NotificationText(name, subject.label or "Sent a photo")
    verb = VERB_BY_ACTION.get(subject.action, subject.action)
    noun = NOUN_BY_RECORD_TYPE.get(subject.record_type, "a record")
    predicate = SPECIAL_PREDICATES.get((subject.record_type, subject.action), f"{verb} {noun}")
    return NotificationText(f"{name} {predicate}", subject.label or "")


def compose_alert_text(
    subject: NotificationSubject, *, actor_name: str | None, shows_previews: bool
) -> NotificationText:
    if shows_previews:
        return compose_text(subject, actor_name=actor_name)
    noun = "message" if subject.kind is NotificationKind.MESSAGES else "update"
    return NotificationText(APP_NAME, f"New {noun} in {APP_NAME}")
