"""SQLAlchemy tables. Importing this package registers all of them with `Base.metadata`."""

from porchlight.discovery import import_submodules

import_submodules(__name__, __path__)
