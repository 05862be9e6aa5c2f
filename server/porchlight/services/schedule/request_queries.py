from collections.abc import Collection

from sqlalchemy import Integer, func, select
from sqlalchemy.orm import aliased

from porchlight.models.requests import ParentRequest, RequestKind, RequestStatus
from porchlight.services import records
from porchlight.services.records import RowQuery

# In descending order: pending requests first, then the latest start date first.
REQUEST_SORT_KEYS = ("pending_rank", "start_date", "id")


def select_requests(kinds: Collection[RequestKind]) -> RowQuery:
    """Return a query with the columns of every request schema. It takes the parameter `family_id`."""
    holiday = aliased(ParentRequest)
    first_overlap_date = select(func.min(func.greatest(holiday.start_date, ParentRequest.start_date))).where(
        holiday.family_id == ParentRequest.family_id,
        holiday.kind == RequestKind.HOLIDAY,
        holiday.status == RequestStatus.APPROVED,
        holiday.id != ParentRequest.id,
        holiday.start_date <= ParentRequest.end_date,
        holiday.end_date >= ParentRequest.start_date,
    )
    return (
        records.select_records(ParentRequest)
        .add_columns(
            (ParentRequest.status == RequestStatus.PENDING).cast(Integer).label("pending_rank"),
            first_overlap_date.scalar_subquery().label("first_overlap_date"),
        )
        .where(ParentRequest.kind.in_(kinds))
    )
