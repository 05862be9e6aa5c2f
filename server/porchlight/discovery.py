from collections.abc import Iterable
from importlib import import_module
from pkgutil import iter_modules
from types import ModuleType


def import_submodules(package_name: str, package_path: Iterable[str]) -> list[ModuleType]:
    """Import every direct submodule of a package, in alphabetical order."""
    return [import_module(f"{package_name}.{module.name}") for module in iter_modules(package_path)]
