"""The callers of operations in the expenses area."""

from typing import Annotated

from fastapi import Depends

from porchlight.permissions import Area, Audience, Level, Member
from porchlight.routes.access import MemberAccess

Viewer = Annotated[Member, Depends(MemberAccess(Area.EXPENSES))]
Editor = Annotated[Member, Depends(MemberAccess(Area.EXPENSES, Level.EDIT))]
Parent = Annotated[Member, Depends(MemberAccess(Area.EXPENSES, audience=Audience.PARENTS))]
