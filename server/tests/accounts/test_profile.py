import pytest

from tests.support import Json, Pilot, expect_json

PROFILE = {"displayName": "Zoë Ødegård", "rank": "captain", "homeBase": "ENGM", "airline": "Fjord"}
CUSTOM_TABLE = {"bands": [{"startMinute": 360, "limitsMin": [780, 780, 750]}]}


async def test_profile_is_empty_before_onboarding(pilot: Pilot) -> None:
    user = expect_json(await pilot.client.get("/me"))

    assert {field: user[field] for field in PROFILE} == dict.fromkeys(PROFILE)


async def test_onboarding_stores_the_profile(pilot: Pilot) -> None:
    await pilot.client.patch("/me", json={**PROFILE, "homeBase": " engm"})

    user = expect_json(await pilot.client.get("/me"))

    assert {field: user[field] for field in PROFILE} == PROFILE


async def test_update_keeps_omitted_fields(pilot: Pilot) -> None:
    before = expect_json(await pilot.client.patch("/me", json=PROFILE))

    after = expect_json(await pilot.client.patch("/me", json={"airline": " "}))

    assert after == {**before, "airline": None}


async def test_update_cannot_grant_pro_or_moderation(pilot: Pilot) -> None:
    await pilot.client.patch("/me", json={"isModerator": True, "proUntil": "2099-01-01T00:00:00Z"})

    user = expect_json(await pilot.client.get("/me"))

    assert (user["isModerator"], user["proUntil"]) == (False, None)


@pytest.mark.parametrize(
    ("field", "value", "message"),
    [
        ("homeBase", "LHR", "Enter a four-letter ICAO code."),
        ("homeBase", "QQQQ", "No airport has the code QQQQ."),
        ("displayName", "  ", "Fill this in."),
        ("displayName", "x" * 61, "Use at most 60 characters."),
        ("displayName", None, "Your name, rank and home base can't be empty."),
    ],
)
async def test_invalid_profile_names_the_field(
    pilot: Pilot, field: str, value: str | None, message: str
) -> None:
    response = await pilot.client.patch("/me", json={**PROFILE, field: value})

    assert expect_json(response, 422)["fieldErrors"] == {field: message}


async def test_saved_settings_replace_one_pilots_defaults(pilot: Pilot, other_pilot: Pilot) -> None:
    defaults = expect_json(await pilot.client.get("/me/settings"))
    changed = {
        **defaults,
        "reportLeadMin": 45,
        "fdpTable": "custom",
        "customFdpTable": CUSTOM_TABLE,
    }

    await pilot.client.put("/me/settings", json=changed)

    assert expect_json(await pilot.client.get("/me/settings")) == changed
    assert expect_json(await other_pilot.client.get("/me/settings"))["reportLeadMin"] == 90


@pytest.mark.parametrize(
    "changes",
    [
        {"reportLeadMin": 2**40},
        {"fdpTable": "custom"},
        {"customFdpTable": {"bands": CUSTOM_TABLE["bands"] * 2}},
    ],
)
async def test_invalid_settings_are_rejected(pilot: Pilot, changes: Json) -> None:
    defaults = expect_json(await pilot.client.get("/me/settings"))

    response = await pilot.client.put("/me/settings", json={**defaults, **changes})

    assert response.status_code == 422
