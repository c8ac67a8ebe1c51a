import io

from httpx2 import Response
from PIL import Image

from tests.support import Json, Pilot, expect_json


def create_photo() -> bytes:
    output = io.BytesIO()
    Image.new("RGB", (64, 48), "navy").save(output, "JPEG")
    return output.getvalue()


async def post_media(pilot: Pilot, purpose: str, content: bytes, key: str = "") -> Response:
    return await pilot.client.post(
        "/media",
        data={"purpose": purpose},
        files={"file": ("photo.jpg", content)},
        headers={"Idempotency-Key": key} if key else {},
    )


async def upload_photo(pilot: Pilot, purpose: str) -> Json:
    return expect_json(await post_media(pilot, purpose, create_photo()), 201)
