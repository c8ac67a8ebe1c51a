import gzip
from contextlib import suppress
from datetime import UTC, datetime

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from downroute.airports.feeds.content import MAX_FEED_BYTES, decode_feed
from downroute.airports.feeds.json_feeds import parse_atis_feed, parse_notam_feed
from downroute.airports.feeds.records import FeedError, ParsedFeed
from downroute.airports.feeds.weather import parse_weather_feed
from downroute.airports.store_models import ReportKind
from tests.airports.feeds import METAR, NOW, TAF

CSV = f"raw_text,station_id,observation_time,sky,sky\n{METAR},EGLL,2026-03-02T12:20:00Z,FEW,\n"
WRAPPED_METAR = METAR.replace(" FEW", "\n      FEW")
METAR_FEEDS = {
    "csv": CSV,
    "quoted csv": CSV.replace(METAR, f'"{METAR}"'),
    "csv with a preamble": f"No errors\nNo warnings\n9 ms\ndata source=metars\n1 results\n{CSV}",
    "xml": f"<response><data><METAR><raw_text>{METAR}</raw_text>"
    "<observation_time>2026-03-02T12:20:00.000Z</observation_time></METAR></data></response>",
    "cycle file": f"2026/03/02 12:20\n{METAR} \n\n",
    "bulletin": f"\x01\n101 \nSAUK31 EGRR 021220\n{WRAPPED_METAR}=\n\x03",
    "bare report": METAR,
}


def parse_feed(text: str, kind: ReportKind = ReportKind.METAR) -> ParsedFeed:
    return parse_weather_feed(decode_feed(text.encode()), kind, NOW)


def list_texts(feed: ParsedFeed) -> list[str]:
    return [row["text"] for row in feed.rows]


@pytest.mark.parametrize("line_end", ["\n", "\r\n", "\r\r\n"])
@pytest.mark.parametrize("name", METAR_FEEDS)
def test_every_format_gives_the_same_report(name: str, line_end: str) -> None:
    feed = parse_feed(METAR_FEEDS[name].replace("\n", line_end))

    assert [(row["icao"], row["text"], row["issued_at"]) for row in feed.rows] == [
        ("EGLL", METAR, NOW.replace(minute=20))
    ]
    assert feed.skipped_count == 0


@pytest.mark.parametrize(
    "content", [CSV.encode("utf-8-sig"), CSV.encode("utf-16"), gzip.compress(CSV.encode())]
)
def test_encoding_and_compression_are_recognized(content: bytes) -> None:
    assert decode_feed(content) == CSV.strip()


def test_feed_that_expands_beyond_the_limit_is_refused() -> None:
    with pytest.raises(FeedError, match="larger than"):
        decode_feed(gzip.compress(bytes(MAX_FEED_BYTES + 1), compresslevel=1))


def test_bulletin_type_line_applies_to_its_reports() -> None:
    bulletin = (
        "204\nFTUS43 KLOT 021140 AAA\nTAFORD\nTAF AMD\nKORD 021140Z 0212/0318 27008KT P6SM SKC\n"
        "     FM021800 30012KT P6SM FEW050="
    )

    [row] = parse_feed(bulletin, ReportKind.TAF).rows

    assert row["text"] == (
        "TAF AMD KORD 021140Z 0212/0318 27008KT P6SM SKC FM021800 30012KT P6SM FEW050"
    )
    assert row["is_correction"]


def test_reports_without_terminators_stay_separate() -> None:
    other = METAR.replace("EGLL", "EGKK")

    assert list_texts(parse_feed(f"{METAR}\n{other}")) == [METAR, other]


@pytest.mark.parametrize(
    "record",
    ["EGKK 021220Z NIL", "EGKK NIL", "EGKK 029920Z 00000KT", "EGKK 321220Z 00000KT", "?!", TAF],
)
def test_bad_record_is_counted_and_skipped(record: str) -> None:
    feed = parse_feed(f"{record}=\n{METAR}=")

    assert (list_texts(feed), feed.skipped_count) == ([METAR], 1)


@pytest.mark.parametrize("row", ['"EGKK 021220Z 240', "EGKK 021220Z 24012KT 99"])
def test_csv_row_that_was_cut_off_is_skipped(row: str) -> None:
    feed = parse_feed(CSV + row)

    assert (list_texts(feed), feed.skipped_count) == ([METAR], 1)


def test_report_dated_in_the_future_is_skipped() -> None:
    feed = parse_feed(f"{CSV}EGKK 091220Z 00000KT,EGKK,2026-03-09T12:20:00Z")

    assert (list_texts(feed), feed.skipped_count) == ([METAR], 1)


def test_day_that_february_lacks_resolves_to_january() -> None:
    [row] = parse_feed("EGLL 312350Z 00000KT CAVOK").rows

    assert row["issued_at"] == datetime(2026, 1, 31, 23, 50, tzinfo=UTC)


def test_taf_without_an_issue_time_is_dated_by_its_validity() -> None:
    [row] = parse_feed("TAF KNGU 0209/0309 27008KT 9999 SKC", ReportKind.TAF).rows

    assert row["issued_at"] == NOW.replace(hour=9, minute=0)


@pytest.mark.parametrize("text", ["", "<html><body>Sign in</body></html>", "<response><data><MET"])
def test_feed_without_reports_is_an_error(text: str) -> None:
    with pytest.raises(FeedError):
        parse_feed(text)


@settings(derandomize=True, max_examples=150, deadline=None)
@given(st.sampled_from(list(METAR_FEEDS.values())), st.integers(0, 150), st.text(max_size=8))
def test_damaged_feed_gives_storable_rows_or_a_feed_error(
    text: str, index: int, insertion: str
) -> None:
    damaged = text[:index] + insertion + text[index + 3 :]

    with suppress(FeedError):
        assert all(report.isprintable() for report in list_texts(parse_feed(damaged)))
    for parse_json_feed in (parse_notam_feed, parse_atis_feed):
        with pytest.raises(FeedError):
            parse_json_feed(damaged, NOW)
