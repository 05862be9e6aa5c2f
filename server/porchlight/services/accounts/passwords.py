"""Password hashing, off the event loop."""

import asyncio
import hashlib
import unicodedata
from base64 import b64encode
from concurrent.futures import ThreadPoolExecutor

import bcrypt

# A dedicated thread limits the CPU that a burst of sign-ins takes from other requests.
HASHING_EXECUTOR = ThreadPoolExecutor(max_workers=1, thread_name_prefix="bcrypt")


def prehash_password(password: str) -> bytes:
    """bcrypt accepts at most 72 bytes. NFKC makes the same text from different keyboards equal."""
    return b64encode(hashlib.sha256(unicodedata.normalize("NFKC", password).encode()).digest())


async def hash_password(password: str) -> str:
    loop = asyncio.get_running_loop()
    return (
        await loop.run_in_executor(HASHING_EXECUTOR, bcrypt.hashpw, prehash_password(password), bcrypt.gensalt())
    ).decode()


async def verify_password(password: str, password_hash: str) -> bool:
    loop = asyncio.get_running_loop()
    return await loop.run_in_executor(
        HASHING_EXECUTOR, bcrypt.checkpw, prehash_password(password), password_hash.encode()
    )
