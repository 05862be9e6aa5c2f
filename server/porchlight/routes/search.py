from fastapi import APIRouter

from porchlight.permissions import Area
from porchlight.routes.access import CurrentMember
from porchlight.routes.dependencies import PageParameters, ReadConnection
from porchlight.schemas.base import Page
from porchlight.schemas.search import SearchQuery, SearchResultRead
from porchlight.services import search

router = APIRouter(tags=["search"])


@router.get("/search")
async def search_records(
    query: SearchQuery,
    member: CurrentMember,
    page: PageParameters,
    connection: ReadConnection,
    area: Area | None = None,
) -> Page[SearchResultRead]:
    return await search.search_records(connection, member, query=query, area=area, page=page)
