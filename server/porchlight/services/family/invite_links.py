"""The web page of an invite link. It never looks the code up, so it reveals nothing about the code or its family."""

from porchlight.templating import TEMPLATES


async def render_invite_page(code: str) -> str:
    return await TEMPLATES.get_template("invite_link.html").render_async(code=code)
