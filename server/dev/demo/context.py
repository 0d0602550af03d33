from collections.abc import Callable
from dataclasses import dataclass, field
from datetime import UTC, datetime
from random import Random
from uuid import UUID, uuid4

import time_machine

from wardbook.facilities.models import StaffProfile
from wardbook.wards.models import Bed


@dataclass
class DemoStay:
    """A planned stay. Its visit exists under `visit_id` once the admission event has run."""

    bed: Bed
    doctor: StaffProfile
    nurses: list[StaffProfile]
    diagnosis: str
    complaint: str
    admitted_at: datetime
    discharged_at: datetime | None
    visit_id: UUID = field(default_factory=uuid4)


@dataclass
class DemoHospital:
    """The demo's people and stays, and the events that are replayed to build its history."""

    random: Random
    now: datetime
    admin: StaffProfile
    clerk: StaffProfile
    # The first doctor and the first nurse are the test logins.
    doctors: list[StaffProfile]
    nurses: list[StaffProfile]
    beds: list[Bed]
    stays: list[DemoStay] = field(default_factory=list)
    events: list[tuple[datetime, Callable[[], object]]] = field(default_factory=list)

    def schedule_event(self, event_time: datetime, run_event: Callable[[], object]) -> None:
        """Queue a service call. An event that lies in the future is dropped."""
        if event_time <= self.now:
            self.events.append((event_time, run_event))

    def run_events(self) -> None:
        for event_time, run_event in sorted(self.events, key=lambda event: event[0]):
            with time_machine.travel(event_time.astimezone(UTC), tick=False):
                run_event()
