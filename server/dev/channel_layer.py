import asyncio
from typing import Any

from channels.layers import InMemoryChannelLayer


class ThreadSafeInMemoryChannelLayer(InMemoryChannelLayer):
    """Runs the publisher thread's sends on the consumers' event loop, which owns the queues."""

    consumer_loop: asyncio.AbstractEventLoop

    async def group_add(self, group: str, channel: str) -> None:
        self.consumer_loop = asyncio.get_running_loop()
        await super().group_add(group, channel)

    async def group_send(self, group: str, message: dict[str, Any]) -> None:
        if group in self.groups:
            asyncio.run_coroutine_threadsafe(super().group_send(group, message), self.consumer_loop)
