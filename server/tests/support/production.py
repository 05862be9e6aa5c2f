"""Runs the production entry with the Dockerfile's command, and an SMTP server, on loopback."""

import asyncio
import email.policy
import json
import os
import socket
import sys
from contextlib import asynccontextmanager, suppress
from dataclasses import dataclass
from pathlib import Path

from httpx2 import AsyncClient, TransportError

from dev.settings import SERVER_DIRECTORY
from tests.support.polling import TIMEOUT_SECONDS, wait_until


@asynccontextmanager
async def run_process(*arguments, **options):
    process = await asyncio.create_subprocess_exec(*arguments, **options)
    try:
        yield process
    finally:
        with suppress(ProcessLookupError):
            process.terminate()
        try:
            await asyncio.wait_for(process.wait(), TIMEOUT_SECONDS)
        except TimeoutError:
            process.kill()
            raise


@dataclass(frozen=True)
class SmtpServer:
    port: int
    output: asyncio.StreamReader

    async def receive_message(self):
        line = await asyncio.wait_for(self.output.readline(), TIMEOUT_SECONDS)
        return email.message_from_string(json.loads(line), policy=email.policy.default)


@asynccontextmanager
async def run_smtp_server(certificate_directory, security="starttls"):
    script = SERVER_DIRECTORY / "tests" / "production" / "smtp_server.mjs"
    arguments = [script, certificate_directory / "smtp.pem", certificate_directory / "smtp.key", security]
    async with run_process("node", *arguments, stdout=asyncio.subprocess.PIPE) as process:
        yield SmtpServer(int(await process.stdout.readline()), process.stdout)


@dataclass(frozen=True)
class ProductionServer:
    process: asyncio.subprocess.Process
    port: int
    log_path: Path

    def create_client(self):
        return AsyncClient(base_url=f"http://127.0.0.1:{self.port}", timeout=TIMEOUT_SECONDS, trust_env=False)

    async def is_ready(self):
        assert self.process.returncode is None, self.log_path.read_text()
        async with self.create_client() as client:
            with suppress(TransportError):
                return (await client.get("/health/ready")).is_success
        return False

    async def is_stopped(self):
        """Whether the server has stopped accepting requests."""
        return not await self.is_ready()

    async def find_log_entry(self, response):
        entries = (json.loads(line) for line in self.log_path.read_text().splitlines() if '"request"' in line)
        return next((entry for entry in entries if entry["request_id"] == response.headers["X-Request-Id"]), None)


def read_image_command():
    lines = (SERVER_DIRECTORY / "Dockerfile").read_text().splitlines()
    return json.loads(next(line for line in lines if line.startswith("CMD ")).removeprefix("CMD "))


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


@asynccontextmanager
async def run_production_server(environment, log_path):
    port = find_free_port()
    search_path = os.pathsep.join([str(Path(sys.executable).parent), os.defpath])
    environment = environment | {"PATH": search_path, "UVICORN_HOST": "127.0.0.1", "UVICORN_PORT": str(port)}
    with log_path.open("w") as log_file:
        options = {"cwd": SERVER_DIRECTORY, "env": environment, "stdout": log_file, "stderr": log_file}
        async with run_process(*read_image_command(), **options) as process:
            server = ProductionServer(process, port, log_path)
            await wait_until(server.is_ready)
            yield server
