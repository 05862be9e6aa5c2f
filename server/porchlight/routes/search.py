from typing import Annotated

from fastapi import APIRouter, Query

from porchlight.routes.access import CurrentMember
from porchlight.routes.dependencies import ReadConnection
from porchlight.schemas.base import Page
from porchlight.schemas.search import SearchPageRequest, SearchResultRead
from porchlight.services import search

router = APIRouter(tags=["search"])


@router.get("/search")
async def search_records(
    connection: ReadConnection, member: CurrentMember, page: Annotated[SearchPageRequest, Query()]
) -> Page[SearchResultRead]:
    return await search.search_records(connection, member, page=page)
