"""Who may call each route, and what another pilot gets when aiming it at the owner's data."""

from dataclasses import dataclass, field

from tests.community.support import create_note_body
from tests.records import build_document, build_duty, build_log_entry
from tests.release.owner import EXPERIENCE, SETTINGS
from tests.support import PASSWORD, Json

PUBLIC_ROUTES = {
    "GET /health",
    "GET /ready",
    "POST /auth/register",
    "POST /auth/login",
    "POST /auth/codes",
    "POST /auth/code-login",
    "POST /auth/reset",
    "GET /auth/platform/providers",
    "POST /auth/platform/nonces",
    "POST /auth/platform",
    "POST /store-notifications/app-store",
    "POST /store-notifications/play-store",
}


@dataclass(frozen=True)
class Attempt:
    """`target` is the key in Owner.ids of the id in the path. "{key}" in a value is that id."""

    status: int
    target: str = ""
    body: Json | None = None
    query: Json = field(default_factory=dict)


NEW_RECORD = {"baseVersion": None}
FIRST_VERSION = {"baseVersion": 1}
TOPIC = {"title": "A changed title", "body": "A changed body."}
AIRPORT_POST = create_note_body(title="Riverbank", spotKind="walk", lat=50.06, lon=8.53)

ATTEMPTS = {
    "POST /auth/confirm": Attempt(204, body={"password": PASSWORD}),
    "POST /auth/logout": Attempt(204),
    "GET /me": Attempt(200),
    "PATCH /me": Attempt(422, body={"avatarId": "{photo}"}),
    "DELETE /me": Attempt(204, body={"password": PASSWORD}),
    "GET /me/settings": Attempt(200),
    "PUT /me/settings": Attempt(200, body=SETTINGS | {"reportLeadMin": 30}),
    "GET /me/watch-token": Attempt(200),
    "GET /me/summary": Attempt(200),
    "GET /sync": Attempt(200),
    # Record ids are scoped to a pilot, so these writes reach the caller's own rows.
    "POST /duties/import": Attempt(200, body={"duties": [], "deletedIds": ["{duty}"]}),
    "PUT /duties/{duty_id}": Attempt(200, "duty", build_duty() | NEW_RECORD),
    "DELETE /duties/{duty_id}": Attempt(204, "duty", query=FIRST_VERSION),
    "PUT /log-entries/{entry_id}": Attempt(200, "entry", build_log_entry() | NEW_RECORD),
    "DELETE /log-entries/{entry_id}": Attempt(204, "entry", query=FIRST_VERSION),
    "PUT /documents/{document_id}": Attempt(
        422, "document", build_document(photoId="{photo}") | NEW_RECORD
    ),
    "DELETE /documents/{document_id}": Attempt(204, "document", query=FIRST_VERSION),
    "GET /me/previous-experience": Attempt(200),
    "PUT /me/previous-experience": Attempt(200, body=EXPERIENCE | {"blockMin": 60}),
    "GET /me/reminders": Attempt(200),
    "PUT /me/reminders": Attempt(204, body={"reminders": []}),
    "PUT /me/device-token": Attempt(204, body={"token": "another-token", "platform": "ios"}),
    "POST /media": Attempt(422),
    "GET /media/{media_id}": Attempt(404, "photo"),
    "GET /airports/weather": Attempt(200, query={"icaos": "EDDF"}),
    "GET /airports/{icao}/weather": Attempt(200),
    "GET /airports/{icao}/notams": Attempt(200),
    "GET /airports/{icao}/info": Attempt(200),
    "GET /airports/{icao}/ground-map": Attempt(200),
    "GET /me/favorites": Attempt(200),
    "PUT /me/favorites/{icao}": Attempt(204),
    "DELETE /me/favorites/{icao}": Attempt(204),
    "GET /me/subscription": Attempt(200),
    "POST /me/purchases": Attempt(409, body={"store": "app_store", "proof": "{receipt}"}),
    "GET /airports/{icao}/notes": Attempt(200),
    "POST /airports/{icao}/notes": Attempt(201, body=AIRPORT_POST),
    "PUT /notes/{post_id}": Attempt(403, "notes", AIRPORT_POST),
    "GET /airports/{icao}/noise": Attempt(200),
    "POST /airports/{icao}/noise": Attempt(201, body=AIRPORT_POST),
    "PUT /noise/{post_id}": Attempt(403, "noise", AIRPORT_POST),
    "POST /noise/{post_id}/confirm": Attempt(204, "noise"),
    "GET /airports/{icao}/spots": Attempt(200),
    "GET /airports/{icao}/spot-replies": Attempt(200),
    "POST /airports/{icao}/spots": Attempt(201, body=AIRPORT_POST),
    "PUT /spots/{post_id}": Attempt(403, "spots", AIRPORT_POST),
    "GET /topics": Attempt(200),
    "POST /topics": Attempt(201, body=TOPIC),
    "GET /topics/{post_id}": Attempt(200, "topic"),
    "PUT /topics/{post_id}": Attempt(403, "topic", TOPIC),
    "PUT /topics/{post_id}/category": Attempt(403, "topic", {"topicCategory": "ops"}),
    "GET /replies": Attempt(200, query={"parentId": "{topic}"}),
    "POST /replies": Attempt(201, body={"parentId": "{topic}", "body": "Agreed."}),
    "PUT /replies/{post_id}": Attempt(403, "reply", {"body": "Changed."}),
    "DELETE /posts/{post_id}": Attempt(403, "topic"),
    "POST /votes": Attempt(204, body={"targetId": "{topic}", "value": 1}),
    "GET /pilots": Attempt(200),
    "GET /pilots/{pilot_id}": Attempt(200, "pilot"),
    "GET /pilots/{pilot_id}/posts": Attempt(200, "pilot", query={"kind": "replies"}),
    "PUT /pilots/{pilot_id}/follow": Attempt(204, "pilot"),
    "DELETE /pilots/{pilot_id}/follow": Attempt(204, "pilot"),
    "GET /me/blocks": Attempt(200),
    "PUT /pilots/{pilot_id}/block": Attempt(204, "pilot"),
    "DELETE /pilots/{pilot_id}/block": Attempt(204, "pilot"),
    "GET /me/notifications": Attempt(200),
    "GET /me/notifications/unread-count": Attempt(200),
    "POST /me/notifications/read": Attempt(204, body={"until": "2100-01-01T00:00:00Z"}),
    "POST /reports": Attempt(204, body={"targetId": "{topic}", "reason": "spam"}),
    "GET /moderation/reports": Attempt(403),
    "POST /moderation/posts/{post_id}/hide": Attempt(403, "topic"),
    "POST /moderation/posts/{post_id}/dismiss": Attempt(403, "topic"),
}

# These add to the owner's followers, blocks, notifications or counts by design.
INTERACTIONS = {
    "POST /noise/{post_id}/confirm",
    "POST /replies",
    "POST /votes",
    "PUT /pilots/{pilot_id}/follow",
    "PUT /pilots/{pilot_id}/block",
}
