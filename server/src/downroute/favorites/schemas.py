from datetime import datetime

from downroute.core.schemas import ApiModel


class Favorite(ApiModel):
    icao: str
    created_at: datetime


class FavoriteList(ApiModel):
    items: list[Favorite]
