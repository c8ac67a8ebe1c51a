"""In the body of a topic or a reply, `<@user id>` is a mention; `mentions` has the names."""

from datetime import date, datetime
from typing import Annotated, Generic, Literal, TypeVar
from uuid import UUID, uuid4

from pydantic import Field

from downroute.accounts.models import Rank
from downroute.community.models import (
    NoteCategory,
    NotificationKind,
    PostType,
    ReportReason,
    SpotKind,
    TopicCategory,
)
from downroute.core.fields import CalendarDate, MultilineText, SingleLineText, UtcDateTime
from downroute.core.schemas import ApiModel

ItemT = TypeVar("ItemT")
AirportText = Annotated[MultilineText, Field(min_length=10, max_length=2000)]
VoteValue = Literal[-1, 0, 1]


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


class Pilot(ApiModel):
    """What other pilots can see of an account."""

    id: UUID
    display_name: str
    rank: Rank | None
    airline: str | None
    home_base: str | None
    avatar_url: str | None


class PilotList(ApiModel):
    items: list[Pilot]


class PilotProfile(ApiModel):
    pilot: Pilot
    cover_url: str | None
    follower_count: int
    following_count: int
    topic_count: int
    is_followed: bool
    is_blocked: bool


class MentionedPilot(ApiModel):
    id: UUID
    display_name: str


class Post(ApiModel):
    id: UUID
    type: PostType
    author: Pilot | None = Field(description="Null after the account was deleted.")
    body: str
    mentions: list[MentionedPilot]
    created_at: datetime
    edited_at: datetime | None


class Reply(Post):
    parent_id: UUID
    score: int
    my_vote: VoteValue


class Topic(Post):
    title: str
    topic_category: TopicCategory
    is_category_changed: bool
    score: int
    my_vote: VoteValue
    reply_count: int


class Note(Post):
    icao: str
    note_category: NoteCategory
    flight_date: date


class NoiseProcedure(Post):
    icao: str
    confirm_count: int
    last_confirmed_at: datetime | None
    is_confirmed: bool


class Spot(Post):
    icao: str
    title: str
    spot_kind: SpotKind
    lat: float
    lon: float
    reply_count: int


class ParentPost(ApiModel):
    id: UUID
    type: PostType
    title: str
    icao: str | None


class PostSummary(Post):
    """A post of any type, with what says where it is."""

    title: str | None
    icao: str | None
    parent: ParentPost | None


class Notification(ApiModel):
    kind: NotificationKind
    post: PostSummary
    created_at: datetime
    is_read: bool


class UnreadCount(ApiModel):
    unread_count: int


class ReportedPost(ApiModel):
    post: PostSummary
    is_hidden: bool
    reasons: list[ReportReason] = Field(description="One for each open report.")
    reported_at: datetime


class NewPost(ApiModel):
    id: UUID = Field(default_factory=uuid4)


class TopicContent(ApiModel):
    title: Annotated[SingleLineText, Field(min_length=5, max_length=150)]
    body: Annotated[MultilineText, Field(max_length=10_000)]


class NewTopic(NewPost, TopicContent):
    pass


class CategoryChange(ApiModel):
    topic_category: TopicCategory


class ReplyContent(ApiModel):
    body: Annotated[MultilineText, Field(min_length=1, max_length=5000)]


class NewReply(NewPost, ReplyContent):
    parent_id: UUID = Field(description="A topic or a crew spot.")


class NoteContent(ApiModel):
    note_category: NoteCategory
    body: AirportText
    flight_date: CalendarDate


class NewNote(NewPost, NoteContent):
    pass


class NoiseContent(ApiModel):
    body: AirportText


class NewNoiseProcedure(NewPost, NoiseContent):
    pass


class SpotContent(ApiModel):
    title: Annotated[SingleLineText, Field(min_length=2, max_length=80)]
    spot_kind: SpotKind
    body: AirportText
    lat: Annotated[float, Field(ge=-90, le=90)]
    lon: Annotated[float, Field(ge=-180, le=180)]


class NewSpot(NewPost, SpotContent):
    pass


class NewVote(ApiModel):
    target_id: UUID
    value: VoteValue = Field(description="0 withdraws the vote.")


class NewReport(ApiModel):
    target_id: UUID
    reason: ReportReason


class ReadMarker(ApiModel):
    until: UtcDateTime = Field(description="`createdAt` of the newest notification shown.")
