from datetime import datetime

from sectorline.schema import CamelCaseModel


class Quota(CamelCaseModel):
    daily_limit: int
    used_count: int
    resets_at: datetime
