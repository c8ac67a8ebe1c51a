import io
from collections.abc import AsyncIterator
from datetime import UTC, datetime, timedelta
from uuid import UUID

import pytest
from httpx2 import AsyncClient
from PIL import Image
from sqlalchemy import delete, update

from downroute.accounts.models import User
from downroute.core.tasks import TaskContext
from downroute.media.models import MediaFile
from downroute.media.router import MAX_FILE_BYTES
from downroute.media.service import get_media_path
from downroute.media.tasks import delete_unused_media
from tests.media.support import create_photo, post_media, upload_photo
from tests.records import build_document, delete_record, put_record, save_record
from tests.support import Json, Pilot, expect_json

MEBIBYTE = 1024 * 1024


def is_stored(context: TaskContext, media: Json) -> bool:
    return get_media_path(context.settings, UUID(media["id"])).exists()


async def test_document_photo_is_served_to_its_owner_only(
    pilot: Pilot, other_pilot: Pilot, client: AsyncClient
) -> None:
    media = await upload_photo(pilot, "document")
    document = await save_record(pilot, "/documents", build_document(photoId=media["id"]))

    own, foreign, signed_out = [
        await requester.get(document["photoUrl"])
        for requester in (pilot.client, other_pilot.client, client)
    ]

    assert Image.open(io.BytesIO(own.content)).size == (64, 48)
    assert (foreign.status_code, signed_out.status_code) == (404, 401)


@pytest.mark.parametrize("purpose", ["avatar", "cover"])
async def test_profile_photo_needs_no_token(
    pilot: Pilot, client: AsyncClient, purpose: str
) -> None:
    media = await upload_photo(pilot, purpose)
    user = expect_json(await pilot.client.patch("/me", json={f"{purpose}Id": media["id"]}))

    response = await client.get(user[f"{purpose}Url"])

    assert (response.status_code, response.headers["Content-Type"]) == (200, "image/jpeg")


async def test_another_pilots_photo_cannot_be_attached(pilot: Pilot, other_pilot: Pilot) -> None:
    media = await upload_photo(other_pilot, "document")

    response = await put_record(pilot, "/documents", build_document(photoId=media["id"]))

    assert list(expect_json(response, 422)["fieldErrors"]) == ["photoId"]


async def test_photo_cannot_be_attached_for_another_purpose(pilot: Pilot) -> None:
    private, public = await upload_photo(pilot, "document"), await upload_photo(pilot, "avatar")

    as_avatar = await pilot.client.patch("/me", json={"avatarId": private["id"]})
    as_document = await put_record(pilot, "/documents", build_document(photoId=public["id"]))

    assert (as_avatar.status_code, as_document.status_code) == (422, 422)


async def test_retried_upload_is_stored_once(pilot: Pilot) -> None:
    first, retry = [await post_media(pilot, "avatar", create_photo(), "key") for _ in range(2)]

    assert expect_json(first, 201) == expect_json(retry, 201)


@pytest.mark.parametrize(("size", "status"), [(MAX_FILE_BYTES, 201), (MAX_FILE_BYTES + 1, 413)])
async def test_file_limit_is_10_mb(pilot: Pilot, size: int, status: int) -> None:
    response = await post_media(pilot, "document", create_photo().ljust(size, b"\0"))

    assert response.status_code == status


async def test_upload_without_a_length_is_stopped_at_the_limit(pilot: Pilot) -> None:
    sent_bytes = 0

    async def stream_body() -> AsyncIterator[bytes]:
        nonlocal sent_bytes
        yield b'--x\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n'
        while sent_bytes < 3 * MAX_FILE_BYTES:
            sent_bytes += MEBIBYTE
            yield bytes(MEBIBYTE)

    headers = {"Content-Type": "multipart/form-data; boundary=x"}
    response = await pilot.client.post("/media", content=stream_body(), headers=headers)

    assert (response.status_code, sent_bytes) == (413, MAX_FILE_BYTES + MEBIBYTE)


async def test_cleanup_deletes_only_long_unused_files(
    pilot: Pilot, task_context: TaskContext
) -> None:
    unused, avatar = await upload_photo(pilot, "avatar"), await upload_photo(pilot, "avatar")
    scan = await upload_photo(pilot, "document")
    await pilot.client.patch("/me", json={"avatarId": avatar["id"]})
    await save_record(pilot, "/documents", build_document(photoId=scan["id"]))
    async with task_context.session_factory.begin() as database:
        await database.execute(
            update(MediaFile)
            .filter_by(owner_id=pilot.id)
            .values(unused_since=datetime.now(UTC) - timedelta(days=91))
        )

    await delete_unused_media(task_context)

    stored = [is_stored(task_context, media) for media in (unused, avatar, scan)]
    assert stored == [False, True, True]


async def test_undo_after_a_cleanup_keeps_the_photo(
    pilot: Pilot, task_context: TaskContext
) -> None:
    document = build_document(photoId=(await upload_photo(pilot, "document"))["id"])
    await delete_record(pilot, "/documents", await save_record(pilot, "/documents", document))
    await delete_unused_media(task_context)

    restored = await save_record(pilot, "/documents", document)

    assert (await pilot.client.get(restored["photoUrl"])).status_code == 200


async def test_cleanup_deletes_the_files_of_a_deleted_account(
    pilot: Pilot, task_context: TaskContext
) -> None:
    media = await upload_photo(pilot, "document")
    await save_record(pilot, "/documents", build_document(photoId=media["id"]))
    async with task_context.session_factory.begin() as database:
        await database.execute(delete(User).filter_by(id=pilot.id))

    await delete_unused_media(task_context)

    assert not is_stored(task_context, media)
