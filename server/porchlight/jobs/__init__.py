"""Scheduled work. Each module except `runner` defines one `job`."""

from porchlight.discovery import import_submodules
from porchlight.jobs.runner import Job


def get_jobs() -> list[Job]:
    return [module.job for module in import_submodules(__name__, __path__) if hasattr(module, "job")]
