import zoneinfo
from datetime import datetime

# Use only the locked tzdata package. The host's zone files can be older than the app's.
zoneinfo.reset_tzpath(to=())

# "Factory" is tzdata's placeholder, for which the app has no rules.
TIME_ZONE_NAMES = zoneinfo.available_timezones() - {"Factory"}


def convert_to_local_time(epoch_milliseconds: int, time_zone_name: str) -> datetime:
    return datetime.fromtimestamp(epoch_milliseconds / 1000, zoneinfo.ZoneInfo(time_zone_name))
