#!/bin/sh
# Runs a command in server/ with the virtual environment on PATH.
set -e
cd "$(dirname "$0")/../server"
if [ ! -x .venv/bin/uvicorn ]; then
  echo "The server's packages are missing. Install them with:" >&2
  echo "  python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.txt" >&2
  exit 1
fi
PATH="$PWD/.venv/bin:$PATH" exec "$@"
