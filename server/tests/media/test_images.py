import io
from contextlib import suppress
from typing import Any

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from PIL import ExifTags, Image, ImageChops, ImageOps

from downroute.core.errors import FieldError
from downroute.media.images import convert_to_jpeg


def encode_image(image: Image.Image, image_format: str, **options: Any) -> bytes:
    output = io.BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def convert_image(content: bytes, max_side: int = 512) -> Image.Image:
    return Image.open(io.BytesIO(convert_to_jpeg(io.BytesIO(content), max_side)))


@pytest.mark.parametrize("orientation", range(1, 9))
def test_photo_is_rotated_upright(orientation: int) -> None:
    image = Image.new("RGB", (64, 32), "white")
    image.paste("black", (0, 0, 16, 16))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    source = encode_image(image, "JPEG", exif=exif)
    expected = ImageOps.exif_transpose(Image.open(io.BytesIO(source)))

    result = convert_image(source)

    assert result.size == expected.size
    assert max(ImageChops.difference(result, expected).tobytes()) < 10


def test_metadata_is_removed() -> None:
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "private"
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSLatitudeRef] = "N"
    source = encode_image(
        Image.new("RGB", (8, 8)), "JPEG", exif=exif, comment="private", xmp=b"<x>private</x>"
    )

    content = convert_to_jpeg(io.BytesIO(source + b"private"), 512)

    assert b"private" not in content
    assert not Image.open(io.BytesIO(content)).getexif()


@pytest.mark.parametrize(("size", "expected"), [((2000, 1000), (512, 256)), ((90, 60), (90, 60))])
def test_photo_is_only_scaled_down(size: tuple[int, int], expected: tuple[int, int]) -> None:
    assert convert_image(encode_image(Image.new("RGB", size), "JPEG")).size == expected


@pytest.mark.parametrize(
    ("image_format", "mode", "color", "expected_brightness"),
    [
        ("PNG", "RGBA", (0, 0, 0, 0), 255),
        ("PNG", "I;16", 32768, 128),
        ("PNG", "1", 0, 0),
        ("JPEG", "CMYK", (0, 0, 0, 0), 255),
        ("WEBP", "RGB", (128, 128, 128), 128),
    ],
)
def test_color_mode_keeps_its_brightness(
    image_format: str, mode: str, color: int | tuple[int, ...], expected_brightness: int
) -> None:
    result = convert_image(encode_image(Image.new(mode, (8, 8), color), image_format))

    assert result.convert("L").getpixel((4, 4)) == pytest.approx(expected_brightness, abs=3)


@pytest.mark.parametrize(
    "content",
    [
        b"",
        b"<svg xmlns='http://www.w3.org/2000/svg'/>",
        encode_image(Image.new("RGB", (8, 8)), "TIFF"),
        encode_image(Image.effect_noise((200, 200), 50), "JPEG")[:2000],
        encode_image(Image.new("1", (8000, 8000)), "PNG"),
    ],
    ids=["empty", "svg", "tiff", "truncated", "too many pixels"],
)
def test_unusable_file_is_rejected(content: bytes) -> None:
    with pytest.raises(FieldError, match="invalid_image"):
        convert_image(content)


@pytest.mark.filterwarnings("ignore::UserWarning", "ignore::RuntimeWarning")
@settings(derandomize=True, deadline=None, max_examples=150)
@given(st.sampled_from(["JPEG", "PNG", "WEBP"]), st.integers(0, 10_000), st.binary(max_size=4))
def test_damaged_file_is_converted_or_rejected(image_format: str, index: int, noise: bytes) -> None:
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    content = bytearray(encode_image(Image.new("RGB", (16, 16), "teal"), image_format, exif=exif))
    offset = index % len(content)
    content[offset : offset + len(noise)] = noise

    with suppress(FieldError):
        assert convert_image(bytes(content)).format == "JPEG"
