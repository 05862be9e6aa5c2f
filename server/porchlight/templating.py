"""The Jinja environment of the invite page and the export's pages. A page loads nothing from a network."""

from base64 import b64encode
from pathlib import Path

from jinja2 import Environment, FileSystemLoader, StrictUndefined

TEMPLATE_DIRECTORY = Path(__file__).parent / "templates"
FONT_WEIGHTS = (400, 800)

TEMPLATES = Environment(
    loader=FileSystemLoader(TEMPLATE_DIRECTORY),
    autoescape=True,
    enable_async=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)
TEMPLATES.globals["encoded_font_by_weight"] = {
    weight: b64encode((TEMPLATE_DIRECTORY / "fonts" / f"nunito-latin-{weight}.woff2").read_bytes()).decode()
    for weight in FONT_WEIGHTS
}
