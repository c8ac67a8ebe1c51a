import asyncio
from datetime import UTC, datetime, timedelta

import pytest
from fastapi import FastAPI

from tests.community.support import (
    create_member,
    create_note_body,
    get_json,
    list_ids,
    list_items,
    post_reply,
    post_to_airport,
    send_action,
)
from tests.support import Json, Pilot, expect_json


def get_past_date(day_count: int) -> str:
    return (datetime.now(UTC) - timedelta(days=day_count)).date().isoformat()


async def test_notes_are_sorted_by_flight_date(author: Pilot) -> None:
    recent = await post_to_airport(author, "notes", "ENGM", flightDate=get_past_date(1))
    old = await post_to_airport(author, "notes", "ENGM", flightDate=get_past_date(730))

    assert await list_ids(author, "/airports/engm/notes") == [recent["id"], old["id"]]
    assert recent["author"]["rank"] == "captain"


@pytest.mark.parametrize(
    "fields",
    [
        {"flightDate": get_past_date(-2)},
        {"flightDate": get_past_date(732)},
        {"body": "Too short   "},
        {"body": "x" * 2001},
    ],
)
async def test_invalid_note_names_its_field(author: Pilot, fields: Json) -> None:
    response = await author.client.post("/airports/EDDF/notes", json=create_note_body(**fields))

    assert expect_json(response, 422)["fieldErrors"].keys() == fields.keys()


async def test_unknown_airport_is_not_found(author: Pilot) -> None:
    response = await author.client.post("/airports/QQQQ/notes", json=create_note_body())

    assert response.status_code == 404


async def test_concurrent_confirmations_count_once_each(app: FastAPI, author: Pilot) -> None:
    path = f"/noise/{(await post_to_airport(author, 'noise', 'EKCH'))['id']}/confirm"
    pilots = [await create_member(app) for _ in range(50)]

    await asyncio.gather(*(send_action(pilot, "POST", path) for pilot in pilots + pilots[:10]))

    [procedure] = await list_items(pilots[0], "/airports/EKCH/noise")
    assert (procedure["confirmCount"], procedure["isConfirmed"]) == (50, True)
    assert procedure["lastConfirmedAt"] > procedure["createdAt"]


async def test_edited_procedure_loses_its_confirmations(author: Pilot, reader: Pilot) -> None:
    path = f"/noise/{(await post_to_airport(author, 'noise', 'EFHK'))['id']}"
    await send_action(reader, "POST", f"{path}/confirm")

    await send_action(author, "PUT", path, {"body": "A different procedure."})

    [procedure] = await list_items(reader, "/airports/EFHK/noise")
    assert (procedure["confirmCount"], procedure["isConfirmed"]) == (0, False)


async def test_spot_takes_replies(author: Pilot, reader: Pilot) -> None:
    spot = await post_to_airport(author, "spots", "ESSA")

    reply = await post_reply(reader, spot)

    assert await list_ids(author, "/replies", parentId=spot["id"]) == [reply["id"]]
    assert (await list_items(author, "/airports/ESSA/spots"))[0]["replyCount"] == 1


async def test_spot_replies_of_an_airport_are_complete_over_pages(
    author: Pilot, reader: Pilot
) -> None:
    path = "/airports/LOWW/spot-replies"
    spots = [await post_to_airport(author, "spots", "LOWW") for _ in range(2)]
    await post_reply(author, await post_to_airport(author, "spots", "LSZH"))
    replies = [await post_reply(pilot, spot) for pilot in (author, reader) * 26 for spot in spots]

    first = await get_json(reader, path)
    last = await get_json(reader, path, cursor=first["nextCursor"])

    assert (first["items"] + last["items"], last["nextCursor"]) == (replies[::-1], None)


async def test_spot_replies_omit_hidden_spots_and_blocked_pilots(
    author: Pilot, reader: Pilot, moderator: Pilot
) -> None:
    spot, hidden_spot = [await post_to_airport(moderator, "spots", "LPPT") for _ in range(2)]
    reply = await post_reply(moderator, spot)
    await post_reply(moderator, hidden_spot)
    await post_reply(author, spot)

    await send_action(moderator, "POST", f"/moderation/posts/{hidden_spot['id']}/hide")
    await send_action(reader, "PUT", f"/pilots/{author.id}/block")

    assert await list_ids(reader, "/airports/LPPT/spot-replies") == [reply["id"]]
