"""Turns a feed's URL or bytes into text."""

import asyncio
import codecs
import gzip
import io
import zlib

import httpx2

from downroute.airports.feeds.records import FeedError

MAX_FEED_BYTES = 64 * 1024 * 1024
DOWNLOAD_TIMEOUT_SECONDS = 120
GZIP_SIGNATURE = b"\x1f\x8b"


def check_feed_size(byte_count: int) -> None:
    if byte_count > MAX_FEED_BYTES:
        raise FeedError(f"the feed is larger than {MAX_FEED_BYTES} bytes")


def decompress_feed(content: bytes) -> bytes:
    try:
        with gzip.open(io.BytesIO(content)) as file:
            return file.read(MAX_FEED_BYTES + 1)
    except (OSError, EOFError, zlib.error) as error:
        raise FeedError(f"invalid gzip data: {error}") from error


def decode_feed(content: bytes) -> str:
    if content.startswith(GZIP_SIGNATURE):
        content = decompress_feed(content)
    check_feed_size(len(content))
    is_utf16 = content.startswith((codecs.BOM_UTF16_LE, codecs.BOM_UTF16_BE))
    text = content.decode("utf-16" if is_utf16 else "utf-8-sig", errors="replace")
    return text.replace("\r\n", "\n").replace("\r", "\n").strip()


async def download_feed(url: str) -> bytes:
    """Error messages omit `url`, which may contain an access key."""
    content = bytearray()
    try:
        async with (
            asyncio.timeout(DOWNLOAD_TIMEOUT_SECONDS),
            httpx2.AsyncClient(follow_redirects=True, timeout=None) as client,
            client.stream("GET", url, headers={"User-Agent": "Downroute"}) as response,
        ):
            if response.status_code != httpx2.codes.OK:
                raise FeedError(f"HTTP status {response.status_code}")
            async for chunk in response.aiter_bytes():
                content += chunk
                check_feed_size(len(content))
    except (httpx2.HTTPError, TimeoutError) as error:
        raise FeedError(f"download failed: {type(error).__name__}") from None
    return bytes(content)
