"""HTTP operations. A route parses its input, declares its permission and calls one service."""

from fastapi import APIRouter

from porchlight.discovery import import_submodules


def get_routers() -> list[APIRouter]:
    return [module.router for module in import_submodules(__name__, __path__) if hasattr(module, "router")]
