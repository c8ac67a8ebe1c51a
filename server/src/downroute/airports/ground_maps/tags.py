"""Interprets OpenStreetMap tags."""

import re
from collections.abc import Mapping

DEFAULT_RUNWAY_WIDTH_M = 45.0
MAX_RUNWAY_WIDTH_M = 200
METRES_PER_FOOT = 0.3048
MAX_REF_LENGTH = 12
MAX_NAME_LENGTH = 60

WIDTH_PATTERN = re.compile(r"(\d+(?:\.\d+)?) ?(m|ft|feet|')?")
REF_PREFIX_PATTERN = re.compile(r"^(?:taxiway|taxilane|twy|stand|gate)\s+", re.IGNORECASE)
SPELLING_WORDS = frozenset(
    "ALFA ALPHA BRAVO CHARLIE DELTA ECHO FOXTROT GOLF HOTEL INDIA JULIET JULIETT KILO LIMA MIKE "  # noqa: SIM905
    "NOVEMBER OSCAR PAPA QUEBEC ROMEO SIERRA TANGO UNIFORM VICTOR WHISKEY XRAY X-RAY YANKEE "
    "ZULU".split()
)


def read_ref(tags: Mapping[str, str]) -> str | None:
    """Return the designator as it is signposted: "F" for "Taxiway F" and for "Foxtrot"."""
    text = tags.get("ref") or tags.get("name") or ""
    ref = REF_PREFIX_PATTERN.sub("", text.split(";")[0].strip())
    if ref.upper() in SPELLING_WORDS:
        return ref[0].upper()
    return ref if 0 < len(ref) <= MAX_REF_LENGTH else None


def read_name(tags: Mapping[str, str]) -> str | None:
    name = (tags.get("name:en") or tags.get("name") or "").strip()
    return name if 0 < len(name) <= MAX_NAME_LENGTH else None


def read_runway_width(tags: Mapping[str, str]) -> float:
    match = WIDTH_PATTERN.fullmatch(tags.get("width", "").strip())
    if match is None:
        return DEFAULT_RUNWAY_WIDTH_M
    width_m = float(match[1]) * (1 if match[2] in (None, "m") else METRES_PER_FOOT)
    return round(width_m, 1) if 0 < width_m <= MAX_RUNWAY_WIDTH_M else DEFAULT_RUNWAY_WIDTH_M


def read_feature_type(tags: Mapping[str, str]) -> str | None:
    """Return the `aeroway` value, corrected for features that are tagged in several ways."""
    aeroway = tags.get("aeroway")
    if "yes" in (tags.get("disused"), tags.get("abandoned")):
        return None
    if aeroway == "runway" and tags.get("runway") in ("stopway", "blast_pad"):
        return "stopway"
    # A glider strip, which would otherwise look like a paved runway.
    if aeroway == "runway" and tags.get("surface") == "grass" and "ref" not in tags:
        return None
    # A helicopter approach strip, such as H01/H19.
    if aeroway == "runway" and tags.get("ref", "").startswith("H"):
        return None
    if aeroway in ("runway", "stopway", "taxiway", "taxilane") and tags.get("area") == "yes":
        return "apron"
    return aeroway
