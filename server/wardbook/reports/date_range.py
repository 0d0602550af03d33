from dataclasses import dataclass
from datetime import date, datetime, timedelta

from wardbook.visits.dates import get_day_start, list_calendar_dates


@dataclass(frozen=True)
class DateRange:
    """The calendar dates from `first_date` through `last_date`: the times [start, end)."""

    first_date: date
    last_date: date

    @property
    def start(self) -> datetime:
        return get_day_start(self.first_date)

    @property
    def end(self) -> datetime:
        return get_day_start(self.last_date + timedelta(days=1))

    def list_dates(self) -> list[date]:
        return list_calendar_dates(self.start, self.end)
