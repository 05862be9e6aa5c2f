from typing import Annotated

from fastapi import APIRouter, Path
from fastapi.responses import HTMLResponse

from porchlight.services.family.invite_links import render_invite_page
from porchlight.services.family.invites import CODE_ALPHABET, CODE_LENGTH

PAGE_HEADERS = {
    "Content-Security-Policy": "default-src 'none'; font-src data:; style-src 'unsafe-inline'; frame-ancestors 'none'",
    "Referrer-Policy": "no-referrer",
}

router = APIRouter(prefix="/join", tags=["family"])


@router.get("/{code}", response_class=HTMLResponse)
async def get_invite_page(code: Annotated[str, Path(pattern=f"^[{CODE_ALPHABET}]{{{CODE_LENGTH}}}$")]) -> HTMLResponse:
    return HTMLResponse(await render_invite_page(code), headers=PAGE_HEADERS)
