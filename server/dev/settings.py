from pathlib import Path

from pydantic import DirectoryPath, SecretStr

from downroute.settings import RateLimits, Settings

SERVER_DIRECTORY = Path(__file__).parents[1]
AIRPORT_TABLE_PATH = SERVER_DIRECTORY.parent / "packages/aviation/data/airports.json"


class DevSettings(Settings):
    """Gives every setting a default; the environment still overrides it."""

    api_port: int = 8000
    database_url: str = "postgresql://postgres@localhost/downroute_dev"
    database_pool_size: int = 5
    secret_key: SecretStr = SecretStr("downroute-development-only-secret-key")
    media_directory: Path = SERVER_DIRECTORY / ".data/media"
    # Overpass files named <ICAO>.json, which replace the sample layouts.
    ground_map_directory: DirectoryPath | None = None
    cors_origins: list[str] = ["*"]  # noqa: RUF012 (pydantic copies defaults)
    rate_limits: RateLimits = RateLimits.model_validate(
        dict.fromkeys(RateLimits.model_fields, "100000/minute")
    )
