"""File storage in an S3-compatible bucket."""

from collections.abc import AsyncIterator, Iterator
from contextlib import contextmanager
from datetime import timedelta
from urllib.parse import parse_qsl, unquote, urlsplit

from obstore.exceptions import BaseError
from obstore.store import S3Store

from deskmates.core.errors import DeskmatesError

STREAM_CHUNK_BYTES = 256 * 1024


class StorageUnavailableError(DeskmatesError):
    code = "storage_unavailable"
    status_code = 503


@contextmanager
def _translate_errors() -> Iterator[None]:
    try:
        yield
    except BaseError as error:
        raise StorageUnavailableError(
            f"The request to DESKMATES_STORAGE_URL failed with {type(error).__name__}"
        ) from None


class S3FileStorage:
    def __init__(self, storage_url: str) -> None:
        """Parse `https://ACCESS_KEY:SECRET_KEY@host/bucket?region=REGION`."""
        url = urlsplit(storage_url)
        self._store = S3Store(
            url.path.strip("/"),
            endpoint=f"{url.scheme}://{url.netloc.rpartition('@')[2]}",
            access_key_id=unquote(url.username or ""),
            secret_access_key=unquote(url.password or ""),
            region=dict(parse_qsl(url.query)).get("region", "us-east-1"),
            # The timeout includes streaming a download to a slow phone.
            client_options={"allow_http": url.scheme == "http", "timeout": timedelta(minutes=30)},
            retry_config={"max_retries": 3, "retry_timeout": timedelta(seconds=10)},
        )

    async def write_file(self, key: str, content: bytes) -> None:
        with _translate_errors():
            await self._store.put_async(key, content)

    async def read_file(self, key: str) -> bytes:
        with _translate_errors():
            return bytes(await (await self._store.get_async(key)).bytes_async())

    async def open_stream(self, key: str) -> AsyncIterator[bytes]:
        with _translate_errors():
            result = await self._store.get_async(key)
        return (bytes(chunk) async for chunk in result.stream(STREAM_CHUNK_BYTES))

    async def delete_file(self, key: str) -> None:
        with _translate_errors():
            await self._store.delete_async(key)
