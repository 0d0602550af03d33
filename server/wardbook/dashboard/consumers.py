"""The WebSocket of live updates. docs/live-updates.md describes its protocol."""

import asyncio
import json
import logging
from datetime import timedelta
from enum import IntEnum
from typing import Any

from channels.consumer import get_handler_name
from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncJsonWebsocketConsumer
from django.http import HttpRequest
from django.utils import timezone
from rest_framework import serializers
from rest_framework.exceptions import AuthenticationFailed, ValidationError
from rest_framework.request import Request

from wardbook.accounts.authentication import get_session
from wardbook.accounts.models import Session
from wardbook.core.errors import ForbiddenError
from wardbook.core.events import AlertKind, get_facility_group, get_user_group
from wardbook.core.serializers import validate_input
from wardbook.facilities.authentication import FacilityAuthentication, get_actor
from wardbook.facilities.models import StaffProfile
from wardbook.facilities.roles import Permission, has_permission

logger = logging.getLogger(__name__)

AUTHENTICATION_TIMEOUT_SECONDS = 10
HEARTBEAT_INTERVAL_SECONDS = 25


class CloseCode(IntEnum):
    INVALID_MESSAGE = 4400
    NOT_AUTHENTICATED = 4401
    ACCESS_DENIED = 4403
    AUTHENTICATION_TIMEOUT = 4408
    SERVER_ERROR = 4500


class CredentialsSerializer(serializers.Serializer):
    token = serializers.RegexField(r"^[A-Za-z0-9_.-]+$")
    facility_id = serializers.CharField()


@database_sync_to_async
def authenticate_socket(*, token: str, facility_id: str) -> tuple[Session, StaffProfile]:
    """Apply the checks of an HTTP request with the same token and facility."""
    http_request = HttpRequest()
    http_request.META["HTTP_AUTHORIZATION"] = f"Bearer {token}"
    http_request.META["HTTP_X_FACILITY_ID"] = facility_id
    session = get_session(Request(http_request, authenticators=[FacilityAuthentication()]))
    return session, get_actor(session)


class LiveUpdateConsumer(AsyncJsonWebsocketConsumer):
    credentials: dict[str, str]
    session: Session
    actor: StaffProfile
    # Waits for the authentication timeout, and later for the next heartbeat.
    timer_task: asyncio.Task[None]
    is_authenticated = False
    is_closed = False

    async def dispatch(self, message: dict[str, Any]) -> None:
        # The base class first switches threads to close old database connections, once per event
        # and socket. Here only `authenticate_socket` uses the database, and it closes its own.
        if not self.is_closed or message["type"] == "websocket.disconnect":
            await getattr(self, get_handler_name(message))(message)

    async def connect(self) -> None:
        self.timer_task = asyncio.create_task(self.enforce_authentication_timeout())
        await self.accept()

    async def receive(self, text_data: str = "", bytes_data: bytes = b"") -> None:
        if self.is_authenticated:
            return
        self.timer_task.cancel()
        try:
            self.credentials = validate_input(CredentialsSerializer, json.loads(text_data))
        except (ValueError, RecursionError, ValidationError):
            await self.close(CloseCode.INVALID_MESSAGE)
            return
        if await self.check_access():
            await self.start_updates()

    async def close(self, code: int) -> None:
        self.is_closed = True
        await super().close(code)

    async def disconnect(self, code: int) -> None:
        self.timer_task.cancel()

    async def enforce_authentication_timeout(self) -> None:
        await asyncio.sleep(AUTHENTICATION_TIMEOUT_SECONDS)
        await self.close(CloseCode.AUTHENTICATION_TIMEOUT)

    async def check_access(self) -> bool:
        """Reload the session and the staff profile, and close the socket if either has ended."""
        try:
            self.session, self.actor = await authenticate_socket(**self.credentials)
        except AuthenticationFailed:
            await self.close(CloseCode.NOT_AUTHENTICATED)
        except ForbiddenError:
            await self.close(CloseCode.ACCESS_DENIED)
        return not self.is_closed

    async def start_updates(self) -> None:
        self.is_authenticated = True
        # The base class leaves `groups` on disconnect.
        self.groups = [
            get_facility_group(self.actor.facility_id),
            get_user_group(self.actor.user_id),
        ]
        for group in self.groups:
            await self.channel_layer.group_add(group, self.channel_name)
        self.timer_task = asyncio.create_task(self.request_heartbeat())
        await self.send_event({"type": "ready"})

    async def request_heartbeat(self) -> None:
        """Route the next heartbeat through the channel layer, so heartbeats stop when events do."""
        await asyncio.sleep(HEARTBEAT_INTERVAL_SECONDS)
        try:
            await self.channel_layer.send(self.channel_name, {"type": "heartbeat.due"})
        except Exception as error:
            logger.error("The channel layer refused a heartbeat: %r", error)
            await self.close(CloseCode.SERVER_ERROR)

    async def send_event(self, event: dict[str, Any]) -> None:
        session_age = timezone.now() - self.session.created_at
        if session_age < timedelta(hours=self.actor.facility.session_timeout_hours):
            await self.send_json(event)
        else:
            await self.close(CloseCode.NOT_AUTHENTICATED)

    # Channels names each handler after the type of its event.

    async def heartbeat_due(self, event: dict[str, Any]) -> None:
        # The check covers an `access.changed` event that the channel layer dropped.
        if await self.check_access():
            self.timer_task = asyncio.create_task(self.request_heartbeat())
            await self.send_event({"type": "heartbeat"})

    async def access_changed(self, event: dict[str, Any]) -> None:
        if await self.check_access():
            await self.send_event(event)

    async def occupancy_changed(self, event: dict[str, Any]) -> None:
        await self.send_event(event)

    async def alert_raised(self, event: dict[str, Any]) -> None:
        if is_alert_recipient(self.actor, event):
            await self.send_event({key: event[key] for key in ("type", "kind", "visit_id")})


def is_alert_recipient(staff: StaffProfile, event: dict[str, Any]) -> bool:
    if str(staff.id) == event["author_id"]:
        return False
    if event["kind"] == AlertKind.RED_VITALS and not has_permission(staff, Permission.READ_CHART):
        return False
    return event["recipient_ids"] is None or str(staff.id) in event["recipient_ids"]
