import asyncio

TIMEOUT_SECONDS = 60


async def wait_until(get_result):
    """Await `get_result()` repeatedly and return its first truthy result."""
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while True:
            if result := await get_result():
                return result
            await asyncio.sleep(0.02)
