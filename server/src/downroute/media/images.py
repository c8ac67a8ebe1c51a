import io
from typing import BinaryIO

from PIL import ExifTags, Image

from downroute.core.errors import FieldError

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_DECODED_PIXEL_COUNT = 50_000_000
JPEG_QUALITY = 85
TRANSPOSITIONS_BY_ORIENTATION = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}


def read_transposition(image: Image.Image) -> Image.Transpose | None:
    """Unlike ImageOps.exif_transpose, accept a photo whose EXIF block is damaged."""
    try:
        return TRANSPOSITIONS_BY_ORIENTATION.get(image.getexif().get(ExifTags.Base.Orientation, 1))
    except Exception:
        # Pillow's EXIF parser has no error type of its own.
        return None


def decode_image(source: BinaryIO, max_side: int) -> Image.Image:
    """Return the image upright, in RGBA, with no side longer than `max_side` pixels."""
    image: Image.Image = Image.open(source, formats=ACCEPTED_FORMATS)
    # A JPEG then decodes at a fraction of its size, which saves most of the time and memory.
    image.draft("RGB", (max_side, max_side))
    if image.width * image.height > MAX_DECODED_PIXEL_COUNT:
        raise Image.DecompressionBombError(f"{image.size} exceeds MAX_DECODED_PIXEL_COUNT")
    image.load()
    transposition = read_transposition(image)
    if image.mode == "I;16":
        # Conversion clips 16-bit values instead of scaling them, which leaves a white page.
        image = image.point(lambda value: value / 256)
    image = image.convert("RGBA")
    image.thumbnail((max_side, max_side))
    return image if transposition is None else image.transpose(transposition)


def convert_to_jpeg(source: BinaryIO, max_side: int) -> bytes:
    """Re-encode the pixels alone, so that no metadata, such as a GPS position, remains."""
    try:
        image = decode_image(source, max_side)
    except Image.DecompressionBombError:
        message = "That photo has too many pixels. Choose a smaller one."
        raise FieldError("file", message, code="invalid_image") from None
    except (OSError, SyntaxError, ValueError):
        # Pillow's decoders report damaged data with each of these types.
        message = "That file isn't a readable JPEG, PNG or WebP photo."
        raise FieldError("file", message, code="invalid_image") from None
    canvas = Image.new("RGB", image.size, "white")
    canvas.paste(image, mask=image)
    output = io.BytesIO()
    canvas.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()
