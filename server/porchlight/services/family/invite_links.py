"""The web page of an invite link. It never looks the code up, so it reveals nothing about the code or its family."""

from jinja2 import Environment, PackageLoader

TEMPLATE = Environment(loader=PackageLoader(__package__), autoescape=True).get_template("invite_link.html")


def render_invite_page(code: str) -> str:
    return TEMPLATE.render(code=code)
