"""Serializes events as iCalendar (RFC 5545)."""

import re
from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from datetime import UTC, date, datetime

MAX_LINE_OCTETS = 75
LINE_BREAK_PATTERN = re.compile(r"\r\n|[\r\n\x85\u2028\u2029]")
CONTROL_CHARACTER_PATTERN = re.compile(r"[\x00-\x08\x0b-\x1f\x7f]")
TEXT_ESCAPES = str.maketrans({"\\": r"\\", ";": r"\;", ",": r"\,", "\n": r"\n"})


@dataclass(frozen=True, kw_only=True)
class IcsEvent:
    """`start` and `end` are both instants or both dates. `end` is exclusive."""

    uid: str
    start: date | datetime
    end: date | datetime
    summary: str
    location: str | None = None
    description: str | None = None


def serialize_calendar(events: Iterable[IcsEvent], *, name: str, generated_at: datetime) -> str:
    lines = [
        "BEGIN:VCALENDAR",
        "VERSION:2.0",
        "PRODID:-//Porchlight//Calendar feed//EN",
        "METHOD:PUBLISH",
        f"X-WR-CALNAME:{escape_text(name)}",
        "REFRESH-INTERVAL;VALUE=DURATION:PT1H",
        "X-PUBLISHED-TTL:PT1H",
        *(line for event in events for line in generate_event_lines(event, generated_at=generated_at)),
        "END:VCALENDAR",
    ]
    return "".join(f"{fold_line(line)}\r\n" for line in lines)


def generate_event_lines(event: IcsEvent, *, generated_at: datetime) -> Iterator[str]:
    yield "BEGIN:VEVENT"
    yield f"UID:{event.uid}"
    yield format_time_property("DTSTAMP", generated_at)
    yield format_time_property("DTSTART", event.start)
    yield format_time_property("DTEND", event.end)
    for name, text in (("SUMMARY", event.summary), ("LOCATION", event.location), ("DESCRIPTION", event.description)):
        if text:
            yield f"{name}:{escape_text(text)}"
    yield "END:VEVENT"


def format_time_property(name: str, value: date | datetime) -> str:
    if isinstance(value, datetime):
        return f"{name}:{value.astimezone(UTC):%Y%m%dT%H%M%SZ}"
    return f"{name};VALUE=DATE:{value:%Y%m%d}"


def escape_text(text: str) -> str:
    return CONTROL_CHARACTER_PATTERN.sub("", LINE_BREAK_PATTERN.sub("\n", text)).translate(TEXT_ESCAPES)


def fold_line(line: str) -> str:
    """Break `line` between characters so that no part exceeds MAX_LINE_OCTETS, its leading space included."""
    parts = []
    while len(encoded_line := line.encode()) > MAX_LINE_OCTETS:
        part = encoded_line[:MAX_LINE_OCTETS].decode(errors="ignore")
        parts.append(part)
        line = f" {line[len(part) :]}"
    return "\r\n".join([*parts, line])
