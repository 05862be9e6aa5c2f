"""The callers of operations in the calendar area."""

from typing import Annotated

from fastapi import Depends

from porchlight.permissions import Area, Audience, Level, Member
from porchlight.routes.access import MemberAccess

CalendarViewer = Annotated[Member, Depends(MemberAccess(Area.CALENDAR))]
CalendarEditor = Annotated[Member, Depends(MemberAccess(Area.CALENDAR, Level.EDIT))]
CalendarParent = Annotated[Member, Depends(MemberAccess(Area.CALENDAR, audience=Audience.PARENTS))]
