"""Which changes cause a notification."""

from collections.abc import Mapping
from typing import Any

from porchlight.models.audit import AuditAction
from porchlight.models.notifications import NotificationKind

HEALTH_FIELDS = frozenset({"allergies", "medication"})

# A message, a request or a schedule change that stays unseen is also announced by email.
EMAILED_KINDS = frozenset({NotificationKind.MESSAGES, NotificationKind.REQUESTS})


def resolve_action(action: AuditAction, changes: Mapping[str, Any]) -> AuditAction:
    """The deletion of one occurrence and the notice to delete a family are stored as updates, but read as deletions."""
    change = changes.get("isDeleted") or changes.get("deletionDueAt")
    if change is None:
        return action
    return AuditAction.DELETED if change["to"] else AuditAction.RESTORED


def classify_change(record_type: str, action: AuditAction, changes: Mapping[str, Any]) -> NotificationKind | None:
    """Return the kind of notification that an audit entry causes, or None."""
    match record_type, action:
        case "membership", _:
            return NotificationKind.MEMBERS
        case "family", _:
            return NotificationKind.MEMBERS if "deletionDueAt" in changes else None
        case "request", _:
            return NotificationKind.REQUESTS
        case "invite" | "packing_item", _:
            return None
        case _, AuditAction.DELETED:
            return NotificationKind.DELETIONS
        case "child", AuditAction.UPDATED if HEALTH_FIELDS & changes.keys():
            return NotificationKind.HEALTH
        # The approval that creates a holiday's event has its own notification.
        case "event", _ if "sourceRequestId" not in changes:
            return NotificationKind.CALENDAR
        case "timeline_entry", AuditAction.CREATED:
            return NotificationKind.TIMELINE
        case "expense" | "settlement", _:
            return NotificationKind.EXPENSES
    return None
