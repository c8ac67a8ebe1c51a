from tests.records import build_document, put_record, save_record
from tests.support import Pilot, expect_json


async def test_document_can_have_no_expiry_date(pilot: Pilot) -> None:
    saved = await save_record(pilot, "/documents", build_document(type="licence", expiryDate=None))

    assert saved["expiryDate"] is None


async def test_expiry_before_issue_is_rejected(pilot: Pilot) -> None:
    response = await put_record(pilot, "/documents", build_document(expiryDate="2026-01-30"))

    assert list(expect_json(response, 422)["fieldErrors"]) == ["expiryDate"]
